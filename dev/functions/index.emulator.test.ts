import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { inMemoryPersistence } from 'firebase/auth';

import { createEmulatorServices } from 'dev/connectEmulators';
import { fetchSampleRecording } from 'dev/samples/sampleClient';
import { createQueuedSession } from 'dev/seed/sessions';
import {
  CONTROL_URL,
  getLatestSignInCode,
  setServerTime,
} from 'dev/servers/control/controlClient';
import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';
import { createNodeUploadTransport } from 'dev/testing/createNodeUploadTransport';
import { toCalendarDate } from 'domain/timeZone';

const AUDIO_FILE = {
  kind: 'audio',
  path: 'audio.webm',
  contentType: 'audio/webm',
};

// An analysis decodes and aligns two minutes of audio, which is slow on a busy machine.
jest.setTimeout(180_000);

let email;
let directory;
let services;

beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  directory = createTempDirectory('recordings');
  services = createEmulatorServices({
    appName: randomUUID(),
    persistence: inMemoryPersistence,
    uploadTransport: createNodeUploadTransport(directory),
  });
});

afterEach(() =>
  Promise.all([
    services.close(),
    removeDirectory(directory),
    setServerTime(null),
  ]),
);

async function signInWithMailedCode() {
  await services.api.call('requestCode', { email });
  const { code } = await getLatestSignInCode(email);
  const { customToken } = await services.api.call('verifyCode', {
    email,
    code,
  });
  await services.auth.signInWithToken(customToken);
}

function syncProfile(profile = {}) {
  return services.api.call('syncAccount', {
    cursor: null,
    profile,
    goal: {},
    draws: [],
  });
}

/** The `steady` sample has 240 words in 120 s, with "um" three times and "you know" twice. */
async function submitSteadySample(durationSec) {
  const { blob } = await fetchSampleRecording(CONTROL_URL, {
    durationSec,
    kind: 'audio',
    source: { sampleId: 'steady' },
  });
  await writeFile(path.join(directory, AUDIO_FILE.path), blob.stream());
  const createdAt = Date.now();
  const session = createQueuedSession({
    date: toCalendarDate(createdAt, 'UTC'),
    createdAt,
    durationSec,
  });
  await syncProfile({ aiConsentAt: createdAt });
  await services.mediaStore.put(session.id, AUDIO_FILE);
  const response = await services.api.call('analyseSession', {
    session,
    sourceKind: 'audio',
  });
  return { response, sessionId: session.id, byteCount: blob.size };
}

it('signs in with the mailed code', async () => {
  await signInWithMailedCode();

  expect((await syncProfile()).user.email).toBe(email);
});

it('scores a session that is uploaded after signing in', async () => {
  await signInWithMailedCode();

  const { response } = await submitSteadySample(120);

  expect(response).toMatchObject({
    status: 'scored',
    feedback: {
      wordCount: 240,
      wpm: 120,
      fillerTotal: 5,
      scores: { pace: 80 },
    },
  });
});

it('aligns words in the bundled speech worker', async () => {
  await signInWithMailedCode();

  const { feedback } = (await submitSteadySample(20)).response;

  expect(feedback.wordTimings).toHaveLength(feedback.wordCount);
});

it('serves the recording of a scored session', async () => {
  await signInWithMailedCode();
  const { sessionId, byteCount } = await submitSteadySample(20);

  const replay = await fetch((await services.mediaStore.getUrl(sessionId)).url);

  expect((await replay.blob()).size).toBe(byteCount);
});

it('rejects a signed-out call as unauthenticated', async () => {
  await expect(syncProfile()).rejects.toMatchObject({
    kind: 'unauthenticated',
  });
});

it('rejects an invalid request as refused', async () => {
  await signInWithMailedCode();

  await expect(syncProfile({ proStatus: 'active' })).rejects.toMatchObject({
    kind: 'refused',
  });
});

it('rejects the token of a deleted account as account_deleted', async () => {
  await signInWithMailedCode();
  await services.api.call('deleteAccount', {});

  await expect(syncProfile()).rejects.toMatchObject({
    kind: 'account_deleted',
  });
});

it('reads the clock that the control server sets', async () => {
  await services.api.call('requestCode', { email });

  await setServerTime(Date.now() + 31_000);

  expect(await services.api.call('requestCode', { email })).toEqual({
    status: 'sent',
  });
});

it('sends more codes from one machine than the limit of 30 per IP address', async () => {
  const statuses = new Set();

  for (let index = 0; index < 31; index++) {
    const { status } = await services.api.call('requestCode', {
      email: `${index}.${email}`,
    });
    statuses.add(status);
  }

  expect([...statuses]).toEqual(['sent']);
});
