import {
  concatenateSignals,
  createSilence,
  createTone,
} from 'dev/speech/signals';

import { calculateWaveformPeaks } from './waveform';

describe('calculateWaveformPeaks', () => {
  it('scales 200 peaks so that the highest is 1', () => {
    const samples = concatenateSignals(
      createTone(1, { amplitude: 0.2 }),
      createTone(1, { amplitude: 0.05 }),
    );

    expect(calculateWaveformPeaks(samples)).toEqual([
      ...Array(100).fill(1),
      ...Array(100).fill(0.25),
    ]);
  });

  it('returns zeros for silence', () => {
    expect(calculateWaveformPeaks(createSilence(1))).toEqual(
      Array(200).fill(0),
    );
  });
});
