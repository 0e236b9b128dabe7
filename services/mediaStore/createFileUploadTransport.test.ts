import ReactNativeBlobUtil from 'react-native-blob-util';

import { createFileUploadTransport } from './createFileUploadTransport';

jest.mock('react-native-fs', () => ({ DocumentDirectoryPath: '/documents' }));
jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  fs: { stat: jest.fn() },
  wrap: path => `wrapped:${path}`,
}));

let task;

beforeEach(() => {
  task = Object.assign(Promise.resolve({ info: () => ({ status: 412 }) }), {
    uploadProgress: jest.fn(),
    cancel: jest.fn(),
  });
  ReactNativeBlobUtil.fetch.mockReset().mockReturnValue(task);
  ReactNativeBlobUtil.fs.stat.mockResolvedValue({ size: 1000 });
});

function sendUpload(overrides = {}) {
  return createFileUploadTransport()({
    url: 'https://bucket.test/audio',
    headers: { 'content-type': 'audio/mp4' },
    file: { kind: 'audio', path: 'ada/audio.m4a', contentType: 'audio/mp4' },
    onProgress: () => {},
    signal: new AbortController().signal,
    ...overrides,
  });
}

it('sends the file under the recordings directory in a PUT request', async () => {
  await sendUpload();

  expect(ReactNativeBlobUtil.fetch).toHaveBeenCalledWith(
    'PUT',
    'https://bucket.test/audio',
    { 'content-type': 'audio/mp4' },
    'wrapped:/documents/recordings/ada/audio.m4a',
  );
});

it('resolves to the HTTP status', async () => {
  expect(await sendUpload()).toBe(412);
});

it('reports progress as a fraction of the file size', async () => {
  const onProgress = jest.fn();
  task.uploadProgress.mockImplementation(listener => listener(250, 1000));

  await sendUpload({ onProgress });

  expect(onProgress).toHaveBeenCalledWith(0.25);
});

it('cancels the native task when the signal aborts', async () => {
  const controller = new AbortController();
  await sendUpload({ signal: controller.signal });

  controller.abort();

  expect(task.cancel).toHaveBeenCalled();
});

it('sends nothing when the signal is already aborted', async () => {
  await expect(sendUpload({ signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(ReactNativeBlobUtil.fetch).not.toHaveBeenCalled();
});

it('sends nothing when the file does not exist', async () => {
  ReactNativeBlobUtil.fs.stat.mockRejectedValue(
    new Error('failed to stat path'),
  );

  await expect(sendUpload()).rejects.toThrow('failed to stat path');
  expect(ReactNativeBlobUtil.fetch).not.toHaveBeenCalled();
});
