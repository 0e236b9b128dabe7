import type { Feedback, FillerOccurrence } from './feedback';
import { findPhrases } from './phrases';
import { normaliseWord, type Token } from './words';

const FILLERS = [
  'um',
  'uh',
  'like',
  'you know',
  'so',
  'basically',
  'actually',
  'I mean',
  'kind of',
  'sort of',
];

const FILLERS_BY_PHRASE = new Map(
  FILLERS.map(filler => [filler.toLowerCase(), filler]),
);

/** "uh-huh" and similar words, as a transcript without punctuation spells them. */
const UNHYPHENATED_COMPOUNDS = ['uh huh', 'uh oh', 'um hum', 'so called'];

/** Returns the filled pause that `word` spells, such as `um` for "Erm,". */
export function getFilledPause(word: string): 'um' | 'uh' | null {
  const term = normaliseWord(word);
  if (/^(u+h*m+|e+r+m+)$/.test(term)) {
    return 'um';
  }
  return /^(u+h+|er)$/.test(term) ? 'uh' : null;
}

function getFillerTerm(token: Token, previousToken?: Token): string {
  const isEmergencyRoom = /^(the|an) ER\b/.test(
    `${previousToken?.text} ${token.text}`,
  );
  return isEmergencyRoom
    ? token.term
    : (getFilledPause(token.term) ?? token.term);
}

/** `fillerLikeIndexes` holds the word index of each "like" that the scoring model flagged. */
export function findFillers(
  tokens: readonly Token[],
  fillerLikeIndexes: readonly number[],
): FillerOccurrence[] {
  const matches = findPhrases(
    tokens.map((token, index) => ({
      ...token,
      term: getFillerTerm(token, tokens[index - 1]),
    })),
    [...UNHYPHENATED_COMPOUNDS, ...FILLERS_BY_PHRASE.keys()],
  );
  return matches
    .filter(
      ({ phrase, startIndex }) =>
        phrase !== 'like' || fillerLikeIndexes.includes(startIndex),
    )
    .flatMap(({ phrase, ...range }) => {
      const word = FILLERS_BY_PHRASE.get(phrase);
      return word ? [{ word, ...range }] : [];
    });
}

/** Returns the count per filler, most frequent first; ties keep the order of the filler list. */
export function countFillers(
  occurrences: readonly FillerOccurrence[],
): Feedback['fillers'] {
  return FILLERS.map(word => ({
    word,
    count: occurrences.filter(occurrence => occurrence.word === word).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** Rounded to one decimal. */
export function calculateFillersPerMinute(
  fillerTotal: number,
  durationSec: number,
): number {
  return Math.round((fillerTotal * 600) / durationSec) / 10;
}
