const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Punctuation that joins two words without a space, as in "well—um" or "so,um". */
const JOINING_PUNCTUATION = /([—…,;!?]|--|\.{3})(?=\p{L})/gu;

/**
 * Splits a transcript into words that keep their spelling and punctuation. Every
 * word index in a Feedback refers to this array.
 */
export function splitWords(transcript: string): string[] {
  return transcript
    .replace(JOINING_PUNCTUATION, '$1 ')
    .split(/\s+/)
    .filter(token => LETTER_OR_DIGIT.test(token));
}
