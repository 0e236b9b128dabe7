import { findPhrases, type PhraseMatch } from './phrases';
import type { Token } from './words';

/** "kind of" and "sort of" are absent because they count as fillers. */
const HEDGES = [
  'i think',
  'i guess',
  'i suppose',
  'i reckon',
  'i feel like',
  "i don't know",
  "i'm not sure",
  'i am not sure',
  'i could be wrong',
  'i might be wrong',
  'maybe',
  'perhaps',
  'probably',
  'possibly',
  'hopefully',
  'somewhat',
  'more or less',
  'or something',
  'or whatever',
  'if that makes sense',
];

/** A transcript without punctuation spells "don't" as "dont". */
const HEDGE_SPELLINGS = [
  ...new Set(HEDGES.flatMap(hedge => [hedge, hedge.replace("'", '')])),
];

/** Returns the phrases that weaken a claim, in transcript order. */
export function findHedges(tokens: readonly Token[]): PhraseMatch[] {
  return findPhrases(tokens, HEDGE_SPELLINGS);
}
