import { getFilledPause } from 'domain/fillers';

import { approximatePhones } from './letterToSound';
import {
  combineAlternatives,
  copyCurrencyToScaleWords,
  getSpokenForms,
} from './spokenForms';

/** Returns each pronunciation of a lower-case word as ARPAbet phones separated by spaces. */
export type PronunciationLookup = (word: string) => string[];

export const FILLED_PAUSE_PRONUNCIATIONS = {
  uh: ['AH'],
  um: ['AH M'],
};

/** The acoustic model's phone for unintelligible speech. */
const UNKNOWN_SPEECH_PHONE = '+SPN+';
const MAX_INITIALISM_LENGTH = 5;
const MAX_WORD_LENGTH = 60;

function spellLetters(term: string, lookUp: PronunciationLookup): string {
  // The dictionary lists the name of a letter with a full stop.
  return Array.from(term)
    .flatMap(letter => lookUp(`${letter}.`).slice(0, 1))
    .join(' ');
}

/** Returns at least one pronunciation for any transcript word. */
export function getPronunciations(
  word: string,
  lookUp: PronunciationLookup,
): string[] {
  const filledPause = getFilledPause(word);
  if (filledPause) {
    return FILLED_PAUSE_PRONUNCIATIONS[filledPause];
  }

  function pronounceTerm(term: string): string[] {
    const entries = lookUp(term);
    const readings =
      entries.length > 0 ? entries : [approximatePhones(term, lookUp)];
    const canBeInitialism =
      term.length <= MAX_INITIALISM_LENGTH &&
      (entries.length === 0 || word.includes(term.toUpperCase()));
    return canBeInitialism
      ? [...readings, spellLetters(term, lookUp)]
      : readings;
  }

  const pronunciations = getSpokenForms(word.slice(0, MAX_WORD_LENGTH)).flatMap(
    form =>
      combineAlternatives(form.split(' ').map(pronounceTerm)).slice(
        0,
        form.includes(' ') ? 2 : undefined,
      ),
  );
  return pronunciations.length > 0
    ? [...new Set(pronunciations)]
    : [UNKNOWN_SPEECH_PHONE];
}

/** Returns the pronunciations of each word. Capitals mark an initialism only if `words` also have lower case. */
export function getTranscriptPronunciations(
  words: readonly string[],
  lookUp: PronunciationLookup,
): string[][] {
  const hasLowerCase = words.some(word => /\p{Ll}/u.test(word));
  return copyCurrencyToScaleWords(words).map(word =>
    getPronunciations(hasLowerCase ? word : word.toLowerCase(), lookUp),
  );
}
