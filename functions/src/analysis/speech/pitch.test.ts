import {
  concatenateSignals,
  createSilence,
  createTone,
} from 'dev/speech/signals';

import { measureFrames } from './frames';
import { calculatePitchSd } from './pitch';

function measurePitchSd(...signals) {
  return calculatePitchSd(measureFrames(concatenateSignals(...signals)));
}

describe('calculatePitchSd', () => {
  it('returns 0 semitones for a constant pitch', () => {
    expect(measurePitchSd(createTone(2))).toBeCloseTo(0, 1);
  });

  it.each([0.5, 0.002])(
    'returns 2 semitones for two pitches 4 semitones apart at amplitude %d',
    amplitude => {
      const pitchSd = measurePitchSd(
        createTone(1, { pitchHz: 100, amplitude }),
        createTone(1, { pitchHz: 126, amplitude }),
      );

      expect(pitchSd).toBeCloseTo(2, 1);
    },
  );

  it('ignores a brief jump of an octave', () => {
    const pitchSd = measurePitchSd(
      createTone(2, { pitchHz: 120 }),
      createSilence(0.2),
      createTone(0.2, { pitchHz: 240 }),
    );

    expect(pitchSd).toBeLessThan(0.2);
  });

  it('ignores quiet hum between the words', () => {
    const pitchSd = measurePitchSd(
      createTone(1.5),
      createTone(1.5, { pitchHz: 120, amplitude: 0.005 }),
    );

    expect(pitchSd).toBeLessThan(0.2);
  });

  it('returns null for less than 1 s of voiced audio', () => {
    expect(measurePitchSd(createTone(0.5), createSilence(2))).toBeNull();
  });

  it('returns null for no samples', () => {
    expect(measurePitchSd()).toBeNull();
  });
});
