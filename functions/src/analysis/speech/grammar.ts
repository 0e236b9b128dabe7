import { FILLED_PAUSE_PRONUNCIATIONS } from './pronunciation';

/** What a stretch of audio was recognised as. */
export type Label =
  | { kind: 'word'; wordIndex: number }
  | { kind: 'filledPause'; text: string }
  | { kind: 'otherSpeech' }
  | { kind: 'silence' };

/** The contents of the decoder's input files, keyed by their configuration parameter. */
export interface GrammarFiles {
  dict: string;
  fdict: string;
  fsg: string;
}

const SKIP_PROBABILITY = 1e-4;

function formatEntries(
  symbol: string,
  pronunciations: readonly string[],
): string[] {
  return pronunciations.map(
    (phones, index) =>
      `${symbol}${index > 0 ? `(${index + 1})` : ''} ${phones}`,
  );
}

/** `wordPronunciations` holds the alternatives of each transcript word. State N precedes word N. */
export function buildGrammar(
  wordPronunciations: readonly string[][],
): GrammarFiles {
  const transitions = wordPronunciations.flatMap((_, index) => [
    `TRANSITION ${index} ${index + 1} 1 w${index}`,
    ...(index > 0
      ? [`TRANSITION ${index - 1} ${index + 1} ${SKIP_PROBABILITY} w${index}`]
      : []),
  ]);
  const joinLines = (lines: string[]) => `${lines.join('\n')}\n`;
  return {
    dict: joinLines(
      wordPronunciations.flatMap((pronunciations, index) =>
        formatEntries(`w${index}`, pronunciations),
      ),
    ),
    fdict: joinLines([
      ...formatEntries('uh', FILLED_PAUSE_PRONUNCIATIONS.uh),
      ...formatEntries('um', FILLED_PAUSE_PRONUNCIATIONS.um),
      'noise +NSN+',
      'speech +SPN+',
    ]),
    fsg: joinLines([
      'FSG_BEGIN transcript',
      `NUM_STATES ${wordPronunciations.length + 1}`,
      'START_STATE 0',
      `FINAL_STATE ${wordPronunciations.length}`,
      ...transitions,
      'FSG_END',
    ]),
  };
}

export function parseLabel(symbol: string): Label {
  if (/^w\d/.test(symbol)) {
    return { kind: 'word', wordIndex: parseInt(symbol.slice(1), 10) };
  }
  if (/^u[hm]/.test(symbol)) {
    return { kind: 'filledPause', text: symbol.slice(0, 2) };
  }
  return { kind: symbol === 'speech' ? 'otherSpeech' : 'silence' };
}
