import { NativeMediaTools } from 'specs/NativeMediaTools';

import { createMediaTools } from './createMediaTools';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('specs/NativeMediaTools', () => ({
  NativeMediaTools: { extractAudio: jest.fn(), readDurationSec: jest.fn() },
}));

const VIDEO = {
  kind: 'video',
  path: 'uid/session/video.mov',
  contentType: 'video/quicktime',
};
const mediaTools = createMediaTools();

beforeEach(() => jest.resetAllMocks());

it('passes absolute paths to the native extraction', async () => {
  await mediaTools.extractAudio(VIDEO);

  expect(NativeMediaTools.extractAudio).toHaveBeenCalledWith(
    '/documents/recordings/uid/session/video.mov',
    '/documents/recordings/uid/session/audio.m4a',
  );
});

it('returns the extracted file with a relative path', async () => {
  expect(await mediaTools.extractAudio(VIDEO)).toEqual({
    kind: 'audio',
    path: 'uid/session/audio.m4a',
    contentType: 'audio/mp4',
  });
});

it('rejects when the extraction fails', async () => {
  NativeMediaTools.extractAudio.mockRejectedValue(
    new Error('The file has no audio track'),
  );

  await expect(mediaTools.extractAudio(VIDEO)).rejects.toThrow(
    'no audio track',
  );
});

it('reads the duration at the absolute path', async () => {
  NativeMediaTools.readDurationSec.mockResolvedValue(42.5);

  expect(await mediaTools.readDurationSec(VIDEO)).toBe(42.5);
  expect(NativeMediaTools.readDurationSec).toHaveBeenCalledWith(
    '/documents/recordings/uid/session/video.mov',
  );
});
