import { SAMPLE_RATE_HZ } from '../speech/SpeechAnalyser';

const FRAMES_PER_SEC = 20;
const FRAME_LENGTH = SAMPLE_RATE_HZ / FRAMES_PER_SEC;

/** Rumble and hiss outside this band would mask the modulation of speech. */
const SPEECH_BAND_HZ = { min: 300, max: 2000 };
/** Near the quantisation noise of 16-bit audio, so that quiet speech passes. */
const SILENCE_DBFS = -80;
const MIN_MODULATION_DB = 5;
/** Ten words, the shortest answer that is scored, span at least this many seconds. */
const MIN_MODULATED_SEC = 3;

function getSmoothingFactor(cutoffHz: number): number {
  return 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE_HZ);
}

/** Returns the level in dBFS of each frame, after a first-order band-pass filter. */
function measureFrameLevels(samples: Float32Array): number[] {
  const lowFactor = getSmoothingFactor(SPEECH_BAND_HZ.min);
  const highFactor = getSmoothingFactor(SPEECH_BAND_HZ.max);
  const levels: number[] = [];
  let belowBand = 0;
  let inBand = 0;
  let energy = 0;
  for (let index = 0; index < samples.length; index++) {
    const sample = samples[index] ?? 0;
    belowBand += lowFactor * (sample - belowBand);
    inBand += highFactor * (sample - belowBand - inBand);
    energy += inBand * inBand;
    if ((index + 1) % FRAME_LENGTH === 0) {
      levels.push(10 * Math.log10(energy / FRAME_LENGTH));
      energy = 0;
    }
  }
  return levels;
}

/** Omits the two loudest frames and the quietest, so that a click or dropout does not count. */
function isModulated(frameLevels: number[]): boolean {
  const levels = frameLevels
    .map(level => Math.max(level, SILENCE_DBFS))
    .sort((first, second) => first - second)
    .slice(1, -2);
  return Math.max(...levels) - Math.min(...levels) >= MIN_MODULATION_DB;
}

/**
 * Syllables modulate the level of speech within each second, at any volume. Silence
 * and steady noise have no such modulation. Music and other varying noise do.
 */
export function containsSpeech(samples: Float32Array): boolean {
  const levels = measureFrameLevels(samples);
  let modulatedSec = 0;
  for (let index = 0; index < levels.length; index += FRAMES_PER_SEC) {
    if (isModulated(levels.slice(index, index + FRAMES_PER_SEC))) {
      modulatedSec++;
    }
  }
  return modulatedSec >= MIN_MODULATED_SEC;
}
