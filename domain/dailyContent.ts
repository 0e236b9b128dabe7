import { z } from 'zod';

import type { CalendarDate } from './calendar';

const monthDaySchema = z.string().regex(/^\d{2}-\d{2}$/);

export const dailyWordSchema = z.strictObject({
  date: monthDaySchema,
  word: z.string().min(1),
  definition: z.string().min(1).max(60),
  example: z.string().min(1),
});
export type DailyWord = z.infer<typeof dailyWordSchema>;

export const dailyInsightSchema = z.strictObject({
  date: monthDaySchema,
  text: z.string().min(1).max(140),
});
export type DailyInsight = z.infer<typeof dailyInsightSchema>;

/** Returns the `MM-DD` content key of `date`. 29 February uses the entry of 29 August. */
export function getDailyContentKey(date: CalendarDate): string {
  const monthDay = date.slice('YYYY-'.length);
  return monthDay === '02-29' ? '08-29' : monthDay;
}
