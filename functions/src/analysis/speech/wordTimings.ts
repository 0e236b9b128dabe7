import type { WordTiming } from 'domain/feedback';

import type { Segment } from './decoder';

/** Returns one timing per word. A word that the alignment skipped has no duration and follows its predecessor. */
export function getWordTimings(
  words: readonly string[],
  segments: readonly Segment[],
): WordTiming[] {
  const segmentsByIndex = new Map(
    segments
      .filter(segment => segment.kind === 'word')
      .map(segment => [segment.wordIndex, segment]),
  );
  const timings: WordTiming[] = [];
  for (const [index, text] of words.entries()) {
    const segment = segmentsByIndex.get(index);
    const previousEndSec = timings.at(-1)?.endSec ?? 0;
    timings.push({
      text,
      startSec: segment?.startSec ?? previousEndSec,
      endSec: segment?.endSec ?? previousEndSec,
    });
  }
  return timings;
}
