import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createFakeMediaStore } from 'dev/fakeMediaStore';
import { createScoredSession } from 'dev/seed/sessions';
import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';
import { createNodeUploadTransport } from 'dev/testing/createNodeUploadTransport';
import { startTestServer } from 'dev/testing/server/startTestServer';

import { createSignedUrlMediaStore } from './createSignedUrlMediaStore';

const SESSION = createScoredSession({ id: 'session-1', mediaKind: 'video' });
const OTHER_SESSION = createScoredSession({ id: 'session-10' });
const AUDIO_FILE = {
  kind: 'audio',
  path: 'audio.m4a',
  contentType: 'audio/mp4',
};
const VIDEO_FILE = {
  kind: 'video',
  path: 'video.mov',
  contentType: 'video/quicktime',
};

async function createProductionMediaStore(recordingsDirectory) {
  const server = await startTestServer();
  const api = await server.addAccount({ sessions: [SESSION, OTHER_SESSION] });
  const transport = createNodeUploadTransport(recordingsDirectory);
  return { ...createSignedUrlMediaStore(api, transport), close: server.close };
}

/** Resolves to null when nothing exists at `url`. */
async function readUrl(url) {
  if (url.startsWith('file:')) {
    return readFile(fileURLToPath(url), 'utf8').catch(() => null);
  }
  const response = await fetch(url);
  return response.status === 404 ? null : response.text();
}

describe.each([
  ['the fake MediaStore', createFakeMediaStore],
  ['the signed-URL MediaStore', createProductionMediaStore],
])('%s', (_name, createMediaStore) => {
  let directory;
  let mediaStore;

  const writeRecording = (file, content) =>
    writeFile(path.join(directory, file.path), content);

  async function readReplay(sessionId) {
    const { kind, url } = await mediaStore.getUrl(sessionId);
    return { kind, content: await readUrl(url) };
  }

  beforeEach(async () => {
    directory = createTempDirectory('recordings');
    await writeRecording(AUDIO_FILE, 'audio bytes');
    await writeRecording(VIDEO_FILE, 'video bytes');
    mediaStore = await createMediaStore(directory);
  });

  afterEach(() =>
    Promise.all([mediaStore.close(), removeDirectory(directory)]),
  );

  it('returns not_found before an upload', async () => {
    expect(await mediaStore.getUrl(SESSION.id)).toEqual({
      status: 'not_found',
    });
  });

  it('serves an uploaded file', async () => {
    await mediaStore.put(SESSION.id, AUDIO_FILE);

    expect(await readReplay(SESSION.id)).toEqual({
      kind: 'audio',
      content: 'audio bytes',
    });
  });

  it('prefers the video to the audio', async () => {
    await mediaStore.put(SESSION.id, AUDIO_FILE);
    await mediaStore.put(SESSION.id, VIDEO_FILE);

    expect(await readReplay(SESSION.id)).toEqual({
      kind: 'video',
      content: 'video bytes',
    });
  });

  it('accepts a repeated upload and keeps the first content', async () => {
    await mediaStore.put(SESSION.id, AUDIO_FILE);
    await writeRecording(AUDIO_FILE, 'other bytes');

    await mediaStore.put(SESSION.id, AUDIO_FILE);

    expect((await readReplay(SESSION.id)).content).toBe('audio bytes');
  });

  it('ends the progress at 1', async () => {
    const onProgress = jest.fn();

    await mediaStore.put(SESSION.id, AUDIO_FILE, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  it.each([
    ['an aborted upload', AUDIO_FILE, { signal: AbortSignal.abort() }],
    ['a missing file', { ...AUDIO_FILE, path: 'missing.m4a' }, {}],
  ])('rejects %s and stores nothing', async (_case, file, options) => {
    await expect(
      mediaStore.put(SESSION.id, file, options),
    ).rejects.toMatchObject({ name: 'ApiError' });
    expect(await mediaStore.getUrl(SESSION.id)).toEqual({
      status: 'not_found',
    });
  });

  it('returns not_found after remove', async () => {
    await mediaStore.put(SESSION.id, AUDIO_FILE);

    await mediaStore.remove(SESSION.id);

    expect(await mediaStore.getUrl(SESSION.id)).toEqual({
      status: 'not_found',
    });
  });

  it('serves nothing at an earlier URL after remove, even if the upload is repeated', async () => {
    await mediaStore.put(SESSION.id, AUDIO_FILE);
    const { url } = await mediaStore.getUrl(SESSION.id);

    await mediaStore.remove(SESSION.id);
    await mediaStore.put(SESSION.id, AUDIO_FILE);

    expect(await readUrl(url)).toBeNull();
  });

  it('keeps the files of another session after remove', async () => {
    await mediaStore.put(OTHER_SESSION.id, AUDIO_FILE);

    await mediaStore.remove(SESSION.id);

    expect((await readReplay(OTHER_SESSION.id)).content).toBe('audio bytes');
  });

  it('accepts a repeated remove', async () => {
    await mediaStore.remove(SESSION.id);

    await expect(mediaStore.remove(SESSION.id)).resolves.toBeUndefined();
  });
});
