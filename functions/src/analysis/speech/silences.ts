import type { TimeRange } from 'domain/feedback';
import { roundToHundredths } from 'domain/rounding';

import { FRAMES_PER_SEC, measureFrameLevels } from './frames';
import { SAMPLE_RATE_HZ } from './SpeechAnalyser';

const SAMPLES_PER_FRAME = SAMPLE_RATE_HZ / FRAMES_PER_SEC;
const MAX_SILENCE_LEVEL_DB = -30;
/** The silence that is kept on each side of a sound: 0.3 s. */
const MARGIN_FRAME_COUNT = 15;

export interface ShortenedAudio {
  samples: Float32Array;
  /** Converts a range of the shortened audio to the time of the recording. */
  convertToOriginalRange(range: TimeRange): TimeRange;
}

/** Long silences cost search time and bias the decoder's cepstral mean normalisation. */
export function shortenSilences(samples: Float32Array): ShortenedAudio {
  const levels = measureFrameLevels(samples);
  const keptIndexes = [...levels.keys()].filter(index =>
    levels
      .slice(
        Math.max(0, index - MARGIN_FRAME_COUNT),
        index + MARGIN_FRAME_COUNT + 1,
      )
      .some(levelDb => levelDb > MAX_SILENCE_LEVEL_DB),
  );
  const keptSamples = new Float32Array(keptIndexes.length * SAMPLES_PER_FRAME);
  for (const [index, originalIndex] of keptIndexes.entries()) {
    const offset = originalIndex * SAMPLES_PER_FRAME;
    keptSamples.set(
      samples.subarray(offset, offset + SAMPLES_PER_FRAME),
      index * SAMPLES_PER_FRAME,
    );
  }

  return {
    samples: keptSamples,
    convertToOriginalRange({ startSec, endSec }) {
      // Both ends move with the midpoint, so that no word spans a removed silence.
      const index = Math.min(
        Math.floor(((startSec + endSec) / 2) * FRAMES_PER_SEC),
        keptIndexes.length - 1,
      );
      const removedSec =
        ((keptIndexes[index] ?? index) - index) / FRAMES_PER_SEC;
      return {
        startSec: roundToHundredths(startSec + removedSec),
        endSec: roundToHundredths(endSec + removedSec),
      };
    },
  };
}
