import type { TimeRange, WordRange } from './feedback';
import { roundToHundredths } from './rounding';
import type { Token } from './words';

/** A longer sentence is split as unpunctuated text is. */
const MAX_SENTENCE_WORDS = 45;
const MAX_SEGMENT_WORDS = 24;
const MIN_SEGMENT_WORDS = 4;
const MIN_BOUNDARY_PAUSE_SEC = 0.5;

/** A title, an initial, or letters with inner full stops, as in "p.m." and "Ph.D.". */
const ABBREVIATION =
  /^(mrs?|ms|dr|prof|st|jr|sr|vs|etc|inc|ltd|approx|[a-hj-z]|([a-z]{1,2}\.)+[a-z])$/;

/** An ellipsis marks hesitation, so it does not end a sentence. */
function endsSentence({ term, separator }: Token): boolean {
  const hasFullStop = separator.replace(/\.( ?\.)+/g, '').includes('.');
  return /[!?]/.test(separator) || (hasFullStop && !ABBREVIATION.test(term));
}

function splitAtPunctuation(tokens: readonly Token[]): WordRange[] {
  const endIndexes = tokens.flatMap((token, index) =>
    endsSentence(token) || index === tokens.length - 1 ? [index + 1] : [],
  );
  return endIndexes.map((endIndex, index) => ({
    startIndex: endIndexes[index - 1] ?? 0,
    endIndex,
  }));
}

/** Returns the silence before word `index`; 0 without timings. */
export function getPauseBeforeSec(
  wordTimings: readonly TimeRange[],
  index: number,
): number {
  const previousWord = wordTimings[index - 1];
  const word = wordTimings[index];
  return previousWord && word
    ? roundToHundredths(word.startSec - previousWord.endSec)
    : 0;
}

/** Splits recursively at the longest pause; of equal pauses, at the one nearest the middle. */
function splitAtPauses(
  range: WordRange,
  wordTimings: readonly TimeRange[],
): WordRange[] {
  const { startIndex, endIndex } = range;
  const wordCount = endIndex - startIndex;
  const [boundary] = Array.from(
    { length: wordCount - 2 * MIN_SEGMENT_WORDS + 1 },
    (_, offset) => startIndex + MIN_SEGMENT_WORDS + offset,
  )
    .map(index => ({
      index,
      pauseSec: getPauseBeforeSec(wordTimings, index),
      imbalance: Math.abs(index - (startIndex + endIndex) / 2),
    }))
    .sort(
      (first, second) =>
        second.pauseSec - first.pauseSec || first.imbalance - second.imbalance,
    );

  if (
    !boundary ||
    (boundary.pauseSec < MIN_BOUNDARY_PAUSE_SEC &&
      wordCount <= MAX_SEGMENT_WORDS)
  ) {
    return [range];
  }
  return [
    ...splitAtPauses({ startIndex, endIndex: boundary.index }, wordTimings),
    ...splitAtPauses({ startIndex: boundary.index, endIndex }, wordTimings),
  ];
}

/**
 * Returns consecutive ranges that cover `tokens`. Unpunctuated text is split at
 * pauses, or by length when `wordTimings` is empty.
 */
export function splitSentences(
  tokens: readonly Token[],
  wordTimings: readonly TimeRange[],
): WordRange[] {
  const isPunctuated = tokens.some(endsSentence);
  return splitAtPunctuation(tokens).flatMap(range =>
    isPunctuated && range.endIndex - range.startIndex <= MAX_SENTENCE_WORDS
      ? [range]
      : splitAtPauses(range, wordTimings),
  );
}
