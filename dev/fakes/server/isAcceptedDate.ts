import { addDays, type CalendarDate, type EpochMs } from 'domain/calendar';
import { toCalendarDate } from 'domain/timeZone';
import type { User } from 'domain/user';

const MAX_DAYS_AHEAD = 14;

export function isAcceptedDate(
  date: CalendarDate,
  user: User,
  now: EpochMs,
): boolean {
  return (
    date >= addDays(toCalendarDate(user.createdAt, 'UTC'), -1) &&
    date <= addDays(toCalendarDate(now, 'UTC'), MAX_DAYS_AHEAD)
  );
}
