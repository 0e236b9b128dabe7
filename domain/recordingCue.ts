import { MAX_RECORDING_SEC } from './media';

/** The advice for a point in a recording, in chronological order. */
export type RecordingCue =
  'opening' | 'body' | 'close' | 'targetReached' | 'nearLimit';

const OPENING_END_SEC = 15;
const CLOSE_START_FRACTION = 0.75;
const LIMIT_WARNING_SEC = 15;

export function getRecordingCue(
  elapsedSec: number,
  targetSec: number,
): RecordingCue {
  if (elapsedSec >= MAX_RECORDING_SEC - LIMIT_WARNING_SEC) {
    return 'nearLimit';
  }
  if (elapsedSec >= targetSec) {
    return 'targetReached';
  }
  if (elapsedSec >= targetSec * CLOSE_START_FRACTION) {
    return 'close';
  }
  return elapsedSec >= OPENING_END_SEC ? 'body' : 'opening';
}
