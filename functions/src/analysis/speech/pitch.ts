import { quantile, standardDeviation } from 'simple-statistics';

import { roundToHundredths } from 'domain/rounding';

import type { Frame } from './frames';

/** One second of voiced audio. */
const MIN_VOICED_FRAME_COUNT = 50;

function convertToSemitones(pitchHz: number): number {
  return 12 * Math.log2(pitchHz);
}

/** Returns the standard deviation of pitch in semitones, or null when too few frames are voiced. */
export function calculatePitchSd(frames: readonly Frame[]): number | null {
  const pitches = frames.flatMap(frame => frame.pitchHz ?? []);
  if (pitches.length < MIN_VOICED_FRAME_COUNT) {
    return null;
  }
  // A range adapted to the speaker excludes octave errors and creak.
  const minPitchHz = 0.75 * quantile(pitches, 0.25);
  const maxPitchHz = 1.5 * quantile(pitches, 0.75);
  const semitones = pitches
    .filter(pitchHz => pitchHz >= minPitchHz && pitchHz <= maxPitchHz)
    .map(convertToSemitones);
  return roundToHundredths(standardDeviation(semitones));
}
