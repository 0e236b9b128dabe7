import {
  addDays,
  type CalendarDate,
  type EpochMs,
  type TimeOfDay,
} from './calendar';
import type { DrawsByDate } from './draw';
import { toCalendarDate, toInstant } from './timeZone';

/** Below the platforms' limits on pending notifications: 64 on iOS and 50 on Android. */
const SCHEDULED_DAY_COUNT = 30;

interface ReminderOptions {
  reminderTime: TimeOfDay;
  timeZone: string;
  now: EpochMs;
  draws: DrawsByDate;
}

/**
 * Returns one instant for each coming day that is not completed. Each is computed from
 * the wall clock, because a repeating trigger shifts at a daylight-saving change.
 */
export function listReminderTimes({
  reminderTime,
  timeZone,
  now,
  draws,
}: ReminderOptions): { date: CalendarDate; triggerAt: EpochMs }[] {
  const today = toCalendarDate(now, timeZone);
  return Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) =>
    addDays(today, index),
  )
    .filter(date => !draws[date]?.completed)
    .map(date => ({ date, triggerAt: toInstant(date, reminderTime, timeZone) }))
    .filter(({ triggerAt }) => triggerAt > now);
}
