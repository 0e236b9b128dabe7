import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_HOUR } from 'domain/calendar';

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

it("stores an upload under the caller's uid", async () => {
  await client.uploadFile('a', 'video');

  expect(await server.bucketServer.listObjectNames()).toEqual([
    'users/user-1/sessions/a/video',
  ]);
});

it.each([
  ['audio', '0,10485760'],
  ['video', '0,104857600'],
])(
  'limits the size of %s to the byte range %s',
  async (kind, expectedRange) => {
    const { headers } = await client.createUploadUrl('a', kind);

    expect(headers['x-goog-content-length-range']).toBe(expectedRange);
  },
);

it('signs the video of a session that is already scored', async () => {
  await client.submitSession({ id: 'a', mediaKind: 'video' });

  expect((await client.createUploadUrl('a', 'video')).status).toBe('created');
});

it('signs nothing for a deleted session', async () => {
  await client.call('deleteSession', { sessionId: 'a' });

  expect(await client.createUploadUrl('a')).toEqual({ status: 'deleted' });
});

describe('after 100 URLs', () => {
  beforeEach(async () => {
    await server.services.firestore
      .doc('users/user-1/rateLimits/uploads')
      .set({ requestTimes: Array(99).fill(server.clock.now()) });
    await client.createUploadUrl('a');
  });

  it('refuses another within the hour', async () => {
    await expect(client.createUploadUrl('b')).rejects.toMatchObject({
      kind: 'refused',
    });
  });

  it('signs another an hour later', async () => {
    server.clock.advanceBy(MS_PER_HOUR);

    expect((await client.createUploadUrl('b')).status).toBe('created');
  });
});
