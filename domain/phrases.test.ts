import { findPhrases } from './phrases';
import { tokeniseTranscript } from './words';

describe('findPhrases', () => {
  it('returns the word range of each occurrence', () => {
    const tokens = tokeniseTranscript('Thank you, and THANK\r\nYOU again');

    expect(findPhrases(tokens, ['thank you'])).toEqual([
      { phrase: 'thank you', startIndex: 0, endIndex: 2 },
      { phrase: 'thank you', startIndex: 3, endIndex: 5 },
    ]);
  });

  it.each(['. ', ' . ', '? ', ', ', '—', ' - ', '… '])(
    'does not match across "%s"',
    separator => {
      const tokens = tokeniseTranscript(`be kind${separator}of course`);

      expect(findPhrases(tokens, ['kind of'])).toEqual([]);
    },
  );

  it('omits an occurrence that overlaps the previous one', () => {
    const tokens = tokeniseTranscript('one two three');

    expect(findPhrases(tokens, ['two three', 'one two'])).toEqual([
      { phrase: 'one two', startIndex: 0, endIndex: 2 },
    ]);
  });
});
