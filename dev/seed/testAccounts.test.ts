import { getProStatus } from 'domain/entitlement';
import { calculateSpeakingIndex } from 'domain/speakingIndex';
import { calculateStreak } from 'domain/streak';
import { calculateWeeklyChange } from 'domain/weeklyTrend';

import { createTestAccount } from './testAccounts';

const TODAY = '2028-03-01';

it.each([
  ['new', 0],
  ['two-sessions', 2],
  ['free', 51],
  ['three-years', 1100],
])('gives the %s account %i sessions', (name, expectedCount) => {
  expect(createTestAccount(name, TODAY).sessions).toHaveLength(expectedCount);
});

it.each([
  ['free', 'none'],
  ['pro', 'active'],
  ['expired', 'expired'],
])(
  'gives the %s account the status %s on the given date',
  (name, expectedStatus) => {
    const { user } = createTestAccount(name, TODAY);

    expect(getProStatus(user, Date.parse(TODAY))).toBe(expectedStatus);
  },
);

it('ends eight weeks on a 12-day streak that includes yesterday', () => {
  const { draws } = createTestAccount('free', TODAY);

  expect(calculateStreak(draws, TODAY)).toEqual({
    current: 12,
    longest: 16,
    lastDate: '2028-02-29',
  });
});

it('raises the index by at least 10 points over eight weeks', () => {
  const { snapshots } = calculateSpeakingIndex(
    createTestAccount('free', TODAY).sessions,
  );

  expect(
    snapshots.at(-1).overall - snapshots[0].overall,
  ).toBeGreaterThanOrEqual(10);
});

// On a Monday the week has no session yet, so its change is 0.
it.each([12, 13, 14, 15, 16, 17])(
  'ends eight weeks on a rising week on 2027-01-%i',
  day => {
    const today = `2027-01-${day}`;
    const { snapshots } = calculateSpeakingIndex(
      createTestAccount('free', today).sessions,
    );

    expect(calculateWeeklyChange(snapshots, today).overall).toBeGreaterThan(0);
  },
);
