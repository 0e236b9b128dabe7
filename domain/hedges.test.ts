import { findHedges } from './hedges';
import { tokeniseTranscript } from './words';

describe('findHedges', () => {
  it('returns the word range of each hedge', () => {
    const tokens = tokeniseTranscript('I think it was, maybe, fine.');

    expect(findHedges(tokens)).toEqual([
      { phrase: 'i think', startIndex: 0, endIndex: 2 },
      { phrase: 'maybe', startIndex: 4, endIndex: 5 },
    ]);
  });

  it.each(["I'm not sure", 'I’M NOT SURE', 'im not sure'])(
    'finds one hedge in "%s"',
    transcript => {
      expect(findHedges(tokeniseTranscript(transcript))).toHaveLength(1);
    },
  );

  it('does not count a filler as a hedge', () => {
    expect(findHedges(tokeniseTranscript('It was kind of odd'))).toEqual([]);
  });

  it('does not match across a sentence end', () => {
    expect(findHedges(tokeniseTranscript('So did I. Think again.'))).toEqual(
      [],
    );
  });
});
