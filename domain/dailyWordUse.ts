import { normaliseWord, type Token } from './words';

type RewriteRule = [pattern: RegExp, replacement: string];

/** Daily Words have British spelling, and transcription services mostly write American. */
const SPELLING_RULES: RewriteRule[] = [
  [/our$/, 'or'],
  [/ise$/, 'ize'],
  [/([gt])re$/, '$1er'],
  [/elling$/, 'eling'],
  [/il$/, 'ill'],
  [/^scep/, 'skep'],
  [/^ambience$/, 'ambiance'],
  [/^forgo$/, 'forego'],
  [/^linchpin$/, 'lynchpin'],
];

/** The rules ignore the part of speech, so they also produce non-words, which match nothing. */
const INFLECTION_RULES: RewriteRule[] = [
  [/$/, 's'],
  [/$/, 'ing'],
  [/$/, 'ly'],
  [/e?$/, 'ed'],
  [/e$/, 'ing'],
  [/([hosxz])$/, '$1es'],
  [/([aeiou])([bdglmnprt])$/, '$1$2$2ed'],
  [/([aeiou])([bdglmnprt])$/, '$1$2$2ing'],
  [/ic$/, 'ically'],
  [/le$/, 'ly'],
  [/le$/, 'ler'],
  [/le$/, 'lest'],
  [/y$/, 'ies'],
  [/y$/, 'ied'],
  [/y$/, 'ier'],
  [/y$/, 'iest'],
  [/y$/, 'ily'],
  [/go$/, 'gone'],
  [/go$/, 'went'],
  [/erion$/, 'eria'],
];

/** Returns `word` and the result of each rule. */
function expandWord(word: string, rules: RewriteRule[]): string[] {
  return [
    word,
    ...rules.map(([pattern, replacement]) =>
      word.replace(pattern, replacement),
    ),
  ];
}

function removeHyphensAndPossessive(term: string): string {
  return term.replace(/-|'s$/g, '');
}

/** Accepts plurals, verb forms, adverbs, comparatives and American spellings of `dailyWord`. */
export function containsDailyWord(
  tokens: readonly Token[],
  dailyWord: string,
): boolean {
  const lemma = removeHyphensAndPossessive(normaliseWord(dailyWord));
  const forms = new Set(
    expandWord(lemma, SPELLING_RULES).flatMap(spelling =>
      expandWord(spelling, INFLECTION_RULES),
    ),
  );
  return tokens.some(({ term }) => forms.has(removeHyphensAndPossessive(term)));
}
