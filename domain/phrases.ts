import type { WordRange } from './feedback';
import type { Token } from './words';

export interface PhraseMatch extends WordRange {
  phrase: string;
}

const CLAUSE_PUNCTUATION = /[.,;:!?…—–-]/;

function matchesTerms(
  tokens: readonly Token[],
  startIndex: number,
  terms: readonly string[],
): boolean {
  return terms.every((term, termIndex) => {
    const token = tokens[startIndex + termIndex];
    const isLastTerm = termIndex === terms.length - 1;
    return (
      token?.term === term &&
      (isLastTerm || !CLAUSE_PUNCTUATION.test(token.separator))
    );
  });
}

/**
 * Returns the non-overlapping occurrences of the lower-case `phrases`, in transcript
 * order. Where two start at one word, the first in `phrases` wins. A phrase does not
 * match across punctuation, as in "be kind, of course".
 */
export function findPhrases(
  tokens: readonly Token[],
  phrases: readonly string[],
): PhraseMatch[] {
  const termLists = phrases.map(phrase => phrase.split(' '));
  const matches: PhraseMatch[] = [];
  tokens.forEach((_, startIndex) => {
    const terms = termLists.find(candidate =>
      matchesTerms(tokens, startIndex, candidate),
    );
    if (terms && startIndex >= (matches.at(-1)?.endIndex ?? 0)) {
      const endIndex = startIndex + terms.length;
      matches.push({ phrase: terms.join(' '), startIndex, endIndex });
    }
  });
  return matches;
}
