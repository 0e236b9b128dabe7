import fc from 'fast-check';

import {
  getPronunciations,
  getTranscriptPronunciations,
} from './pronunciation';

const DICTIONARY = new Map([
  ['the', ['DH AH', 'DH IY']],
  ['it', ['IH T']],
  ['i.', ['AY']],
  ['t.', ['T IY']],
  ['color', ['K AH L ER']],
  ['cloud', ['K L AW D']],
  ['billion', ['B IH L Y AH N']],
  ['pounds', ['P AW N D Z']],
  ['flare', ['F L EH R']],
]);

function lookUpTerm(term) {
  return DICTIONARY.get(term) ?? [];
}

function pronounceWord(word) {
  return getPronunciations(word, lookUpTerm);
}

describe('getPronunciations', () => {
  it('returns every dictionary entry of a word', () => {
    expect(pronounceWord('The')).toEqual(['DH AH', 'DH IY']);
  });

  it('adds the letter names for a word in capitals', () => {
    expect(pronounceWord('IT')).toEqual(['IH T', 'AY T IY']);
  });

  it('finds a British spelling under the American one', () => {
    expect(pronounceWord('colour')).toEqual(['K AH L ER']);
  });

  it('builds an unknown compound from dictionary words', () => {
    expect(pronounceWord('Cloudflare')).toEqual(['K L AW D F L EH R']);
  });

  it('approximates an unknown name from its letters', () => {
    expect(pronounceWord('Okonkwo')).toEqual(['OW K OW N K W OW']);
  });

  it('pronounces "Erm," as um', () => {
    expect(pronounceWord('Erm,')).toContain('AH M');
  });

  it('returns well-formed phones for any text', () => {
    const anyText = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.string({
        unit: fc.constantFrom(..."0019.,:$%'sth"),
        maxLength: 80,
        size: 'max',
      }),
    );

    fc.assert(
      fc.property(anyText, word => {
        expect(pronounceWord(word).join(' ')).toMatch(/^[A-Z+]+( [A-Z]+)*$/);
      }),
    );
  });
});

describe('getTranscriptPronunciations', () => {
  it('adds the letter names for capitals among lower-case words', () => {
    expect(getTranscriptPronunciations(['the', 'IT'], lookUpTerm)[1]).toEqual([
      'IH T',
      'AY T IY',
    ]);
  });

  it('adds no letter names when the whole transcript is in capitals', () => {
    expect(getTranscriptPronunciations(['THE', 'IT'], lookUpTerm)[1]).toEqual([
      'IH T',
    ]);
  });

  it('allows "pounds" after the "billion" of "£2 billion"', () => {
    expect(
      getTranscriptPronunciations(['£2', 'billion.'], lookUpTerm)[1],
    ).toEqual(['B IH L Y AH N P AW N D Z', 'B IH L Y AH N']);
  });
});
