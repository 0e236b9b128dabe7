import { addDays } from 'domain/calendar';

import dailyInsights from './dailyInsights.json';
import dailyWords from './dailyWords.json';

const NON_LEAP_YEAR_KEYS = Array.from({ length: 365 }, (_, dayIndex) =>
  addDays('2025-01-01', dayIndex).slice('YYYY-'.length),
);

test.each([
  ['dailyWords', dailyWords],
  ['dailyInsights', dailyInsights],
])(
  '%s has one entry per date of a non-leap year, in date order',
  (_name, entries) => {
    expect(entries.map(({ date }) => date)).toEqual(NON_LEAP_YEAR_KEYS);
  },
);
