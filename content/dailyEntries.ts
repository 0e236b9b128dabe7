import type { CalendarDate } from 'domain/calendar';
import {
  type DailyInsight,
  type DailyWord,
  getDailyContentKey,
} from 'domain/dailyContent';

import dailyInsights from './dailyInsights.json';
import dailyWords from './dailyWords.json';

function getEntry<Entry extends { date: string }>(
  entries: Entry[],
  date: CalendarDate,
): Entry {
  const key = getDailyContentKey(date);
  const entry = entries.find(candidate => candidate.date === key);
  if (!entry) {
    throw new Error(`date must be a valid YYYY-MM-DD value, got ${date}`);
  }
  return entry;
}

export function getDailyWord(date: CalendarDate): DailyWord {
  return getEntry(dailyWords, date);
}

export function getDailyInsight(date: CalendarDate): DailyInsight {
  return getEntry(dailyInsights, date);
}
