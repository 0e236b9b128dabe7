import { logger } from 'firebase-functions/logger';

import { countDocumentReads } from 'dev/testing/server/countDocumentReads';
import { putObject } from 'dev/testing/server/createTestClient';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_HOUR } from 'domain/calendar';

import { cleanUpDeletedData } from './cleanUpDeletedData';

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

function runCleanupAfterHours(hourCount) {
  server.clock.advanceBy(hourCount * MS_PER_HOUR);
  return cleanUpDeletedData(server.services);
}

async function countObjects() {
  return (await server.bucketServer.listObjectNames()).length;
}

function failNextObjectDeletion() {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  jest
    .spyOn(server.services.bucket, 'deleteObjects')
    .mockRejectedValueOnce(new Error('HTTP 503'));
}

it("removes a video that finished uploading after its session's deletion", async () => {
  await client.submitSession({ id: 'a', mediaKind: 'video' });
  const upload = await client.createUploadUrl('a', 'video');
  await client.call('deleteSession', { sessionId: 'a' });
  await runCleanupAfterHours(1);
  await putObject(upload, 'late upload');

  await runCleanupAfterHours(2);

  expect(await countObjects()).toBe(0);
});

it('removes media that deleteSession failed to remove', async () => {
  await client.submitSession({ id: 'a' });
  failNextObjectDeletion();
  await Promise.allSettled([client.call('deleteSession', { sessionId: 'a' })]);

  await runCleanupAfterHours(3);

  expect(await countObjects()).toBe(0);
});

it('removes an upload whose analysis was not requested within 12 hours', async () => {
  await client.uploadFile('a');

  await runCleanupAfterHours(12);

  expect(await countObjects()).toBe(0);
});

it('counts the 12 hours from the latest upload URL', async () => {
  await client.uploadFile('a');
  server.clock.advanceBy(11 * MS_PER_HOUR);
  await client.createUploadUrl('a');

  await runCleanupAfterHours(11);

  expect(await countObjects()).toBe(1);
});

it('keeps the audio and the later video of a scored session', async () => {
  await client.submitSession({ id: 'a', mediaKind: 'video' });
  await client.uploadFile('a', 'video');

  await runCleanupAfterHours(48);

  expect(await countObjects()).toBe(2);
});

it('keeps the media of a session that was saved but not scored', async () => {
  await client.submitSession({ date: '2030-01-01' });

  await runCleanupAfterHours(48);

  expect(await countObjects()).toBe(1);
});

it('continues through later pages after a failed task', async () => {
  for (let index = 0; index < 30; index += 1) {
    await client.uploadFile(`session-${index}`);
  }
  failNextObjectDeletion();

  await runCleanupAfterHours(12);

  expect(await countObjects()).toBe(1);
});

it('retries a failed task in the next run', async () => {
  await client.uploadFile('a');
  failNextObjectDeletion();
  await runCleanupAfterHours(12);

  await runCleanupAfterHours(1);

  expect(await countObjects()).toBe(0);
});

it('makes 2 reads once every task is finished, whatever the number of accounts', async () => {
  await server.addAccount({ user: { id: 'user-2' } });
  await server.addAccount({ user: { id: 'user-3' } });
  await client.uploadFile('a');
  await runCleanupAfterHours(12);

  expect(await countDocumentReads(() => runCleanupAfterHours(1))).toBe(2);
});
