import { quantile } from 'simple-statistics';

import type { TimeRange } from 'domain/feedback';
import { roundToHundredths } from 'domain/rounding';

import { FRAMES_PER_SEC, measureFrameLevels } from './frames';
import { findRuns } from './runs';
import { SAMPLE_RATE_HZ } from './SpeechAnalyser';

const SAMPLES_PER_FRAME = SAMPLE_RATE_HZ / FRAMES_PER_SEC;
const MAX_SILENCE_LEVEL_DB = -30;
/** The silence that is kept on each side of a sound: 0.3 s. */
const MARGIN_FRAME_COUNT = 15;

const NOISE_FLOOR_QUANTILE = 0.1;
const MAX_NOISE_ABOVE_FLOOR_DB = 10;
/** The floor alone is not enough: in compressed speech without pauses it is the level of speech. */
const MIN_NOISE_BELOW_LOUDEST_DB = 20;
/** In frames: at least 5 s, including clicks of up to 0.1 s. */
const LONG_SILENCE_LIMITS = { minLength: 250, maxGapLength: 5 };

export interface ShortenedAudio {
  samples: Float32Array;
  /** Converts a range of the shortened audio to the time of the recording. */
  convertToOriginalRange(range: TimeRange): TimeRange;
}

/** Returns whether each frame is in a long run of background noise. */
function flagLongSilences(levels: number[]): boolean[] {
  if (levels.length < LONG_SILENCE_LIMITS.minLength) {
    return levels.map(() => false);
  }
  const loudestSecondDb = quantile(levels, 1 - FRAMES_PER_SEC / levels.length);
  const maxNoiseLevelDb = Math.min(
    quantile(levels, NOISE_FLOOR_QUANTILE) + MAX_NOISE_ABOVE_FLOOR_DB,
    loudestSecondDb - MIN_NOISE_BELOW_LOUDEST_DB,
  );
  const runs = findRuns(
    levels.map(levelDb => levelDb <= maxNoiseLevelDb),
    LONG_SILENCE_LIMITS,
  );
  return levels.map((_, index) =>
    runs.some(run => index >= run.startIndex && index < run.endIndex),
  );
}

/** Long silences cost search time and bias the decoder's cepstral mean normalisation. */
export function shortenSilences(samples: Float32Array): ShortenedAudio {
  const levels = measureFrameLevels(samples);
  const isLongSilence = flagLongSilences(levels);
  const isSound = levels.map(
    (levelDb, index) => levelDb > MAX_SILENCE_LEVEL_DB && !isLongSilence[index],
  );
  const keptIndexes = [...isSound.keys()].filter(index =>
    isSound
      .slice(
        Math.max(0, index - MARGIN_FRAME_COUNT),
        index + MARGIN_FRAME_COUNT + 1,
      )
      .includes(true),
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
