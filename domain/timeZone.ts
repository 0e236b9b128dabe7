import { z } from 'zod';

import {
  type CalendarDate,
  type EpochMs,
  MS_PER_DAY,
  MS_PER_MINUTE,
  type TimeOfDay,
} from './calendar';

// Constructing an Intl.DateTimeFormat takes milliseconds on Hermes.
let cachedFormatter:
  { timeZone: string; formatter: Intl.DateTimeFormat } | undefined;

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  if (cachedFormatter?.timeZone !== timeZone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
    cachedFormatter = { timeZone, formatter };
  }
  return cachedFormatter.formatter;
}

function isValidTimeZone(timeZone: string): boolean {
  try {
    getFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneSchema = z
  .string()
  .max(64, { abort: true })
  .refine(isValidTimeZone, 'must be an IANA time zone');

/**
 * Returns the wall clock of `timeZone` at `instant`. The zone is explicit because
 * `Date` on Hermes caches the device's zone and misses a change while the app runs.
 */
export function toWallClock(
  instant: EpochMs,
  timeZone: string,
): { date: CalendarDate; time: TimeOfDay } {
  const [month, day, year, hour, minute] = getFormatter(timeZone)
    .format(instant)
    .split(/\D+/);
  // Hermes on Android formats `h23` with the hours 1 to 24.
  const time = `${hour === '24' ? '00' : hour}:${minute}`;
  return { date: `${year}-${month}-${day}`, time };
}

export function toCalendarDate(
  instant: EpochMs,
  timeZone: string,
): CalendarDate {
  return toWallClock(instant, timeZone).date;
}

function getUtcOffsetMs(instant: EpochMs, timeZone: string): number {
  const { date, time } = toWallClock(instant, timeZone);
  return (
    Date.parse(`${date}T${time}:00Z`) - (instant - (instant % MS_PER_MINUTE))
  );
}

/**
 * Returns the instant at which `timeZone` shows `time` on `date`. A repeated time
 * resolves to its first occurrence, and a skipped time moves forward by the gap.
 */
export function toInstant(
  date: CalendarDate,
  time: TimeOfDay,
  timeZone: string,
): EpochMs {
  const utcInstant = Date.parse(`${date}T${time}:00Z`);
  const withEarlierOffset =
    utcInstant - getUtcOffsetMs(utcInstant - MS_PER_DAY, timeZone);
  const withLaterOffset =
    utcInstant - getUtcOffsetMs(utcInstant + MS_PER_DAY, timeZone);
  return (
    [withEarlierOffset, withLaterOffset].find(
      instant => toWallClock(instant, timeZone).time === time,
    ) ?? withEarlierOffset
  );
}
