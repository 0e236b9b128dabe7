import { addDays, type CalendarDate, type EpochMs } from './calendar';
import { toCalendarDate } from './timeZone';

const MAX_DAYS_AHEAD = 14;

/**
 * The server accepts a draw or session dated from the day before the account was
 * created, which covers time zones west of UTC, to 14 days after its own UTC date.
 */
export function isValidPracticeDate(
  date: CalendarDate,
  accountCreatedAt: EpochMs,
  now: EpochMs,
): boolean {
  return (
    date >= addDays(toCalendarDate(accountCreatedAt, 'UTC'), -1) &&
    date <= addDays(toCalendarDate(now, 'UTC'), MAX_DAYS_AHEAD)
  );
}
