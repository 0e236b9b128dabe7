import fc from 'fast-check';

import { getPronunciations } from './pronunciation';

const DICTIONARY = new Map([
  ['the', ['DH AH', 'DH IY']],
  ['it', ['IH T']],
  ['i.', ['AY']],
  ['t.', ['T IY']],
  ['color', ['K AH L ER']],
  ['cloud', ['K L AW D']],
  ['flare', ['F L EH R']],
]);

function pronounceWord(word) {
  return getPronunciations(word, term => DICTIONARY.get(term) ?? []);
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
