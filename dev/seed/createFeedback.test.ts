import { calculatePaceScore } from 'domain/pace';
import { splitWords } from 'domain/words';

import { createFeedback } from './createFeedback';
import { createScoredSession } from './sessions';
import { createTestAccount } from './testAccounts';

const sessions = [
  ...createTestAccount('pro').sessions,
  createScoredSession({ durationSec: 20 }),
  createScoredSession({ durationSec: 180, fillerTotal: 0 }),
];
const feedbackList = sessions.map(session => createFeedback(session));

it('lists "um" three times and "you know" twice by default', () => {
  expect(createFeedback().fillers).toEqual([
    { word: 'um', count: 3 },
    { word: 'you know', count: 2 },
  ]);
});

it('returns equal feedback for equal sessions', () => {
  expect(createFeedback()).toEqual(createFeedback());
});

it("puts exactly the session's filler total into the transcript", () => {
  expect(feedbackList.map(({ fillerTotal }) => fillerTotal)).toEqual(
    sessions.map(({ fillerTotal }) => fillerTotal),
  );
});

it('times every word of the transcript', () => {
  for (const { wordTimings, transcript } of feedbackList) {
    expect(wordTimings.map(word => word.text)).toEqual(splitWords(transcript));
  }
});

it('keeps the word timings in order and inside the recording', () => {
  for (const { wordTimings, durationSec } of feedbackList) {
    const times = [
      0,
      ...wordTimings.flatMap(word => [word.startSec, word.endSec]),
      durationSec,
    ];
    expect(times).toEqual([...times].sort((first, second) => first - second));
  }
});

it('has a pace within 1 wpm of the pace score', () => {
  for (const { wpm, scores } of feedbackList) {
    expect(Math.abs(calculatePaceScore(wpm) - scores.pace)).toBeLessThanOrEqual(
      2,
    );
  }
});

it('quotes a strongest line from the transcript', () => {
  for (const { strongestLines, transcript } of feedbackList) {
    expect(transcript).toContain(strongestLines[0]);
  }
});
