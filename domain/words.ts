import { maskAnnotations } from './annotations';

/** One word of a transcript. */
export interface Token {
  /** The word as spelled, with its punctuation. */
  text: string;
  /** `normaliseWord(text)`. */
  term: string;
  /** The position of `text` in the transcript. */
  offset: number;
  /** The punctuation and whitespace between the letters of this word and of the next. */
  separator: string;
}

/** Each alternative is inside a word when a letter or digit follows it. */
const CONNECTOR = [
  // "don't", "so-called", "R&D", and invisible characters such as the soft hyphen.
  "['‘’`´&/@_‐‑\\p{Cf}-]",
  // "1,000", "9:30", "10–15".
  '(?<=\\d)[,:–](?=\\d)',
  // "3.5", "a.m.", "Node.js", but not the missing space in "done.Then".
  '(?<![a-z]{2})\\.|\\.(?![A-Z])',
].join('|');

const ALPHANUMERIC = '[\\p{L}\\p{N}]';
const PUNCTUATION = '[^\\s\\p{L}\\p{N}]{0,8}';

const WORD_PATTERN = new RegExp(
  `(${PUNCTUATION})(${ALPHANUMERIC}(?:\\p{M}|(?:${CONNECTOR})?${ALPHANUMERIC})*)${PUNCTUATION}`,
  'gu',
);

/** Returns `word` in lower case, with straight apostrophes and without accents or outer punctuation. */
export function normaliseWord(word: string): string {
  return word
    .replace(/[‘’`´ʼ]/g, "'")
    .normalize('NFKD')
    .replace(/‐/g, '-')
    .replace(/^[^\p{L}\p{N}]+|[^\p{L}\p{N}]+$|[\p{M}\p{Cf}]/gu, '')
    .toLowerCase();
}

/** Returns the spoken words of `transcript`, at the indexes of `splitWords`. */
export function tokeniseTranscript(transcript: string): Token[] {
  const speech = maskAnnotations(transcript);
  const words = Array.from(speech.matchAll(WORD_PATTERN), match => {
    const [text, prefix = '', letters = ''] = match;
    const offset = match.index;
    return { text, letters, offset, lettersOffset: offset + prefix.length };
  });
  return words.map(({ text, letters, offset, lettersOffset }, index) => ({
    text,
    term: normaliseWord(letters),
    offset,
    separator: speech.slice(
      lettersOffset + letters.length,
      words[index + 1]?.lettersOffset,
    ),
  }));
}

/**
 * Splits a transcript into words that keep their spelling and punctuation. Every
 * word index in a Feedback refers to this array.
 */
export function splitWords(transcript: string): string[] {
  return tokeniseTranscript(transcript).map(token => token.text);
}
