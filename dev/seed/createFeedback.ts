import { findChallenge } from 'content/catalogue';
import type { Feedback, Structure } from 'domain/feedback';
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
import { tokeniseTranscript } from 'domain/words';

import { CONFIDENCE_NOTES, STRUCTURE_NOTES, TIPS } from './coachingTexts';
import { createRandom, type Random } from './createRandom';
import { createSpeechTimings } from './createSpeechTimings';
import { createTranscript } from './createTranscript';
import { createScoredSession } from './sessions';

const GOOD_SCORE = 65;
const MAX_STRONGEST_LINES = 3;
/** From 80 to 210 wpm, the range over which the pace score varies. */
const CANDIDATE_WPMS = Array.from({ length: 131 }, (_, index) => 80 + index);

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

/** Returns feedback, with its Pro fields, that agrees with the duration, scores and filler total of `session`. */
export function createFeedback(
  session: ScoredSession = createScoredSession(),
  overrides: Partial<Feedback> = {},
): Feedback {
  const { durationSec, fillerTotal, scores } = session;
  const random = createRandom(`${session.challengeId} ${session.date}`);
  const { transcript, strongLineRanges } = createTranscript(
    {
      scenario: findChallenge(session.challengeId)?.scenario ?? 'interview',
      wordCount: Math.round((pickWpm(scores.pace, random) * durationSec) / 60),
      fillerTotal,
    },
    random,
  );
  const tokens = tokeniseTranscript(transcript);
  const words = tokens.map(token => token.text);
  const timings = createSpeechTimings(words, durationSec, random);
  const fillerOccurrences = findFillers(tokens, []);
  const strongestLineRanges = strongLineRanges.slice(0, MAX_STRONGEST_LINES);
  const tipWordIndex = strongestLineRanges.at(-1)?.endIndex ?? 0;

  return {
    sessionId: session.id,
    transcript,
    durationSec,
    wordCount: words.length,
    wpm: calculateWpm(words.length, durationSec),
    fillerTotal,
    fillers: countFillers(fillerOccurrences),
    fillerOccurrences,
    structure: createStructure(scores, random),
    scores,
    confidenceNote: random.pickItem(
      CONFIDENCE_NOTES[scores.confidence >= GOOD_SCORE ? 'steady' : 'hesitant'],
    ),
    tip: {
      ...TIPS[findLowestSkill(scores, 'presence')],
      startSec: timings.wordTimings[tipWordIndex]?.startSec ?? null,
    },
    hedgeCount: findHedges(tokens).length,
    usedDailyWord: false,
    ...timings,
    paceSamples: calculatePaceSamples(timings.wordTimings, durationSec),
    pitchSdSemitones: Math.round(scores.charisma / 2.5) / 10,
    strongestLineCount: strongestLineRanges.length,
    strongestLines: strongestLineRanges.map(({ startIndex, endIndex }) =>
      words.slice(startIndex, endIndex).join(' '),
    ),
    strongestLineRanges,
    ...overrides,
  };
}
