import { findMoments, findNextMoment, findWordIndexAt } from './moments';

const wordTimings = [
  { startSec: 1, endSec: 2 },
  { startSec: 3, endSec: 4 },
  { startSec: 7, endSec: 8 },
];
const feedback = {
  wordTimings,
  fillerOccurrences: [{ startIndex: 0, endIndex: 2 }],
  pauses: [
    { startSec: 2, endSec: 3 },
    { startSec: 4, endSec: 7 },
  ],
};

it('spans a filler from its first word to its last', () => {
  expect(findMoments(feedback).fillers).toEqual([{ startSec: 1, endSec: 4 }]);
});

it('marks only pauses of 2 s or more', () => {
  expect(findMoments(feedback).longPauses).toEqual([
    { startSec: 4, endSec: 7 },
  ]);
});

it('marks no filler without word timings', () => {
  expect(findMoments({ ...feedback, wordTimings: [] }).fillers).toEqual([]);
});

it.each([
  [1, 3],
  [7, 1],
])('finds the moment after %i s at %i s', (positionSec, expectedSec) => {
  expect(findNextMoment(wordTimings, positionSec).startSec).toBe(expectedSec);
});

it.each([
  [0, -1],
  [3, 1],
  [5, 1],
  [9, 2],
])('maps %i s to word index %i', (positionSec, expectedIndex) => {
  expect(findWordIndexAt(wordTimings, positionSec)).toBe(expectedIndex);
});
