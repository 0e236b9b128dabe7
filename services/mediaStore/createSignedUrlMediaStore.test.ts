import { createDeferred } from 'dev/fakes/createDeferred';

import { createSignedUrlMediaStore } from './createSignedUrlMediaStore';

const FILE = {
  kind: 'audio',
  path: 'ada/session-1/audio.m4a',
  contentType: 'audio/mp4',
};
const SIGNED_UPLOAD = {
  url: 'https://bucket.test/audio',
  headers: { 'content-type': 'audio/mp4' },
};

/** Calls `put` with a transport that stays pending until the test settles `response`. */
async function startUpload(options = {}) {
  const response = createDeferred();
  const sendUpload = jest.fn(({ signal }) => {
    signal.addEventListener('abort', () =>
      response.reject(new Error('aborted')),
    );
    return response.promise;
  });
  const api = { call: async () => ({ status: 'created', ...SIGNED_UPLOAD }) };
  const outcome = createSignedUrlMediaStore(api, sendUpload)
    .put('session-1', FILE, options)
    .then(
      () => 'uploaded',
      error => error.kind,
    );
  await jest.advanceTimersByTimeAsync(0);
  return {
    outcome,
    response,
    sendUpload,
    request: sendUpload.mock.lastCall?.[0],
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends the file to the signed URL with the signed headers', async () => {
  const { request } = await startUpload();

  expect(request).toMatchObject({ ...SIGNED_UPLOAD, file: FILE });
});

it.each([
  [200, 'uploaded'],
  [412, 'uploaded'],
  [400, 'refused'],
  [403, 'refused'],
  [408, 'unreachable'],
  [429, 'unreachable'],
  [503, 'unreachable'],
])('treats HTTP %i as %s', async (status, expectedOutcome) => {
  const { outcome, response } = await startUpload();

  response.resolve(status);

  expect(await outcome).toBe(expectedOutcome);
});

it('treats a network failure as unreachable', async () => {
  const { outcome, response } = await startUpload();

  response.reject(new Error('The network connection was lost'));

  expect(await outcome).toBe('unreachable');
});

it('forwards progress and ends it at 1', async () => {
  const onProgress = jest.fn();
  const { outcome, request, response } = await startUpload({ onProgress });

  request.onProgress(0.4);
  response.resolve(200);
  await outcome;

  expect(onProgress.mock.calls).toEqual([[0.4], [1]]);
});

it('aborts an upload after 60 s without progress', async () => {
  const { outcome } = await startUpload();

  jest.advanceTimersByTime(60_000);

  expect(await outcome).toBe('unreachable');
});

it('continues an upload that reports progress for longer than 60 s', async () => {
  const { request } = await startUpload();

  jest.advanceTimersByTime(59_000);
  request.onProgress(0.1);
  jest.advanceTimersByTime(59_000);

  expect(request.signal.aborted).toBe(false);
});

it('aborts the transport when the signal aborts', async () => {
  const controller = new AbortController();
  const { request } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(request.signal.aborted).toBe(true);
});

it('sends nothing when the signal is already aborted', async () => {
  const { outcome, sendUpload } = await startUpload({
    signal: AbortSignal.abort(),
  });

  expect(await outcome).toBe('unreachable');
  expect(sendUpload).not.toHaveBeenCalled();
});
