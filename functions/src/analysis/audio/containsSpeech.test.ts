import {
  getGeneratorInput,
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';

import { containsSpeech } from './containsSpeech';
import { decodeAudio } from './decodeAudio';

const { encodeFile } = setUpMediaFiles();

async function createSamples(...argumentGroups) {
  const filePath = await encodeFile('audio.wav', ...argumentGroups);
  return (await decodeAudio(filePath)).samples;
}

describe('containsSpeech', () => {
  it.each([
    ['silence', 'anullsrc'],
    ['mains hum', 'sine=frequency=50'],
    ['hiss', 'anoisesrc=seed=1:color=white:amplitude=0.3'],
    ['room tone', 'anoisesrc=seed=1:color=pink:amplitude=0.005'],
    ['rumble', 'anoisesrc=seed=1:color=brown'],
    ['noise after silence', 'anoisesrc=seed=1:color=pink,adelay=10500'],
    ['a ticking clock', "aevalsrc='lt(mod(t,1),0.01)*sin(6000*t)':s=16000"],
  ])('returns false for %s', async (_, generator) => {
    const samples = await createSamples(getGeneratorInput(generator, 30));

    expect(containsSpeech(samples)).toBe(false);
  });

  it('returns true for speech that is 40 dB quieter than normal', async () => {
    const samples = await createSamples(getSpeechInput(20), [
      '-af',
      'volume=-40dB',
    ]);

    expect(containsSpeech(samples)).toBe(true);
  });

  it('returns true for speech in loud noise', async () => {
    const samples = await createSamples(
      getSpeechInput(20),
      getGeneratorInput('anoisesrc=seed=1:color=pink:amplitude=0.3', 20),
      ['-filter_complex', 'amix'],
    );

    expect(containsSpeech(samples)).toBe(true);
  });

  it('returns true for ten words followed by a long silence', async () => {
    const samples = await createSamples(getSpeechInput(4), [
      '-af',
      'apad=whole_dur=60',
    ]);

    expect(containsSpeech(samples)).toBe(true);
  });
});
