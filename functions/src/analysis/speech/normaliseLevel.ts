import { measureSpeechLevelDb } from './frames';

const SPEECH_LEVEL_DBFS = -20;
const NOISE_LEVEL_DBFS = -57;
/** The pole of the low-pass filter that gives the noise the spectral tilt of a room. */
const NOISE_FILTER_POLE = 0.9;
/** Of uniform noise from -0.5 to 0.5 after that filter. */
const FILTERED_NOISE_RMS = 1 / Math.sqrt(12 * (1 - NOISE_FILTER_POLE ** 2));

/** A Lehmer generator with a fixed seed, so that a recording always gets the same result. */
const RANDOM_MULTIPLIER = 48_271;
const RANDOM_MODULUS = 2 ** 31 - 1;

function convertToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}

/**
 * Scales speech to a fixed level over a fixed noise floor. The acoustic model loses the
 * alignment on the digital silence that codecs and noise gates produce.
 */
export function normaliseLevel(samples: Float32Array): Float32Array {
  const speechGain = convertToAmplitude(
    SPEECH_LEVEL_DBFS - measureSpeechLevelDb(samples),
  );
  const noiseGain = convertToAmplitude(NOISE_LEVEL_DBFS) / FILTERED_NOISE_RMS;
  const output = new Float32Array(samples.length);
  let randomState = 1;
  let noise = 0;
  for (let index = 0; index < samples.length; index++) {
    randomState = (randomState * RANDOM_MULTIPLIER) % RANDOM_MODULUS;
    noise = NOISE_FILTER_POLE * noise + randomState / RANDOM_MODULUS - 0.5;
    output[index] = (samples[index] ?? 0) * speechGain + noise * noiseGain;
  }
  return output;
}
