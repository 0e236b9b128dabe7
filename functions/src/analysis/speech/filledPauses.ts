import type { WordTiming } from 'domain/feedback';
import { getFilledPause } from 'domain/fillers';

import type { Alignment } from './Alignment';
import { findCandidates, type Candidate } from './candidates';
import { describeCandidates, type Features } from './features';
import filledPauseModel from './filledPauseModel.json';
import { predictProbability } from './logisticModel';

/** Above 0.5, because a wrongly reported filler costs more trust than a missed one. */
const MIN_PROBABILITY = 0.75;
/** Closer sounds between the same two words are parts of one filled pause. */
const MIN_SEPARATION_SEC = 0.5;

export interface FilledPause extends WordTiming {
  /** The number of transcript words before it. */
  insertionIndex: number;
  probability: number;
}

function spellCandidate({ segments }: Candidate): string {
  return segments.some(segment => segment.kind === 'um') ? 'um' : 'uh';
}

/** Returns each unexplained sound, in order, with the probability that it is a filled pause. */
export function detectFilledPauses(alignment: Alignment): FilledPause[] {
  const model = filledPauseModel satisfies { weights: Features };
  return describeCandidates(findCandidates(alignment), alignment).map(
    candidate => ({
      text: spellCandidate(candidate),
      startSec: candidate.startSec,
      endSec: candidate.endSec,
      insertionIndex: candidate.insertionIndex,
      probability: predictProbability(model, candidate.features),
    }),
  );
}

function isDuplicateOf(detection: FilledPause, other: FilledPause): boolean {
  const separationSec = Math.max(
    other.startSec - detection.endSec,
    detection.startSec - other.endSec,
  );
  return (
    other.insertionIndex === detection.insertionIndex &&
    separationSec < MIN_SEPARATION_SEC &&
    other.probability > detection.probability
  );
}

/** Returns the probable `detections` that `words` do not already contain. */
export function selectMissingFilledPauses(
  detections: readonly FilledPause[],
  words: readonly string[],
): FilledPause[] {
  // The aligner can put a short word on the wrong side of a transcribed filled pause.
  const isTranscribed = ({ insertionIndex }: FilledPause) =>
    words
      .slice(Math.max(0, insertionIndex - 2), insertionIndex + 2)
      .some(getFilledPause);
  const missingPauses = detections.filter(
    detection =>
      detection.probability >= MIN_PROBABILITY &&
      !isTranscribed(detection) &&
      !detections.some(other => isDuplicateOf(detection, other)),
  );
  // A transcript that has at least two thirds of them is verbatim, and the remainder are mostly errors.
  const isVerbatim =
    words.filter(getFilledPause).length >= 2 * missingPauses.length;
  return isVerbatim ? [] : missingPauses;
}
