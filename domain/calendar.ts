import { z } from 'zod';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
export const MS_PER_DAY = 24 * MS_PER_HOUR;
export const DAYS_PER_WEEK = 7;

/** A local date as `YYYY-MM-DD`. String comparison orders these chronologically. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** Milliseconds since the Unix epoch: the type of every `…At` field. */
export type EpochMs = number;
export const epochMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

// Day arithmetic uses UTC, which has no daylight-saving changes.
export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY)
    .toISOString()
    .slice(0, 'YYYY-MM-DD'.length);
}

export function countDaysBetween(
  startDate: CalendarDate,
  endDate: CalendarDate,
): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: CalendarDate): CalendarDate {
  const daysSinceMonday = (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
  return addDays(date, -daysSinceMonday);
}
