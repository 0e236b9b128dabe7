import { createSubscription } from 'dev/seed/createSeedAccount';
import { createSpunDraw } from 'dev/seed/sessions';
import { countStatuses } from 'dev/testing/server/countStatuses';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { addSavedSession } from 'domain/draw';

const SCORED = { status: 'scored' };
const QUOTA_EXCEEDED = {
  status: 'failed',
  session: { failureReason: 'quota_exceeded' },
};
/** The only failure that phones retry automatically. */
const AI_UNAVAILABLE = {
  status: 'failed',
  session: { failureReason: 'ai_unavailable' },
};

/** The emulator resolves each lock conflict with a timeout, followed by the client's backoff. */
const CONTENTION_TIMEOUT_MS = 180_000;

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function setTodaysUsage(usage) {
  return server.services.firestore
    .doc('users/user-1/usage/2027-01-14')
    .set(usage);
}

async function submitFailingSession(id, reason, wasTranscribed) {
  server.analyser.respondWith({ status: 'failed', reason, wasTranscribed });
  await client.submitSession({ id });
  server.analyser.restore();
}

describe('the free quota', () => {
  beforeEach(async () => {
    client = await server.addAccount();
  });

  it('refuses a second scored session of one date', async () => {
    await client.submitSession({ id: 'a' });

    expect(await client.submitSession({ id: 'b' })).toMatchObject(
      QUOTA_EXCEEDED,
    );
  });

  it('scores three offline days as three days', async () => {
    const dates = ['2027-01-12', '2027-01-13', '2027-01-14'];
    await client.syncAccount({
      draws: dates.map(date =>
        addSavedSession(createSpunDraw({ date }), `session-${date}`),
      ),
    });

    for (const date of dates) {
      await client.submitSession({ date });
    }

    expect(await client.syncAccount()).toMatchObject({
      draws: dates.map(date => ({ date, completed: true })),
      sessions: dates.map(date => ({ date, status: 'scored' })),
    });
  });

  it.each(['no_speech', 'ai_unavailable', 'scoring_failed'])(
    'is not used by the failure %s',
    async reason => {
      await submitFailingSession('a', reason, true);

      expect(await client.submitSession({ id: 'b' })).toMatchObject(SCORED);
    },
  );

  it('is not refunded by a deletion', async () => {
    await client.submitSession({ id: 'a' });
    await client.call('deleteSession', { sessionId: 'a' });

    expect(await client.submitSession({ id: 'b' })).toMatchObject(
      QUOTA_EXCEEDED,
    );
  });

  it('no longer applies to a saved session after an upgrade', async () => {
    await client.submitSession({ id: 'a' });
    await client.submitSession({ id: 'b' });
    await server.services.firestore
      .doc('users/user-1')
      .update(createSubscription('active'));

    expect(await client.analyseSession({ id: 'b' })).toMatchObject(SCORED);
  });

  it(
    'admits one of twenty concurrent sessions',
    async () => {
      const ids = Array.from({ length: 20 }, (_, index) => `session-${index}`);
      for (const id of ids) {
        await client.uploadFile(id);
      }

      const responses = await Promise.all(
        ids.map(id => client.analyseSession({ id })),
      );

      expect(countStatuses(responses).scored).toBe(1);
      expect(server.analyser.requests).toHaveLength(1);
    },
    CONTENTION_TIMEOUT_MS,
  );
});

describe('the Pro quota', () => {
  it('ends after the twentieth scored session of a date', async () => {
    client = await server.addAccount({ user: createSubscription('active') });
    await setTodaysUsage({ scoredCount: 19 });

    const responses = [
      await client.submitSession({ id: 'a' }),
      await client.submitSession({ id: 'b' }),
    ];

    expect(responses).toMatchObject([SCORED, QUOTA_EXCEEDED]);
  });
});

describe('with 39 of the 40 transcriptions of a UTC day used', () => {
  beforeEach(async () => {
    client = await server.addAccount({ user: createSubscription('active') });
    await setTodaysUsage({ transcriptionCount: 39 });
  });

  it('admits one of three concurrent sessions of different dates', async () => {
    const dates = ['2027-01-11', '2027-01-12', '2027-01-13'];
    for (const date of dates) {
      await client.uploadFile(`session-${date}`);
    }

    const responses = await Promise.all(
      dates.map(date => client.analyseSession({ date })),
    );

    expect(countStatuses(responses)).toEqual({ scored: 1, failed: 2 });
  });

  it('counts a failure that follows a transcription', async () => {
    await submitFailingSession('a', 'scoring_failed', true);

    expect(await client.submitSession({ id: 'b' })).toMatchObject(
      AI_UNAVAILABLE,
    );
  });

  it('keeps a session retryable when a scoring outage uses the last one', async () => {
    await submitFailingSession('a', 'ai_unavailable', true);

    expect(await client.analyseSession({ id: 'a' })).toMatchObject(
      AI_UNAVAILABLE,
    );
  });

  it('does not count a failure without a transcription', async () => {
    await submitFailingSession('a', 'no_speech', false);

    expect(await client.submitSession({ id: 'b' })).toMatchObject(SCORED);
  });

  it('scores a refused session on the next UTC day', async () => {
    await client.submitSession({ id: 'a' });
    await client.submitSession({ id: 'b' });
    server.clock.setNow(Date.parse('2027-01-15T00:00:00Z'));

    expect(await client.analyseSession({ id: 'b' })).toMatchObject(SCORED);
  });
});
