import { findCandidates } from './candidates';

/** Two words with a gap from 0.2 s to 0.8 s, which is loud from 0.3 s for `loudCount` spectra. */
function createAlignment({ loudCount = 30, nextWordIndex = 1 }) {
  return {
    pronunciations: Array(nextWordIndex + 1).fill(['AY']),
    segments: [
      { kind: 'word', wordIndex: 0, startSec: 0, endSec: 0.2 },
      { kind: 'other', startSec: 0.2, endSec: 0.8 },
      { kind: 'word', wordIndex: nextWordIndex, startSec: 0.8, endSec: 1 },
    ],
    spectra: Array.from({ length: 100 }, (_, index) => ({
      isLoud:
        index < 20 || index >= 80 || (index >= 30 && index < 30 + loudCount),
    })),
  };
}

describe('findCandidates', () => {
  it('returns the loud part of a gap that was labelled as silence', () => {
    expect(findCandidates(createAlignment({}))).toMatchObject([
      { startSec: 0.3, endSec: 0.6, insertionIndex: 1 },
    ]);
  });

  it('ignores a sound of 90 ms', () => {
    expect(findCandidates(createAlignment({ loudCount: 9 }))).toEqual([]);
  });

  it('inserts after a skipped word, which keeps the times in order', () => {
    expect(findCandidates(createAlignment({ nextWordIndex: 2 }))).toMatchObject(
      [{ insertionIndex: 2 }],
    );
  });
});
