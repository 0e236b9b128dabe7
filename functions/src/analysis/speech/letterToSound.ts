import type { PronunciationLookup } from './pronunciation';

/** Shorter dictionary entries are mostly abbreviations, which mislead inside a word. */
const MIN_STEM_LENGTH = 4;

const PHONES_BY_GRAPHEME = new Map(
  Object.entries({
    a: 'AA',
    ai: 'EY',
    au: 'AO',
    ay: 'EY',
    b: 'B',
    c: 'K',
    ce: 'S EH',
    ch: 'CH',
    ci: 'S IY',
    ck: 'K',
    d: 'D',
    e: 'EH',
    ea: 'IY',
    ee: 'IY',
    er: 'ER',
    f: 'F',
    g: 'G',
    h: 'HH',
    i: 'IY',
    ing: 'IH NG',
    j: 'JH',
    k: 'K',
    l: 'L',
    m: 'M',
    n: 'N',
    ng: 'NG',
    o: 'OW',
    oo: 'UW',
    ou: 'UW',
    p: 'P',
    ph: 'F',
    q: 'K',
    qu: 'K W',
    r: 'R',
    s: 'S',
    sh: 'SH',
    t: 'T',
    th: 'TH',
    tion: 'SH AH N',
    u: 'UW',
    v: 'V',
    w: 'W',
    x: 'K S',
    y: 'IY',
    z: 'Z',
    zh: 'JH',
  }),
);

/** The dictionary is American: "prioritise" and "favourable" are not in it. */
function convertToAmericanSpelling(term: string): string {
  return term
    .replace(/([iy])s(?=e|ing|ation)/, '$1z')
    .replace(/(?<=..)our/, 'or');
}

/** Converts the longest known prefix of `letters`, then the remainder. */
function convertLetters(
  letters: string,
  lookUp: PronunciationLookup,
): string[] {
  for (let length = letters.length; length > 0; length--) {
    const prefix = letters.slice(0, length);
    const stemPhones =
      length >= MIN_STEM_LENGTH ? lookUp(prefix)[0] : undefined;
    const phones = PHONES_BY_GRAPHEME.get(prefix) ?? stemPhones;
    if (phones) {
      return [
        ...phones.split(' '),
        ...convertLetters(letters.slice(length), lookUp),
      ];
    }
  }
  return [];
}

/** Estimates the phones of a lower-case word that is not in the dictionary. */
export function approximatePhones(
  term: string,
  lookUp: PronunciationLookup,
): string {
  const [americanPhones] = lookUp(convertToAmericanSpelling(term));
  return (
    americanPhones ??
    convertLetters(term.replaceAll("'", ''), lookUp)
      // A doubled letter is one phone.
      .filter((phone, index, phones) => phone !== phones[index - 1])
      .join(' ')
  );
}
