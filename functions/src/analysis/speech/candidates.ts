import type { TimeRange } from 'domain/feedback';

import type { Alignment, WordSegment } from './Alignment';
import type { Segment } from './decoder';
import { findRuns } from './runs';
import { getSpectrumIndex, SPECTRA_PER_SEC, type Spectrum } from './spectrum';

/** In spectra of 10 ms. */
const SOUND_LIMITS = { minLength: 10, maxGapLength: 2 };

/** A sound that no transcript word accounts for. */
export interface Candidate extends TimeRange {
  /** The number of transcript words before it. */
  insertionIndex: number;
  previousWord?: WordSegment;
  nextWord?: WordSegment;
  /** The segments that overlap it, cut to its range. */
  segments: Segment[];
  spectra: Spectrum[];
}

function cutSegments(
  segments: readonly Segment[],
  { startSec, endSec }: TimeRange,
): Segment[] {
  return segments
    .filter(segment => segment.startSec < endSec && segment.endSec > startSec)
    .map(segment => ({
      ...segment,
      startSec: Math.max(segment.startSec, startSec),
      endSec: Math.min(segment.endSec, endSec),
    }));
}

/**
 * Returns the loud intervals between the aligned words. Their label is not enough to
 * select them, because the acoustic model labels many filled pauses as silence.
 */
export function findCandidates({
  segments,
  spectra,
  pronunciations,
}: Alignment): Candidate[] {
  const words = segments.filter(segment => segment.kind === 'word');
  const isUnexplained = spectra.map(spectrum => spectrum.isLoud);
  for (const { startSec, endSec } of words) {
    isUnexplained.fill(
      false,
      getSpectrumIndex(startSec),
      getSpectrumIndex(endSec),
    );
  }
  return findRuns(isUnexplained, SOUND_LIMITS).map(
    ({ startIndex, endIndex }) => {
      const range = {
        startSec: startIndex / SPECTRA_PER_SEC,
        endSec: endIndex / SPECTRA_PER_SEC,
      };
      const nextWord = words.find(word => word.startSec > range.startSec);
      return {
        ...range,
        insertionIndex: nextWord?.wordIndex ?? pronunciations.length,
        previousWord: words.findLast(word => word.startSec < range.startSec),
        nextWord,
        segments: cutSegments(segments, range),
        spectra: spectra.slice(startIndex, endIndex),
      };
    },
  );
}
