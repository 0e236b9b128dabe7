import fc from 'fast-check';

import { addDays } from './calendar';
import { calculateStreak } from './streak';

const getDate = day => addDays('2026-12-31', day);
const createDraws = days =>
  days.map(day => ({ date: getDate(day), completed: true }));

it('acceptance check 9: sessions on days 1, 2 and 4 give a streak of 1 and a longest of 2', () => {
  expect(calculateStreak(createDraws([1, 2, 4]), getDate(4))).toEqual({
    current: 1,
    longest: 2,
    lastDate: '2027-01-04',
  });
});

it('keeps the streak on the day after the last session', () => {
  expect(calculateStreak(createDraws([1, 2]), getDate(3)).current).toBe(2);
});

it('returns 0 once a whole day has been missed', () => {
  expect(calculateStreak(createDraws([1, 2]), getDate(4)).current).toBe(0);
});

it('ignores a draw that is not completed', () => {
  expect(
    calculateStreak([{ date: getDate(1), completed: false }], getDate(1))
      .current,
  ).toBe(0);
});

it('ignores future dates', () => {
  expect(calculateStreak(createDraws([1, 5, 6]), getDate(1)).longest).toBe(1);
});

it('equals the run lengths of any completion pattern, in any order', () => {
  const daysArbitrary = fc.shuffledSubarray(
    Array.from({ length: 60 }, (_, day) => day),
  );
  fc.assert(
    fc.property(daysArbitrary, fc.nat(59), (days, currentDay) => {
      const pattern = Array.from({ length: currentDay + 1 }, (_, day) =>
        days.includes(day) ? '1' : '0',
      ).join('');
      expect(
        calculateStreak(createDraws(days), getDate(currentDay)),
      ).toMatchObject({
        current: pattern.match(/(1*)0?$/)[1].length,
        longest: Math.max(...pattern.split('0').map(run => run.length)),
      });
    }),
    { seed: 1, numRuns: 300 },
  );
});
