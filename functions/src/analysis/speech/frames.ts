import { PitchDetector } from 'pitchy';
import { quantile } from 'simple-statistics';

import { SAMPLE_RATE_HZ } from './SpeechAnalyser';

export const FRAMES_PER_SEC = 50;

const PITCH_SAMPLE_RATE_HZ = SAMPLE_RATE_HZ / 2;
const HOP_LENGTH = PITCH_SAMPLE_RATE_HZ / FRAMES_PER_SEC;
const WINDOW_LENGTH = 2 * HOP_LENGTH;

const MIN_PITCH_HZ = 60;
const MAX_PITCH_HZ = 600;
const MIN_CLARITY = 0.8;
/** A periodic frame below this level is hum or a distant voice. */
const MIN_VOICED_LEVEL_DB = -30;
const SPEECH_LEVEL_QUANTILE = 0.95;
/** Keeps the level of digital silence finite. */
const POWER_FLOOR = 1e-10;

export interface Frame {
  /** Null when the frame is unvoiced. */
  pitchHz: number | null;
  /** Relative to the recording's loud speech, so independent of the microphone gain. */
  levelDb: number;
}

function halveSampleRate(samples: Float32Array): Float32Array {
  const signal = new Float32Array(Math.floor(samples.length / 2));
  for (let index = 0; index < signal.length; index++) {
    signal[index] =
      ((samples[2 * index] ?? 0) + (samples[2 * index + 1] ?? 0)) / 2;
  }
  return signal;
}

function splitWindows(samples: Float32Array): Float32Array[] {
  const signal = halveSampleRate(samples);
  const windows = [];
  for (let end = WINDOW_LENGTH; end <= signal.length; end += HOP_LENGTH) {
    windows.push(signal.subarray(end - WINDOW_LENGTH, end));
  }
  return windows;
}

function calculateLevelDb(window: Float32Array): number {
  let energy = 0;
  for (let index = 0; index < window.length; index++) {
    energy += (window[index] ?? 0) ** 2;
  }
  return 10 * Math.log10(energy / window.length + POWER_FLOOR);
}

/** Returns the level of the loud speech in dBFS. `samples` must span at least one frame. */
export function measureSpeechLevelDb(samples: Float32Array): number {
  return quantile(
    splitWindows(samples).map(calculateLevelDb),
    SPEECH_LEVEL_QUANTILE,
  );
}

/** Returns the `levelDb` of each frame, without the cost of tracking pitch. */
export function measureFrameLevels(samples: Float32Array): number[] {
  const levels = splitWindows(samples).map(calculateLevelDb);
  if (levels.length === 0) {
    return [];
  }
  const speechLevelDb = quantile(levels, SPEECH_LEVEL_QUANTILE);
  return levels.map(levelDb => levelDb - speechLevelDb);
}

/** Returns FRAMES_PER_SEC frames for each second of `samples`. */
export function measureFrames(samples: Float32Array): Frame[] {
  const levels = measureFrameLevels(samples);
  const detector = PitchDetector.forFloat32Array(WINDOW_LENGTH);
  return splitWindows(samples).map((window, index) => {
    const levelDb = levels[index] ?? 0;
    if (levelDb < MIN_VOICED_LEVEL_DB) {
      return { pitchHz: null, levelDb };
    }
    const [pitchHz, clarity] = detector.findPitch(window, PITCH_SAMPLE_RATE_HZ);
    const isVoiced =
      clarity >= MIN_CLARITY &&
      pitchHz >= MIN_PITCH_HZ &&
      pitchHz <= MAX_PITCH_HZ;
    return { pitchHz: isVoiced ? pitchHz : null, levelDb };
  });
}
