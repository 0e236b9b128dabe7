import type { PaceSample, TimeRange } from './feedback';
import { roundToHundredths } from './rounding';

export type PaceBand = 'slow' | 'good' | 'rushing';

/** The inclusive range of the `good` band. */
export const GOOD_PACE_WPM = { min: 110, max: 170 } as const;

/** The inclusive range with a pace score of 100. */
const IDEAL_PACE_WPM = { min: 130, max: 160 } as const;
const PENALTY_PER_WPM = 2;
const MAX_WINDOW_SEC = 15;

/** Rounded to an integer, so that the figure shown agrees with its band and score. */
export function calculateWpm(wordCount: number, durationSec: number): number {
  return Math.round((wordCount * 60) / durationSec);
}

export function getPaceBand(wpm: number): PaceBand {
  const roundedWpm = Math.round(wpm);
  if (roundedWpm < GOOD_PACE_WPM.min) {
    return 'slow';
  }
  return roundedWpm > GOOD_PACE_WPM.max ? 'rushing' : 'good';
}

export function calculatePaceScore(wpm: number): number {
  const roundedWpm = Math.round(wpm);
  const distanceWpm = Math.max(
    IDEAL_PACE_WPM.min - roundedWpm,
    roundedWpm - IDEAL_PACE_WPM.max,
    0,
  );
  return Math.max(100 - PENALTY_PER_WPM * distanceWpm, 0);
}

/** Divides the recording into equal windows of at most 15 s. A word counts in the window where it starts. */
export function calculatePaceSamples(
  wordTimings: readonly TimeRange[],
  durationSec: number,
): PaceSample[] {
  if (wordTimings.length === 0) {
    return [];
  }
  const windowCount = Math.ceil(Math.round(durationSec) / MAX_WINDOW_SEC);
  const windowSec = durationSec / windowCount;
  const getBoundarySec = (index: number) =>
    roundToHundredths(index * windowSec);

  return Array.from({ length: windowCount }, (_, index) => {
    const startSec = getBoundarySec(index);
    const endSec = getBoundarySec(index + 1);
    const wordCount = wordTimings.filter(
      word => word.startSec >= startSec && word.startSec < endSec,
    ).length;
    return { startSec, endSec, wpm: calculateWpm(wordCount, windowSec) };
  });
}
