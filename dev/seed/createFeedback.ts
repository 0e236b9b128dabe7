import { findChallenge } from 'content/catalogue';
import type {
  Feedback,
  Structure,
  WordRange,
  WordTiming,
} from 'domain/feedback';
import { countFillers, findFillers } from 'domain/fillers';
import { findHedges } from 'domain/hedges';
import {
  calculatePaceSamples,
  calculatePaceScore,
  calculateWpm,
} from 'domain/pace';
import type { Scores } from 'domain/scores';
import type { ScoredSession } from 'domain/session';
import { findLowestSkill } from 'domain/speakingIndex';
import { splitWords, tokeniseTranscript } from 'domain/words';

import { CONFIDENCE_NOTES, STRUCTURE_NOTES, TIPS } from './coachingTexts';
import { createRandom, type Random } from './createRandom';
import { createTranscript } from './createTranscript';
import { createScoredSession } from './sessions';
import {
  createWaveformPeaks,
  createWordTimings,
  findPauses,
} from './speechTimings';

const GOOD_SCORE = 65;
const MAX_STRONGEST_LINES = 3;
/** From 80 to 210 wpm, the range over which the pace score varies. */
const CANDIDATE_WPMS = Array.from({ length: 131 }, (_, index) => 80 + index);

export interface Speech {
  transcript: string;
  wordTimings: WordTiming[];
  strongLineRanges: WordRange[];
}

function pickWpm(paceScore: number, random: Random): number {
  return random.pickItem(
    CANDIDATE_WPMS.filter(
      wpm => Math.abs(calculatePaceScore(wpm) - paceScore) <= 1,
    ),
  );
}

function createStructure(scores: Scores, random: Random): Structure {
  const close = scores.presence >= GOOD_SCORE;
  return {
    opening: true,
    body: true,
    close,
    notes: [
      random.pickItem(STRUCTURE_NOTES.opening),
      random.pickItem(STRUCTURE_NOTES.body),
      random.pickItem(
        close ? STRUCTURE_NOTES.close : STRUCTURE_NOTES.missingClose,
      ),
    ],
  };
}

function createSpeech({
  challengeId,
  date,
  durationSec,
  fillerTotal,
  scores,
}: ScoredSession): Speech {
  const random = createRandom(`${challengeId} ${date}`);
  const { transcript, strongLineRanges } = createTranscript(
    {
      scenario: findChallenge(challengeId)?.scenario ?? 'interview',
      wordCount: Math.round((pickWpm(scores.pace, random) * durationSec) / 60),
      fillerTotal,
    },
    random,
  );
  return {
    transcript,
    strongLineRanges,
    wordTimings: createWordTimings(splitWords(transcript), durationSec, random),
  };
}

/** Measures `speech`, and adds notes that fit the scores of `session`. */
export function createSpeechFeedback(
  session: ScoredSession,
  { transcript, wordTimings, strongLineRanges }: Speech,
): Feedback {
  const { durationSec, scores } = session;
  const random = createRandom(session.date);
  const tokens = tokeniseTranscript(transcript);
  const words = tokens.map(token => token.text);
  const pauses = findPauses(wordTimings);
  const fillerOccurrences = findFillers(tokens, []);
  const strongestLineRanges = strongLineRanges.slice(0, MAX_STRONGEST_LINES);
  const tipWordIndex = strongestLineRanges.at(-1)?.endIndex ?? 0;

  return {
    sessionId: session.id,
    transcript,
    durationSec,
    wordCount: words.length,
    wpm: calculateWpm(words.length, durationSec),
    fillerTotal: fillerOccurrences.length,
    fillers: countFillers(fillerOccurrences),
    fillerOccurrences,
    structure: createStructure(scores, random),
    scores,
    confidenceNote: random.pickItem(
      CONFIDENCE_NOTES[scores.confidence >= GOOD_SCORE ? 'steady' : 'hesitant'],
    ),
    tip: {
      ...TIPS[findLowestSkill(scores, 'presence')],
      startSec: wordTimings[tipWordIndex]?.startSec ?? null,
    },
    hedgeCount: findHedges(tokens).length,
    usedDailyWord: false,
    wordTimings,
    pauses,
    waveformPeaks: createWaveformPeaks(pauses, durationSec, random),
    paceSamples: calculatePaceSamples(wordTimings, durationSec),
    pitchSdSemitones: Math.round(scores.charisma / 2.5) / 10,
    strongestLineCount: strongestLineRanges.length,
    strongestLines: strongestLineRanges.map(({ startIndex, endIndex }) =>
      words.slice(startIndex, endIndex).join(' '),
    ),
    strongestLineRanges,
  };
}

/** Returns feedback, with its Pro fields, that agrees with the duration, scores and filler total of `session`. */
export function createFeedback(
  session: ScoredSession = createScoredSession(),
  overrides: Partial<Feedback> = {},
): Feedback {
  return {
    ...createSpeechFeedback(session, createSpeech(session)),
    ...overrides,
  };
}
