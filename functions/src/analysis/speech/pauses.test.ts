import {
  concatenateSignals,
  createSilence,
  createTone,
} from 'dev/speech/signals';

import { measureFrames } from './frames';
import { findPauses } from './pauses';

function createFrames(...signals) {
  return measureFrames(concatenateSignals(...signals));
}

function createWordsAround(startSec, endSec) {
  return [
    { startSec: 0, endSec: startSec },
    { startSec: endSec, endSec: endSec + 0.5 },
  ];
}

describe('findPauses', () => {
  it('returns a gap of exactly 1 s between two words', () => {
    expect(findPauses([], createWordsAround(0.13, 1.13))).toEqual([
      { startSec: 0.13, endSec: 1.13 },
    ]);
  });

  it('ignores a gap of 0.99 s', () => {
    expect(findPauses([], createWordsAround(0.5, 1.49))).toEqual([]);
  });

  it('ignores leading and trailing silence', () => {
    const frames = createFrames(
      createSilence(2),
      createTone(1),
      createSilence(2),
    );

    expect(findPauses(frames, [{ startSec: 2, endSec: 3 }])).toEqual([]);
  });

  it('does not start a pause at a word that was not spoken', () => {
    expect(findPauses([], createWordsAround(0, 2))).toEqual([]);
  });

  it('does not report untranscribed speech as a pause', () => {
    expect(
      findPauses(createFrames(createTone(3)), createWordsAround(0.5, 2.5)),
    ).toEqual([]);
  });

  it('does not split a pause at a click', () => {
    const frames = createFrames(
      createTone(0.4),
      createSilence(1),
      createTone(0.02),
      createSilence(1),
    );

    expect(findPauses(frames, createWordsAround(0.5, 2.5))).toEqual([
      { startSec: 0.5, endSec: 2.5 },
    ]);
  });

  it('finds a pause from voicing when there are no word timings', () => {
    const frames = createFrames(createTone(1), createSilence(2), createTone(1));

    expect(findPauses(frames, [])).toEqual([
      { startSec: expect.closeTo(1, 1), endSec: expect.closeTo(3, 1) },
    ]);
  });
});
