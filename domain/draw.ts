import { z } from 'zod';

import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  type EpochMs,
  epochMsSchema,
  MS_PER_HOUR,
} from './calendar';
import { challengeIdSchema } from './challenge';
import { sessionIdSchema } from './session';

const MAX_SESSION_IDS = 100;
const MAX_CLOCK_ROLLBACK_MS = 12 * MS_PER_HOUR;

/**
 * The two id lists only grow, so devices converge in any merge order. `completed`
 * is derived from them: some saved recording was not rejected.
 */
export const drawSchema = z.strictObject({
  date: calendarDateSchema,
  challengeId: challengeIdSchema,
  spunAt: epochMsSchema,
  completed: z.boolean(),
  savedSessionIds: z.array(sessionIdSchema).max(MAX_SESSION_IDS),
  rejectedSessionIds: z.array(sessionIdSchema).max(MAX_SESSION_IDS),
});
export type DailyDraw = z.infer<typeof drawSchema>;

export type DrawsByDate = Readonly<Record<CalendarDate, DailyDraw>>;

export function createDraw(
  spin: Pick<DailyDraw, 'date' | 'challengeId' | 'spunAt'>,
): DailyDraw {
  return {
    ...spin,
    completed: false,
    savedSessionIds: [],
    rejectedSessionIds: [],
  };
}

function mergeIds(first: string[], second: string[]): string[] {
  return [...new Set([...first, ...second])].sort().slice(0, MAX_SESSION_IDS);
}

function addSessionIds(
  draw: DailyDraw,
  savedIds: string[],
  rejectedIds: string[],
): DailyDraw {
  const rejectedSessionIds = mergeIds(draw.rejectedSessionIds, rejectedIds);
  const savedSessionIds = mergeIds(draw.savedSessionIds, savedIds);
  const completed = savedSessionIds.some(
    id => !rejectedSessionIds.includes(id),
  );
  return { ...draw, savedSessionIds, rejectedSessionIds, completed };
}

export function addSavedSession(draw: DailyDraw, sessionId: string): DailyDraw {
  return addSessionIds(draw, [sessionId], []);
}

export function addRejectedSession(
  draw: DailyDraw,
  sessionId: string,
): DailyDraw {
  return addSessionIds(draw, [sessionId], [sessionId]);
}

function selectWinningDraw(first: DailyDraw, second: DailyDraw): DailyDraw {
  if (first.completed !== second.completed) {
    return first.completed ? first : second;
  }
  if (first.spunAt !== second.spunAt) {
    return first.spunAt < second.spunAt ? first : second;
  }
  return first.challengeId <= second.challengeId ? first : second;
}

/** Merges two draws of one date: a completed draw wins, then the earliest. */
export function mergeDraws(first: DailyDraw, second: DailyDraw): DailyDraw {
  const winner = selectWinningDraw(
    addSessionIds(first, [], second.rejectedSessionIds),
    addSessionIds(second, [], first.rejectedSessionIds),
  );
  return addSessionIds(
    winner,
    [...first.savedSessionIds, ...second.savedSessionIds],
    [],
  );
}

/**
 * Returns the date that the app treats as today. When the clock or the time zone
 * moves back across midnight after a spin, the date of that draw remains current.
 */
export function resolvePracticeDate(
  localDate: CalendarDate,
  now: EpochMs,
  draws: DrawsByDate,
): CalendarDate {
  const nextDraw = draws[addDays(localDate, 1)];
  return nextDraw && nextDraw.spunAt - now <= MAX_CLOCK_ROLLBACK_MS
    ? nextDraw.date
    : localDate;
}
