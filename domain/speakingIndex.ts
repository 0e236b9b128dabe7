import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekStart,
} from './calendar';
import { MAX_DIFFICULTY, MIN_DIFFICULTY } from './challenge';
import { type Skill, SKILLS } from './goal';
import { calculatePercentile } from './percentile';
import {
  calculateMean,
  calculateOverallScore,
  createScores,
  type Scores,
} from './scores';
import {
  compareSessions,
  isScoredSession,
  type ScoredSession,
  type Session,
} from './session';

export const SESSIONS_TO_UNLOCK_INDEX = 3;
const INDEX_WINDOW_SIZE = 5;
const POINTS_PER_DIFFICULTY_LEVEL = 20;

export interface IndexSnapshot {
  weekStart: CalendarDate;
  scores: Scores;
  overall: number;
  percentile: number;
}

export interface SpeakingIndex {
  countedSessionCount: number;
  /** The challenge difficulty that the recent sessions call for. */
  difficulty: number;
  /** One per week that has a counted session, oldest first. The last is the current index. */
  snapshots: IndexSnapshot[];
}

/** Returns the earliest scored session of each date, oldest first. */
export function selectCountedSessions(
  sessions: readonly Session[],
): ScoredSession[] {
  return sessions
    .filter(isScoredSession)
    .sort(compareSessions)
    .filter(
      (session, index, sorted) => session.date !== sorted[index - 1]?.date,
    );
}

function createSnapshot(
  weekStart: CalendarDate,
  recentSessions: ScoredSession[],
): IndexSnapshot {
  const scores = createScores(skill =>
    Math.round(
      calculateMean(recentSessions.map(session => session.scores[skill])),
    ),
  );
  const overall = calculateOverallScore(scores);
  return {
    weekStart,
    scores,
    overall,
    percentile: calculatePercentile(overall),
  };
}

function createWeeklySnapshots(
  countedSessions: ScoredSession[],
): IndexSnapshot[] {
  const endIndexByWeek = new Map<CalendarDate, number>();
  let weekStart = '';
  let nextWeekStart = '';
  countedSessions.forEach(({ date }, index) => {
    if (date >= nextWeekStart) {
      weekStart = getWeekStart(date);
      nextWeekStart = addDays(weekStart, DAYS_PER_WEEK);
    }
    endIndexByWeek.set(weekStart, index + 1);
  });
  return [...endIndexByWeek].map(([week, endIndex]) =>
    createSnapshot(
      week,
      countedSessions.slice(
        Math.max(0, endIndex - INDEX_WINDOW_SIZE),
        endIndex,
      ),
    ),
  );
}

function calculateDifficulty(recentSessions: ScoredSession[]): number {
  if (recentSessions.length === 0) {
    return MIN_DIFFICULTY;
  }
  const meanScore = calculateMean(
    recentSessions.map(session => calculateOverallScore(session.scores)),
  );
  const level = Math.round(meanScore / POINTS_PER_DIFFICULTY_LEVEL);
  return Math.min(MAX_DIFFICULTY, Math.max(MIN_DIFFICULTY, level));
}

export function calculateSpeakingIndex(
  sessions: readonly Session[],
): SpeakingIndex {
  const countedSessions = selectCountedSessions(sessions);
  return {
    countedSessionCount: countedSessions.length,
    difficulty: calculateDifficulty(countedSessions.slice(-INDEX_WINDOW_SIZE)),
    snapshots: createWeeklySnapshots(countedSessions),
  };
}

export function countSessionsUntilUnlock(index: SpeakingIndex): number {
  return Math.max(0, SESSIONS_TO_UNLOCK_INDEX - index.countedSessionCount);
}

/** Returns the current index with its percentile, or null while it is locked. */
export function getUnlockedSnapshot(
  index: SpeakingIndex,
): IndexSnapshot | null {
  return countSessionsUntilUnlock(index) === 0
    ? (index.snapshots.at(-1) ?? null)
    : null;
}

/**
 * Returns the lowest skill, or `focusSkill` until a session is scored. A tie goes
 * to `focusSkill`, then to the order of SKILLS.
 */
export function findBiggestOpportunity(
  index: SpeakingIndex,
  focusSkill: Skill,
): Skill {
  const scores = index.snapshots.at(-1)?.scores;
  return scores ? findLowestSkill(scores, focusSkill) : focusSkill;
}

export function findLowestSkill(scores: Scores, focusSkill: Skill): Skill {
  return SKILLS.reduce(
    (lowest, skill) => (scores[skill] < scores[lowest] ? skill : lowest),
    focusSkill,
  );
}

/** Returns the skill that fills at least half of the wheel. */
export function findTargetSkill(
  index: SpeakingIndex,
  focusSkill: Skill,
): Skill {
  return getUnlockedSnapshot(index)
    ? findBiggestOpportunity(index, focusSkill)
    : focusSkill;
}
