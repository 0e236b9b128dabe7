import {
  addDays,
  type CalendarDate,
  DAYS_PER_WEEK,
  getWeekStart,
} from './calendar';
import { createScores, type Scores } from './scores';
import type { IndexSnapshot } from './speakingIndex';

export interface WeeklyChange {
  overall: number;
  scores: Scores;
}

/**
 * Returns one snapshot for each of the last `weekCount` weeks, oldest first, starting
 * no earlier than the first snapshot. A week without a session carries the previous value.
 */
export function listWeeklySnapshots(
  snapshots: readonly IndexSnapshot[],
  today: CalendarDate,
  weekCount: number,
): IndexSnapshot[] {
  const newestFirst = [...snapshots].reverse();
  const currentWeekStart = getWeekStart(today);
  return Array.from({ length: weekCount }, (_, index) =>
    addDays(currentWeekStart, (index + 1 - weekCount) * DAYS_PER_WEEK),
  ).flatMap(weekStart => {
    const latest = newestFirst.find(
      snapshot => snapshot.weekStart <= weekStart,
    );
    return latest ? [{ ...latest, weekStart }] : [];
  });
}

/** Returns this week's snapshot minus last week's, or null when there is no prior snapshot. */
export function calculateWeeklyChange(
  snapshots: readonly IndexSnapshot[],
  today: CalendarDate,
): WeeklyChange | null {
  const [previous, current] = listWeeklySnapshots(snapshots, today, 2);
  if (!previous || !current) {
    return null;
  }
  return {
    overall: current.overall - previous.overall,
    scores: createScores(
      skill => current.scores[skill] - previous.scores[skill],
    ),
  };
}
