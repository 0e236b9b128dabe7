import {
  addDays,
  calendarDateSchema,
  countDaysBetween,
  getWeekStart,
} from './calendar';

it.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('adds to %s %i days to give %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it.each(['2027-01-11', '2027-01-14', '2027-01-17'])(
  'starts the week of %s on Monday 11 January',
  date => {
    expect(getWeekStart(date)).toBe('2027-01-11');
  },
);

it('rejects 29 February outside a leap year', () => {
  expect(calendarDateSchema.safeParse('2027-02-29').success).toBe(false);
});
