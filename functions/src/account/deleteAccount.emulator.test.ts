import { logger } from 'firebase-functions/logger';

import { createSpunDraw } from 'dev/seed/sessions';
import { putObject } from 'dev/testing/server/createTestClient';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { requestSignInCode } from 'dev/testing/server/requestSignInCode';
import { startHeldAnalysis } from 'dev/testing/server/startHeldAnalysis';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_HOUR } from 'domain/calendar';

import { cleanUpDeletedData } from './cleanUpDeletedData';

const EMAIL = 'sam@example.com';
const NO_DATA = { documentPaths: [], objectNames: [], authUids: [] };
const ONLY_CLEANUP_TASK = {
  ...NO_DATA,
  documentPaths: ['accountCleanups/user-1'],
};

let server;
let client;

const accountCalls = {
  syncAccount: () =>
    client.syncAccount({
      profile: { reminderTime: '08:30' },
      goal: { scenarios: ['dating'], focusSkill: 'pace' },
      draws: [createSpunDraw({ date: '2027-01-13' })],
    }),
  createUploadUrl: () => client.createUploadUrl('c'),
  createDownloadUrl: () => client.call('createDownloadUrl', { sessionId: 'a' }),
  analyseSession: () => client.analyseSession({ id: 'b', date: '2027-01-13' }),
  getFeedback: () => client.call('getFeedback', { sessionId: 'a' }),
  deleteSession: () => client.call('deleteSession', { sessionId: 'd' }),
};

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount({
    user: { email: EMAIL },
    draws: [createSpunDraw()],
  });
  await server.services.auth.createUser({ uid: 'user-1' });
  await requestSignInCode(server, EMAIL);
  await client.submitSession({ id: 'a' });
  await client.uploadFile('b');
});
afterEach(() => server.close());

function deleteAccount() {
  return client.call('deleteAccount', {});
}

async function listStoredData() {
  const { auth, firestore } = server.services;
  return {
    documentPaths: Object.keys(await readAllDocuments(firestore)),
    objectNames: await server.bucketServer.listObjectNames(),
    authUids: (await auth.listUsers()).users.map(({ uid }) => uid),
  };
}

it('removes the Auth user, documents, sign-in records and media at once', async () => {
  await deleteAccount();

  expect(await listStoredData()).toEqual(ONLY_CLEANUP_TASK);
});

it('keeps an account whose uid starts with the deleted uid', async () => {
  const otherClient = await server.addAccount({
    user: { id: 'user-10', email: 'kim@example.com' },
  });
  await otherClient.submitSession({ id: 'a' });

  await deleteAccount();

  const response = await otherClient.call('createDownloadUrl', {
    sessionId: 'a',
  });
  expect(response.status).toBe('found');
});

it('succeeds when repeated', async () => {
  await deleteAccount();

  expect(await deleteAccount()).toEqual({ status: 'deleted' });
});

it.each(Object.keys(accountCalls))(
  'refuses %s afterwards as account_deleted',
  async name => {
    await deleteAccount();

    await expect(accountCalls[name]()).rejects.toMatchObject({
      kind: 'account_deleted',
    });
  },
);

it('leaves nothing from calls that run concurrently with it', async () => {
  const calls = Object.values(accountCalls).map(startCall => startCall());

  await Promise.all([deleteAccount(), Promise.allSettled(calls)]);

  expect(await listStoredData()).toEqual(ONLY_CLEANUP_TASK);
});

it('leaves nothing from an analysis that finishes after it', async () => {
  const finishAnalysis = await startHeldAnalysis(server, client, {
    date: '2027-01-13',
  });
  await deleteAccount();

  await Promise.allSettled([finishAnalysis()]);

  expect(await listStoredData()).toEqual(ONLY_CLEANUP_TASK);
});

it('gives the address a new uid at its next sign-in', async () => {
  await deleteAccount();
  const code = await requestSignInCode(server, EMAIL);

  const { user } = await client.call('verifyCode', { email: EMAIL, code });

  expect(user.id).not.toBe('user-1');
});

describe('the scheduled cleanup', () => {
  it('finishes an interrupted deletion in its next run', async () => {
    jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
    jest
      .spyOn(server.services.bucket, 'deleteObjects')
      .mockRejectedValueOnce(new Error('HTTP 503'));
    await deleteAccount();

    await cleanUpDeletedData(server.services);

    expect(await listStoredData()).toEqual(ONLY_CLEANUP_TASK);
  });

  it('removes a late upload, a recreated Auth user and its own task within 3 hours', async () => {
    const upload = await client.createUploadUrl('c');
    await deleteAccount();
    await cleanUpDeletedData(server.services);
    await putObject(upload, 'late upload');
    await server.services.auth.createUser({ uid: 'user-1' });
    server.clock.advanceBy(3 * MS_PER_HOUR);

    await cleanUpDeletedData(server.services);

    expect(await listStoredData()).toEqual(NO_DATA);
  });
});
