import type { Feedback, WordRange } from 'domain/feedback';
import { splitSentences } from 'domain/sentences';
import { splitWords, tokeniseTranscript } from 'domain/words';

export interface TranscriptWord {
  /** The index in `splitWords(transcript)`. */
  index: number;
  text: string;
  /** Undefined without word timings. */
  startSec: number | undefined;
  isFiller: boolean;
  isInStrongestLine: boolean;
  /** The length of the pause that ends at this word. */
  pauseSec: number | undefined;
}

interface TranscriptRowData extends WordRange {
  words: TranscriptWord[];
}

function containsIndex(ranges: WordRange[] = [], index: number): boolean {
  return ranges.some(
    ({ startIndex, endIndex }) => index >= startIndex && index < endIndex,
  );
}

/** Returns one row per sentence. */
export function createTranscriptRows(feedback: Feedback): TranscriptRowData[] {
  const {
    transcript,
    wordTimings,
    pauses,
    fillerOccurrences,
    strongestLineRanges,
  } = feedback;
  const pauseSecByWordIndex = new Map(
    pauses.map(({ startSec, endSec }) => [
      wordTimings.findIndex(word => word.startSec > startSec),
      endSec - startSec,
    ]),
  );
  const words = splitWords(transcript).map((text, index) => ({
    index,
    text,
    startSec: wordTimings[index]?.startSec,
    isFiller: containsIndex(fillerOccurrences, index),
    isInStrongestLine: containsIndex(strongestLineRanges, index),
    pauseSec: pauseSecByWordIndex.get(index),
  }));
  return splitSentences(tokeniseTranscript(transcript), wordTimings).map(
    range => ({
      ...range,
      words: words.slice(range.startIndex, range.endIndex),
    }),
  );
}
