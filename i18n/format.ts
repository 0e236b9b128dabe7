import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { findChallenge } from 'content/catalogue';
import { type CalendarDate, countDaysBetween } from 'domain/calendar';

import { i18n } from './i18n';

dayjs.extend(utc);

const DATE_FORMATS = {
  full: 'dddd D MMMM',
  dayMonth: 'D MMM',
  dayMonthYear: 'D MMM YYYY',
  day: 'D',
  weekday: 'dddd',
  weekdayShort: 'ddd',
};

type DateStyle = keyof typeof DATE_FORMATS;

const MINUS_SIGN = '\u2212';

/** Formats whole seconds as `m:ss`, rounding down. */
export function formatDuration(durationSec: number): string {
  const totalSec = Math.max(0, Math.floor(durationSec));
  const seconds = String(totalSec % 60).padStart(2, '0');
  return `${Math.floor(totalSec / 60)}:${seconds}`;
}

/** Parses and formats in UTC, so the result does not depend on the device's time zone. */
export function formatDate(date: CalendarDate, style: DateStyle): string {
  return dayjs.utc(date).format(DATE_FORMATS[style]);
}

/** Returns "7 Dec", with the year when it differs from that of `today`. */
export function formatShortDate(
  date: CalendarDate,
  today: CalendarDate,
): string {
  const isSameYear = dayjs.utc(date).year() === dayjs.utc(today).year();
  return formatDate(date, isSameYear ? 'dayMonth' : 'dayMonthYear');
}

/** Returns "Today", "Yesterday", or else `date` in `style` (by default, the short date). */
export function formatRelativeDay(
  date: CalendarDate,
  today: CalendarDate,
  style?: DateStyle,
): string {
  switch (countDaysBetween(date, today)) {
    case 0:
      return i18n.t('dates.today');
    case 1:
      return i18n.t('dates.yesterday');
    default:
      return style ? formatDate(date, style) : formatShortDate(date, today);
  }
}

/** Returns "+3", "−1" or "±0". */
export function formatSignedChange(change: number): string {
  if (change === 0) {
    return '±0';
  }
  return `${change > 0 ? '+' : MINUS_SIGN}${Math.abs(change)}`;
}

/** Returns a generic title for an id that this release's catalogue lacks. */
export function formatChallengeTitle(challengeId: string): string {
  return findChallenge(challengeId)?.title ?? i18n.t('unknownChallenge');
}
