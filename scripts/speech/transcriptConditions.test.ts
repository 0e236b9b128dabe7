import {
  createCleanedTranscript,
  createCorruptedTranscript,
} from './transcriptConditions';

describe('createCleanedTranscript', () => {
  it.each([
    ['um and uh', 'Um, we uh left', 'we left'],
    ['a fragment', 'we le- left', 'we left'],
    ['a repeated word', 'We, we we left', 'we left'],
    ['a repeated phrase', 'we left we left early', 'we left early'],
  ])('removes %s', (_, verbatim, expectedText) => {
    const { words } = createCleanedTranscript(verbatim.split(' '));

    expect(words.join(' ')).toBe(expectedText);
  });

  it('indexes each um and uh by the remaining words before it', () => {
    const { expectedIndexes } = createCleanedTranscript(
      'um we we le- left uh early'.split(' '),
    );

    expect(expectedIndexes).toEqual([0, 2]);
  });
});

describe('createCorruptedTranscript', () => {
  const verbatimWords = Array.from({ length: 5000 }, (_, index) => `w${index}`);

  it('deletes or replaces 8% of the words', () => {
    const { words } = createCorruptedTranscript(verbatimWords, 'seed');

    expect(new Set(words).size / 5000).toBeCloseTo(0.92, 1.7);
  });

  it('returns the same transcript for the same seed', () => {
    expect(createCorruptedTranscript(verbatimWords, 'seed')).toEqual(
      createCorruptedTranscript(verbatimWords, 'seed'),
    );
  });
});
