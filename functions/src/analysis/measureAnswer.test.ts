import { createAlignedWords, createAnswer } from 'dev/testing/analysis/answers';

describe('measureAnswer', () => {
  it('includes restored words in wordCount and wpm', () => {
    const { measures } = createAnswer('I rang them all.', {
      alignedWords: createAlignedWords('I +um rang them all.'),
    });

    expect(measures).toMatchObject({ wordCount: 5, wpm: 10 });
  });

  it('counts hedges', () => {
    expect(createAnswer('Maybe, I guess.').measures.hedgeCount).toBe(2);
  });

  it('reports an inflected Daily Word as used', () => {
    expect(createAnswer('I spoke candidly.').measures.usedDailyWord).toBe(true);
  });
});
