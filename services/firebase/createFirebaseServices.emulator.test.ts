/**
 * Runs the React Native build of Firebase Auth against the Auth emulator.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */
import { randomUUID } from 'node:crypto';

import express from 'express';
import { getReactNativePersistence } from 'firebase/auth';
import { decodeJwt } from 'jose';

import { createEmulatorServices } from 'dev/connectEmulators';
import { listenOnLoopback } from 'dev/servers/listen';
import { MS_PER_HOUR } from 'domain/calendar';

const FEEDBACK_REQUEST = { sessionId: 'session-1' };

let uid;
let storage;
let services;
let functionsServer;
let receivedCalls;
let queuedStatuses;

function createServices() {
  return createEmulatorServices({
    functionsPort: functionsServer.port,
    persistence: getReactNativePersistence({
      getItem: async key => storage.get(key) ?? null,
      setItem: async (key, value) => storage.set(key, value),
      removeItem: async key => storage.delete(key),
    }),
  });
}

async function relaunchApp() {
  await services.close();
  services = createServices();
}

/** The Auth emulator accepts JSON in place of a signed custom token. */
const signInAs = userId =>
  services.auth.signInWithToken(JSON.stringify({ uid: userId }));
const getCurrentUid = () =>
  new Promise(resolve => services.auth.subscribe(resolve));
const callFunction = () => services.api.call('getFeedback', FEEDBACK_REQUEST);

function expireIdToken() {
  jest.setSystemTime(Date.now() + 2 * MS_PER_HOUR);
}

function failNextRequest() {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValueOnce(new TypeError('Network request failed'));
}

function recordCall(request, response) {
  const token = request.get('authorization')?.replace('Bearer ', '');
  receivedCalls.push({
    uid: token ? decodeJwt(token).sub : null,
    data: request.body.data,
  });
  response
    .status(queuedStatuses.shift() ?? 200)
    .json({ result: { status: 'not_found' } });
}

beforeEach(async () => {
  // The SDK leaves a 30 s timer running after a failed request.
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  uid = randomUUID();
  storage = new Map();
  receivedCalls = [];
  queuedStatuses = [];
  functionsServer = await listenOnLoopback(
    express().use(express.json(), recordCall),
  );
  services = createServices();
  await signInAs(uid);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await services.close();
  await functionsServer.close();
});

describe('auth', () => {
  it('restores the signed-in user after a relaunch', async () => {
    await relaunchApp();

    expect(await getCurrentUid()).toBe(uid);
  });

  it('restores the signed-in user after an offline relaunch with an expired token', async () => {
    await relaunchApp();
    expireIdToken();
    failNextRequest();

    expect(await getCurrentUid()).toBe(uid);
  });

  it('stays signed out after a sign-out and a relaunch', async () => {
    await services.auth.signOut();
    await relaunchApp();

    expect(await getCurrentUid()).toBeNull();
  });

  it('does not restore the credential before its first use', async () => {
    const readItem = jest.spyOn(storage, 'get');

    await relaunchApp();
    await new Promise(resolve => setImmediate(resolve));

    expect(readItem).not.toHaveBeenCalled();
  });
});

describe('api', () => {
  it('resolves to the result of the function', async () => {
    expect(await callFunction()).toEqual({ status: 'not_found' });
  });

  it('waits for the persisted credential', async () => {
    await relaunchApp();

    await callFunction();

    expect(receivedCalls).toEqual([{ uid, data: FEEDBACK_REQUEST }]);
  });

  it('sends no token after a sign-out', async () => {
    await services.auth.signOut();

    await callFunction();

    expect(receivedCalls).toEqual([{ uid: null, data: FEEDBACK_REQUEST }]);
  });

  it('omits undefined fields', async () => {
    await services.api.call('syncAccount', {
      profile: { reminderTime: undefined, aiConsentAt: null },
    });

    expect(receivedCalls[0].data).toEqual({ profile: { aiConsentAt: null } });
  });

  it('does not send a call under an account that signed in after it started', async () => {
    await relaunchApp();

    const [call] = await Promise.allSettled([
      callFunction(),
      signInAs(randomUUID()),
    ]);

    expect(call.reason.kind).toBe('unauthenticated');
    expect(receivedCalls).toEqual([]);
  });

  it('rejects as unreachable when the token refresh fails offline', async () => {
    expireIdToken();
    failNextRequest();

    await expect(callFunction()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('stays signed in when the token refresh fails offline', async () => {
    expireIdToken();
    failNextRequest();

    await Promise.allSettled([callFunction()]);

    expect(await getCurrentUid()).toBe(uid);
  });

  it('retries with a refreshed token after HTTP 401', async () => {
    queuedStatuses = [401];

    expect(await callFunction()).toEqual({ status: 'not_found' });
  });

  it('rejects as unauthenticated after a second HTTP 401', async () => {
    queuedStatuses = [401, 401];

    await expect(callFunction()).rejects.toMatchObject({
      kind: 'unauthenticated',
    });
  });

  it('does not retry after HTTP 500', async () => {
    queuedStatuses = [500];

    await expect(callFunction()).rejects.toMatchObject({ kind: 'unreachable' });
    expect(receivedCalls).toHaveLength(1);
  });

  it('rejects as unreachable on a network failure', async () => {
    failNextRequest();

    await expect(callFunction()).rejects.toMatchObject({ kind: 'unreachable' });
  });
});
