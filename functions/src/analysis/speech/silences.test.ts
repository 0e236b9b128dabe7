import {
  concatenateSignals,
  createSilence,
  createTone,
} from 'dev/speech/signals';

import { shortenSilences } from './silences';

function shortenGap(silenceSec) {
  const samples = concatenateSignals(
    createTone(1),
    createSilence(silenceSec),
    createTone(1),
  );
  return shortenSilences(samples);
}

describe('shortenSilences', () => {
  it('shortens a silence of 10 s to 0.6 s', () => {
    expect(shortenGap(10).samples.length / 16_000).toBeCloseTo(2.6, 1);
  });

  it('shortens a silence that is 99% of the recording', () => {
    expect(shortenGap(178).samples.length / 16_000).toBeCloseTo(2.6, 1);
  });

  it('shortens 10 s of hum that is 26 dB below the speech', () => {
    const hum = createTone(10, { pitchHz: 50, amplitude: 0.025 });

    const { samples } = shortenSilences(
      concatenateSignals(createTone(1), hum, createTone(1)),
    );

    expect(samples.length / 16_000).toBeCloseTo(2.6, 1);
  });

  it('keeps 10 s of sound at a constant level', () => {
    const { samples } = shortenSilences(createTone(10));

    expect(samples.length / 16_000).toBeCloseTo(10, 1);
  });

  it('keeps a silence of 0.5 s', () => {
    expect(shortenGap(0.5).samples.length / 16_000).toBeCloseTo(2.5, 1);
  });

  it('converts a range after the silence to the time of the recording', () => {
    expect(
      shortenGap(10).convertToOriginalRange({ startSec: 1.6, endSec: 2.6 }),
    ).toEqual({
      startSec: expect.closeTo(11, 1),
      endSec: expect.closeTo(12, 1),
    });
  });
});
