import { roundToHundredths } from 'domain/rounding';

const WAVEFORM_PEAK_COUNT = 200;

/** Returns the peak amplitude of each of WAVEFORM_PEAK_COUNT equal intervals, scaled so that the highest is 1. */
export function calculateWaveformPeaks(samples: Float32Array): number[] {
  const intervalLength = samples.length / WAVEFORM_PEAK_COUNT;
  const peaks = Array.from({ length: WAVEFORM_PEAK_COUNT }, (_, index) =>
    samples
      .subarray(
        Math.round(index * intervalLength),
        Math.round((index + 1) * intervalLength),
      )
      .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0),
  );
  const maxPeak = Math.max(...peaks);
  return maxPeak === 0
    ? peaks
    : peaks.map(peak => roundToHundredths(peak / maxPeak));
}
