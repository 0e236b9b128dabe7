import { FILLED_PAUSE_PRONUNCIATIONS } from './pronunciation';

/** What an interval of audio was recognised as. */
export type Label =
  { kind: 'word'; wordIndex: number } | { kind: 'uh' | 'um' | 'other' };

/** The contents of the decoder's input files, keyed by their configuration parameter. */
export interface GrammarFiles {
  dict: string;
  fsg: string;
}

const FILLED_PAUSE_PROBABILITY = 0.03;
const SKIP_PROBABILITY = 0.0003;

function formatEntries(
  symbol: string,
  pronunciations: readonly string[],
): string[] {
  return pronunciations.map(
    (phones, index) =>
      `${symbol}${index > 0 ? `(${index + 1})` : ''} ${phones}`,
  );
}

/** State N precedes word N. The decoder adds loops for silence and noise to every state. */
function formatTransitions(state: number, finalState: number): string[] {
  const transitions = [
    { target: state, probability: FILLED_PAUSE_PROBABILITY, symbol: 'uh' },
    { target: state, probability: FILLED_PAUSE_PROBABILITY, symbol: 'um' },
  ];
  if (state < finalState) {
    transitions.push({
      target: state + 1,
      probability: 1,
      symbol: `word${state}`,
    });
  }
  if (state + 1 < finalState) {
    transitions.push({
      target: state + 2,
      probability: SKIP_PROBABILITY,
      symbol: `word${state + 1}`,
    });
  }
  return transitions.map(
    ({ target, probability, symbol }) =>
      `TRANSITION ${state} ${target} ${probability} ${symbol}`,
  );
}

/** `wordPronunciations` holds the alternative pronunciations of each transcript word. */
export function buildGrammar(
  wordPronunciations: readonly string[][],
): GrammarFiles {
  const finalState = wordPronunciations.length;
  const states = [...wordPronunciations.keys(), finalState];
  const dictionaryLines = [
    ...wordPronunciations.flatMap((pronunciations, index) =>
      formatEntries(`word${index}`, pronunciations),
    ),
    ...formatEntries('uh', FILLED_PAUSE_PRONUNCIATIONS.uh),
    ...formatEntries('um', FILLED_PAUSE_PRONUNCIATIONS.um),
  ];
  const grammarLines = [
    'FSG_BEGIN transcript',
    `NUM_STATES ${states.length}`,
    'START_STATE 0',
    `FINAL_STATE ${finalState}`,
    ...states.flatMap(state => formatTransitions(state, finalState)),
    'FSG_END',
  ];
  return {
    dict: `${dictionaryLines.join('\n')}\n`,
    fsg: `${grammarLines.join('\n')}\n`,
  };
}

/** `symbol` can end with the number of its pronunciation, as in `word12(2)`. */
export function parseLabel(symbol: string): Label {
  const [, kind, wordIndex] = /^([a-z]+)(\d*)/.exec(symbol) ?? [];
  switch (kind) {
    case 'word':
      return { kind, wordIndex: Number(wordIndex) };
    case 'uh':
    case 'um':
      return { kind };
    default:
      return { kind: 'other' };
  }
}
