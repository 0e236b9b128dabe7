import {
  concatenateSignals,
  createSilence,
  createTone,
} from 'dev/speech/signals';

import { measureFrames } from './frames';
import { shortenSilences } from './silences';

function shortenGap(silenceSec) {
  const samples = concatenateSignals(
    createTone(1),
    createSilence(silenceSec),
    createTone(1),
  );
  return shortenSilences(samples, measureFrames(samples));
}

describe('shortenSilences', () => {
  it('shortens a silence of 10 s to 0.8 s', () => {
    expect(shortenGap(10).samples.length / 16_000).toBeCloseTo(2.8, 1);
  });

  it('keeps a silence of 0.5 s', () => {
    expect(shortenGap(0.5).samples.length / 16_000).toBeCloseTo(2.5, 1);
  });

  it('converts a range after the silence to the time of the recording', () => {
    expect(
      shortenGap(10).convertToOriginalRange({ startSec: 1.8, endSec: 2.8 }),
    ).toEqual({
      startSec: expect.closeTo(11, 1),
      endSec: expect.closeTo(12, 1),
    });
  });
});
