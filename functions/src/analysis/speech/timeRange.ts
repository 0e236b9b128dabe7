import type { TimeRange } from 'domain/feedback';
import { roundToHundredths } from 'domain/rounding';

/** Rounded to the aligner's 10 ms resolution, which removes floating-point error. */
export function getDurationSec({ startSec, endSec }: TimeRange): number {
  return roundToHundredths(endSec - startSec);
}
