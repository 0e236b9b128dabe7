import { PitchDetector } from 'pitchy';
import { quantile } from 'simple-statistics';

import type { TimeRange } from 'domain/feedback';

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
  /** Periodicity from 0 to 1. */
  clarity: number;
  /** Relative to the recording's loud speech, so independent of the microphone gain. */
  levelDb: number;
}

function halveSampleRate(samples: Float32Array): Float32Array {
  return new Float32Array(Math.floor(samples.length / 2)).map(
    (_, index) =>
      ((samples[2 * index] ?? 0) + (samples[2 * index + 1] ?? 0)) / 2,
  );
}

function splitWindows(signal: Float32Array): Float32Array[] {
  const windows = [];
  for (let end = WINDOW_LENGTH; end <= signal.length; end += HOP_LENGTH) {
    windows.push(signal.subarray(end - WINDOW_LENGTH, end));
  }
  return windows;
}

function calculateLevelDb(window: Float32Array): number {
  const energy = window.reduce((sum, sample) => sum + sample * sample, 0);
  return 10 * Math.log10(energy / window.length + POWER_FLOOR);
}

/** Returns FRAMES_PER_SEC frames for each second of `samples`. */
export function measureFrames(samples: Float32Array): Frame[] {
  const windows = splitWindows(halveSampleRate(samples));
  if (windows.length === 0) {
    return [];
  }
  const speechLevelDb = quantile(
    windows.map(calculateLevelDb),
    SPEECH_LEVEL_QUANTILE,
  );
  const detector = PitchDetector.forFloat32Array(WINDOW_LENGTH);
  return windows.map(window => {
    const [pitchHz, clarity] = detector.findPitch(window, PITCH_SAMPLE_RATE_HZ);
    const levelDb = calculateLevelDb(window) - speechLevelDb;
    const isVoiced =
      clarity >= MIN_CLARITY &&
      levelDb >= MIN_VOICED_LEVEL_DB &&
      pitchHz >= MIN_PITCH_HZ &&
      pitchHz <= MAX_PITCH_HZ;
    return { pitchHz: isVoiced ? pitchHz : null, clarity, levelDb };
  });
}

export function sliceFrames(
  frames: readonly Frame[],
  { startSec, endSec }: TimeRange,
): Frame[] {
  return frames.slice(
    Math.max(0, Math.floor(startSec * FRAMES_PER_SEC)),
    Math.max(0, Math.floor(endSec * FRAMES_PER_SEC)),
  );
}
