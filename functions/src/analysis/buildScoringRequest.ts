import type { Challenge } from 'domain/challenge';
import { isLongPause, type WordRange, type WordTiming } from 'domain/feedback';
import {
  calculateFillersPerMinute,
  countFillers,
  findFillers,
} from 'domain/fillers';
import { findHedges } from 'domain/hedges';
import { calculateWpm, getPaceBand } from 'domain/pace';
import { getPauseBeforeSec } from 'domain/sentences';
import type { Token } from 'domain/words';

import type { ScoringRequest, ScoringSentence } from './ai/ScoringRequest';
import type { Answer } from './measureAnswer';
import { findLikeIndexes } from './transcript';

const LIKE_CONTEXT_WORDS = 5;

function joinWords(tokens: Token[]): string {
  return tokens.map(token => token.text).join(' ');
}

function measureSentenceTiming(
  wordTimings: WordTiming[],
  { startIndex, endIndex }: WordRange,
): ScoringSentence['timing'] {
  const words = wordTimings.slice(startIndex, endIndex);
  const durationSec = (words.at(-1)?.endSec ?? 0) - (words[0]?.startSec ?? 0);
  if (durationSec === 0) {
    return null;
  }
  return {
    wpm: calculateWpm(words.length, durationSec),
    pauseBeforeSec: getPauseBeforeSec(wordTimings, startIndex),
    longestInnerPauseSec: Math.max(
      ...words.map((_, index) => getPauseBeforeSec(words, index)),
    ),
  };
}

export function buildScoringRequest(
  { transcript, measures }: Answer,
  { scenario, skill, prompt, targetSeconds, hints }: Challenge,
  dailyWord: string,
): ScoringRequest {
  const { tokens, sentences, wordTimings } = transcript;
  const { durationSec, wpm, pauses } = measures;
  const fillers = findFillers(tokens, []);
  return {
    challenge: { scenario, skill, prompt, targetSeconds, hints },
    dailyWord: { word: dailyWord, wasUsed: measures.usedDailyWord },
    delivery: {
      durationSec,
      wpm,
      paceBand: getPaceBand(wpm),
      wpmOverTime: measures.paceSamples.map(sample => sample.wpm),
      fillers: countFillers(fillers),
      fillersPerMinute: calculateFillersPerMinute(fillers.length, durationSec),
      hedgeCount: measures.hedgeCount,
      pauseCount: pauses.length,
      longPauseCount: pauses.filter(isLongPause).length,
      pitchSdSemitones: measures.pitchSdSemitones,
    },
    sentences: sentences.map((sentence, index) => {
      const words = tokens.slice(sentence.startIndex, sentence.endIndex);
      return {
        index,
        text: joinWords(words),
        fillerCount: findFillers(words, []).length,
        hedges: findHedges(words).map(hedge => hedge.phrase),
        timing: measureSentenceTiming(wordTimings, sentence),
      };
    }),
    likeOccurrences: findLikeIndexes(transcript).map((wordIndex, index) => ({
      index,
      before: joinWords(tokens.slice(0, wordIndex).slice(-LIKE_CONTEXT_WORDS)),
      after: joinWords(
        tokens.slice(wordIndex + 1, wordIndex + 1 + LIKE_CONTEXT_WORDS),
      ),
    })),
  };
}
