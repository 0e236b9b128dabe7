import { SAMPLE_RATE_HZ } from 'functions/src/analysis/speech/SpeechAnalyser';

export function createSilence(durationSec: number): Float32Array {
  return new Float32Array(Math.round(durationSec * SAMPLE_RATE_HZ));
}

export function createTone(
  durationSec: number,
  { pitchHz = 200, amplitude = 0.5 } = {},
): Float32Array {
  return createSilence(durationSec).map(
    (_, index) =>
      amplitude * Math.sin((2 * Math.PI * pitchHz * index) / SAMPLE_RATE_HZ),
  );
}

export function concatenateSignals(...signals: Float32Array[]): Float32Array {
  const samples = new Float32Array(
    signals.reduce((length, signal) => length + signal.length, 0),
  );
  let offset = 0;
  for (const signal of signals) {
    samples.set(signal, offset);
    offset += signal.length;
  }
  return samples;
}
