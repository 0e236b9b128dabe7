import {
  countRestorations,
  formatRestorationScore,
  matchIndexes,
} from './restorationScore';

describe('matchIndexes', () => {
  it('accepts an index that is one word from the reference', () => {
    expect(matchIndexes([4], [5])).toEqual([true]);
  });

  it('rejects an index that is two words from the reference', () => {
    expect(matchIndexes([3], [5])).toEqual([false]);
  });

  it('matches each reference once', () => {
    expect(matchIndexes([5, 5], [5])).toEqual([true, false]);
  });
});

describe('countRestorations', () => {
  it('does not count earlier restored words in an index', () => {
    const alignedWords = 'um we um left um'
      .split(' ')
      .map(text => ({ text, isRestored: text === 'um' }));

    expect(countRestorations(alignedWords, [0, 1, 2]).correctCount).toBe(3);
  });
});

describe('formatRestorationScore', () => {
  it('sums the counts of the clips before dividing', () => {
    const clipCounts = [
      { expectedCount: 2, restoredCount: 2, correctCount: 2 },
      { expectedCount: 4, restoredCount: 2, correctCount: 1 },
    ];

    expect(formatRestorationScore(clipCounts)).toBe(
      'precision 0.750 (3/4), recall 0.500 (3/6), F1 0.600',
    );
  });
});
