import { createSubscription } from 'dev/seed/createSeedAccount';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_DAY } from 'domain/calendar';

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

function createDownloadUrl(caller = client) {
  return caller.call('createDownloadUrl', { sessionId: 'a' });
}

it("lets a free user download today's recording", async () => {
  await client.submitSession({ id: 'a' });

  const { url } = await createDownloadUrl();

  expect(await (await fetch(url)).text()).toBe('audio of a');
});

it('returns the audio of a video session until its video is uploaded', async () => {
  await client.submitSession({ id: 'a', mediaKind: 'video' });

  expect((await createDownloadUrl()).kind).toBe('audio');
});

it('returns the video once it is uploaded', async () => {
  await client.submitSession({ id: 'a', mediaKind: 'video' });
  await client.uploadFile('a', 'video');

  expect((await createDownloadUrl()).kind).toBe('video');
});

it("requires Pro once the date has changed in the user's time zone", async () => {
  await client.syncAccount({ profile: { timezone: 'Asia/Tokyo' } });
  await client.submitSession({ id: 'a' });
  server.clock.setNow(Date.parse('2027-01-15T00:00:00+09:00'));

  expect(await createDownloadUrl()).toEqual({ status: 'pro_required' });
});

it.each([
  ['during the trial', 2],
  ['after the trial has expired', 30],
])(
  'replays a session that was recorded in a trial %s',
  async (_period, dayCount) => {
    const proClient = await server.addAccount({
      user: { id: 'user-2', ...createSubscription('trial') },
    });
    await proClient.submitSession({ id: 'a' });
    server.clock.advanceBy(dayCount * MS_PER_DAY);

    expect((await createDownloadUrl(proClient)).status).toBe('found');
  },
);

it("returns not_found for another account's session", async () => {
  const otherClient = await server.addAccount({ user: { id: 'user-2' } });
  await client.submitSession({ id: 'a' });

  expect(await createDownloadUrl(otherClient)).toEqual({ status: 'not_found' });
});

it('returns not_found for a session without media', async () => {
  await client.submitSession({ id: 'a' });
  await server.services.bucket.deleteObjects('users/user-1/');

  expect(await createDownloadUrl()).toEqual({ status: 'not_found' });
});
