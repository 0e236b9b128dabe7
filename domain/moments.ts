import {
  type Feedback,
  isLongPause,
  type TimeRange,
  type WordRange,
} from './feedback';

export const MOMENT_KINDS = [
  'fillers',
  'longPauses',
  'strongestLines',
] as const;
export type MomentKind = (typeof MOMENT_KINDS)[number];

/** The time ranges that the replay marks, each list in playback order. */
export type Moments = Record<MomentKind, TimeRange[]>;

/** Returns null when the feedback has no word timings. */
export function getTimeRange(
  { wordTimings }: Feedback,
  { startIndex, endIndex }: WordRange,
): TimeRange | null {
  const firstWord = wordTimings[startIndex];
  const lastWord = wordTimings[endIndex - 1];
  return firstWord && lastWord
    ? { startSec: firstWord.startSec, endSec: lastWord.endSec }
    : null;
}

export function findMoments(feedback: Feedback): Moments {
  function toTimeRanges(wordRanges: WordRange[] = []): TimeRange[] {
    return wordRanges
      .flatMap(range => getTimeRange(feedback, range) ?? [])
      .sort((first, second) => first.startSec - second.startSec);
  }
  return {
    fillers: toTimeRanges(feedback.fillerOccurrences),
    longPauses: feedback.pauses.filter(isLongPause),
    strongestLines: toTimeRanges(feedback.strongestLineRanges),
  };
}

/** Returns the first range that starts after `positionSec`, wrapping around to the first. */
export function findNextMoment(
  ranges: TimeRange[],
  positionSec: number,
): TimeRange | undefined {
  return ranges.find(({ startSec }) => startSec > positionSec) ?? ranges[0];
}

/** Returns the index of the last word that has started at `positionSec`, or -1. */
export function findWordIndexAt(
  wordTimings: readonly TimeRange[],
  positionSec: number,
): number {
  const nextIndex = wordTimings.findIndex(
    ({ startSec }) => startSec > positionSec,
  );
  return (nextIndex < 0 ? wordTimings.length : nextIndex) - 1;
}
