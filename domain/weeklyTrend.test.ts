import { createScores } from './scores';
import { calculateWeeklyChange, listWeeklySnapshots } from './weeklyTrend';

const createSnapshot = (weekStart, overall) => ({
  weekStart,
  overall,
  scores: createScores(() => overall),
});
const snapshots = [
  createSnapshot('2026-12-28', 60),
  createSnapshot('2027-01-11', 64),
];

it('carries the previous value through a week without a session', () => {
  expect(listWeeklySnapshots(snapshots, '2027-01-14', 8)).toMatchObject([
    { weekStart: '2026-12-28', overall: 60 },
    { weekStart: '2027-01-04', overall: 60 },
    { weekStart: '2027-01-11', overall: 64 },
  ]);
});

it('subtracts the prior week from the current week', () => {
  expect(calculateWeeklyChange(snapshots, '2027-01-14')).toMatchObject({
    overall: 4,
    scores: { pace: 4 },
  });
});

it('returns a change of 0 before the first session of a week', () => {
  expect(calculateWeeklyChange(snapshots, '2027-01-18').overall).toBe(0);
});

it('returns no change without a prior snapshot', () => {
  expect(calculateWeeklyChange(snapshots, '2027-01-03')).toBeNull();
});
