import type { TimeRange } from 'domain/feedback';

/** Rounds to the aligner's 10 ms resolution, which removes floating-point error. */
export function roundTime(timeSec: number): number {
  return Math.round(timeSec * 100) / 100;
}

export function getDurationSec({ startSec, endSec }: TimeRange): number {
  return roundTime(endSec - startSec);
}
