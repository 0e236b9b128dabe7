import { type CalendarDate, countDaysBetween } from './calendar';
import type { DailyDraw } from './draw';

export interface Streak {
  /** 0 once a whole day has been missed. */
  current: number;
  longest: number;
  /** The latest completed date. */
  lastDate: CalendarDate | null;
}

/** Computes the streak from completed draws, ignoring dates after `today`. */
export function calculateStreak(
  draws: readonly DailyDraw[],
  today: CalendarDate,
): Streak {
  const completedDates = draws
    .filter(draw => draw.completed && draw.date <= today)
    .map(draw => draw.date)
    .sort();

  let runLength = 0;
  let longest = 0;
  let lastDate: CalendarDate | null = null;
  for (const date of completedDates) {
    const isConsecutive =
      lastDate !== null && countDaysBetween(lastDate, date) === 1;
    runLength = isConsecutive ? runLength + 1 : 1;
    longest = Math.max(longest, runLength);
    lastDate = date;
  }

  const isActive = lastDate !== null && countDaysBetween(lastDate, today) <= 1;
  return { current: isActive ? runLength : 0, longest, lastDate };
}
