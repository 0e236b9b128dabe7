import { roundToHundredths } from 'domain/rounding';

import type { Decoding, Segment } from './decoder';
import { getSpectrumIndex } from './spectrum';
import { SAMPLE_RATE_HZ } from './SpeechAnalyser';

const CHUNK_SEC = 20;
/** The path near the end of a chunk is provisional, because later audio can change it. */
const PROVISIONAL_SEC = 1;
const MAX_OVERLAP_SEC = 3;
/** A chunk's grammar has this multiple of the words that the average rate predicts, plus the margin. */
const WORD_COUNT_FACTOR = 1.5;
const WORD_COUNT_MARGIN = 25;

/** Word indexes and times in the result are relative to the arguments. */
export type ChunkDecoder = (
  samples: Float32Array,
  pronunciations: string[][],
) => Promise<Decoding>;

/** Returns the segments up to the last word before the provisional part, preferably one that a silence follows. */
function selectSettledSegments(segments: readonly Segment[]): Segment[] {
  const isSettledWord = ({ kind, endSec }: Segment) =>
    kind === 'word' && endSec <= CHUNK_SEC - PROVISIONAL_SEC;
  const beforeSilenceIndex = segments.findLastIndex(
    (segment, index) =>
      isSettledWord(segment) &&
      segment.endSec >= CHUNK_SEC - MAX_OVERLAP_SEC &&
      segments[index + 1]?.kind === 'other',
  );
  const lastIndex =
    beforeSilenceIndex === -1
      ? segments.findLastIndex(isSettledWord)
      : beforeSilenceIndex;
  return segments.slice(0, lastIndex + 1);
}

function shiftSegment(
  segment: Segment,
  offsetSec: number,
  wordOffset: number,
): Segment {
  return {
    ...(segment.kind === 'word'
      ? { ...segment, wordIndex: segment.wordIndex + wordOffset }
      : segment),
    startSec: roundToHundredths(segment.startSec + offsetSec),
    endSec: roundToHundredths(segment.endSec + offsetSec),
  };
}

/** The decoder's time is proportional to duration × word count; chunks make the total linear in duration. */
export async function decodeInChunks(
  samples: Float32Array,
  pronunciations: string[][],
  decodeChunk: ChunkDecoder,
): Promise<Decoding> {
  const durationSec = samples.length / SAMPLE_RATE_HZ;
  const wordCount =
    Math.ceil(
      (WORD_COUNT_FACTOR * pronunciations.length * CHUNK_SEC) / durationSec,
    ) + WORD_COUNT_MARGIN;
  if (wordCount >= pronunciations.length) {
    return decodeChunk(samples, pronunciations);
  }

  const head = await decodeChunk(
    samples.subarray(0, CHUNK_SEC * SAMPLE_RATE_HZ),
    pronunciations.slice(0, wordCount),
  );
  const settledSegments = selectSettledSegments(head.segments);
  const lastWord = settledSegments.at(-1);
  // Without a word in the second half, or with no word left in the grammar, there is no safe cut.
  if (
    lastWord?.kind !== 'word' ||
    lastWord.endSec < CHUNK_SEC / 2 ||
    lastWord.wordIndex === wordCount - 1
  ) {
    return decodeChunk(samples, pronunciations);
  }

  const wordOffset = lastWord.wordIndex + 1;
  const tail = await decodeInChunks(
    samples.subarray(Math.round(lastWord.endSec * SAMPLE_RATE_HZ)),
    pronunciations.slice(wordOffset),
    decodeChunk,
  );
  return {
    segments: [
      ...settledSegments,
      ...tail.segments.map(segment =>
        shiftSegment(segment, lastWord.endSec, wordOffset),
      ),
    ],
    spectrogram: [
      ...head.spectrogram.slice(0, getSpectrumIndex(lastWord.endSec)),
      ...tail.spectrogram,
    ],
  };
}
