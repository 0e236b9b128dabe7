import { CHALLENGES } from 'content/catalogue';
import { DEFAULT_DATE } from 'dev/fakes/createFakeClock';
import { addDays, type CalendarDate, MS_PER_MINUTE } from 'domain/calendar';
import { createScores, type Scores } from 'domain/scores';
import type { ScoredSession } from 'domain/session';

import { createRandom } from './createRandom';
import { DEFAULT_GOAL } from './createSeedAccount';
import { createScoredSession } from './sessions';

const INITIAL_SCORES: Scores = {
  clarity: 54,
  confidence: 44,
  pace: 60,
  presence: 42,
  charisma: 48,
};
const PLATEAU_SCORES: Scores = {
  clarity: 88,
  confidence: 84,
  pace: 98,
  presence: 73,
  charisma: 79,
};
/** The number of sessions over which the scores rise to the plateau. */
const PLATEAU_SESSION_COUNT = 70;
const SCORE_NOISE = 7;

export interface HistoryOptions {
  /** The length of the period, which ends on the day before `today`. */
  dayCount: number;
  today?: CalendarDate;
  /** The days without a session; 1 is yesterday. */
  missedDaysAgo?: number[];
}

function createPracticeSession(
  date: CalendarDate,
  sessionIndex: number,
): ScoredSession {
  const random = createRandom(`attempt ${sessionIndex}`);
  const progress = Math.min(1, sessionIndex / PLATEAU_SESSION_COUNT);
  const interpolateValue = (start: number, end: number) =>
    start + (end - start) * progress;

  const scores = createScores(skill => {
    const meanScore = Math.round(
      interpolateValue(INITIAL_SCORES[skill], PLATEAU_SCORES[skill]),
    );
    return Math.min(
      100,
      meanScore + random.getInteger(-SCORE_NOISE, SCORE_NOISE),
    );
  });
  const difficulty =
    sessionIndex === 0 ? 1 : Math.round(interpolateValue(2.4, 4.2));
  const challenge = random.pickItem(
    CHALLENGES.filter(
      candidate =>
        candidate.difficulty === difficulty &&
        !candidate.proOnly &&
        DEFAULT_GOAL.scenarios.includes(candidate.scenario),
    ),
  );
  return createScoredSession({
    date,
    challengeId: challenge.id,
    mediaKind: random.pickItem(['video', 'video', 'audio'] as const),
    durationSec: challenge.targetSeconds + random.getInteger(-18, 9),
    createdAt:
      Date.parse(`${date}T08:00:00Z`) +
      random.getInteger(0, 240) * MS_PER_MINUTE,
    // The pace formula yields even scores only.
    scores: { ...scores, pace: scores.pace - (scores.pace % 2) },
    fillerTotal: Math.round(
      interpolateValue(11, 1.5) * random.getNumber(0.5, 1.4),
    ),
  });
}

/** Returns one scored session per practice day, oldest first. Scores improve with noise. */
export function createHistory({
  dayCount,
  today = DEFAULT_DATE,
  missedDaysAgo = [],
}: HistoryOptions): ScoredSession[] {
  return Array.from({ length: dayCount }, (_, index) => dayCount - index)
    .filter(daysAgo => !missedDaysAgo.includes(daysAgo))
    .map((daysAgo, sessionIndex) =>
      createPracticeSession(addDays(today, -daysAgo), sessionIndex),
    );
}
