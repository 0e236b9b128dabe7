import { stat, truncate } from 'node:fs/promises';

import {
  getGeneratorInput,
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';

import { decodeAudio } from './decodeAudio';

const VIDEO_INPUT = getGeneratorInput('color=size=32x32:rate=2', 4);
const SPEECH_INPUT = getSpeechInput(4);

const { encodeFile, saveFile } = setUpMediaFiles();

describe('decodeAudio', () => {
  it.each(['m4a', 'webm', 'wav', 'mp3', 'flac', 'ogg'])(
    'decodes %s audio',
    async extension => {
      const filePath = await encodeFile(`audio.${extension}`, SPEECH_INPUT);

      expect((await decodeAudio(filePath)).durationSec).toBeCloseTo(4, 1);
    },
  );

  it.each(['mp4', 'mov', 'webm'])(
    'decodes the audio track of %s video',
    async extension => {
      const fileName = `video.${extension}`;
      const filePath = await encodeFile(fileName, VIDEO_INPUT, SPEECH_INPUT);

      expect((await decodeAudio(filePath)).durationSec).toBeCloseTo(4, 1);
    },
  );

  it('converts 44.1 kHz stereo to 16 kHz mono', async () => {
    const input = getGeneratorInput('anullsrc=r=44100:cl=stereo', 2);

    const audio = await decodeAudio(await encodeFile('stereo.wav', input));

    expect(audio.samples).toHaveLength(32_000);
  });

  it('returns a FLAC file for a video', async () => {
    const filePath = await encodeFile('answer.mov', VIDEO_INPUT, SPEECH_INPUT);

    const { flac } = await decodeAudio(filePath);

    expect(flac.toString('latin1', 0, 4)).toBe('fLaC');
  });

  it('omits the metadata of the recording from the FLAC file', async () => {
    const metadata = ['-metadata', 'title=12 Acacia Road'];
    const filePath = await encodeFile('tagged.m4a', SPEECH_INPUT, metadata);

    const { flac } = await decodeAudio(filePath);

    expect(flac.includes('Acacia')).toBe(false);
  });

  it('stops decoding at 185 s', async () => {
    const input = getGeneratorInput('anullsrc=r=8000:cl=mono', 600);

    const audio = await decodeAudio(await encodeFile('long.flac', input));

    expect(audio.durationSec).toBe(185);
  });

  it.each([
    ['index-last.m4a', []],
    ['index-first.m4a', ['-movflags', 'faststart']],
    ['browser.webm', []],
    ['uncompressed.wav', []],
  ])('returns null for a truncated %s', async (fileName, options) => {
    const filePath = await encodeFile(fileName, SPEECH_INPUT, options);
    await truncate(filePath, Math.round((await stat(filePath)).size * 0.6));

    expect(await decodeAudio(filePath)).toBeNull();
  });

  it('returns null for a video without audio', async () => {
    const filePath = await encodeFile('mute.mp4', VIDEO_INPUT);

    expect(await decodeAudio(filePath)).toBeNull();
  });

  it.each([
    ['an empty file', ''],
    ['a text file', 'These are my notes.'],
  ])('returns null for %s', async (_, content) => {
    expect(await decodeAudio(await saveFile('other.m4a', content))).toBeNull();
  });

  it('returns null for a playlist that references a valid file', async () => {
    await encodeFile('track.wav', SPEECH_INPUT);
    const playlist = 'ffconcat version 1.0\nfile track.wav\n';

    expect(await decodeAudio(await saveFile('list.m4a', playlist))).toBeNull();
  });

  it('returns null for a file over 100 MB', async () => {
    const filePath = await encodeFile('padded.wav', SPEECH_INPUT);
    await truncate(filePath, 100 * 1024 * 1024 + 1);

    expect(await decodeAudio(filePath)).toBeNull();
  });

  it('rejects for a missing file, which is a server fault', async () => {
    await expect(decodeAudio('missing.m4a')).rejects.toThrow('ENOENT');
  });
});
