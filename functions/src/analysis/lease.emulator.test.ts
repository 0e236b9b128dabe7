import { countStatuses } from 'dev/testing/server/countStatuses';
import { startHeldAnalysis } from 'dev/testing/server/startHeldAnalysis';
import { startTestServer } from 'dev/testing/server/startTestServer';

const LEASE_DURATION_MS = 210_000;

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

it('analyses a session once for twenty concurrent calls', async () => {
  await client.uploadFile('a');

  const responses = await Promise.all(
    Array.from({ length: 20 }, () => client.analyseSession({ id: 'a' })),
  );

  expect(countStatuses(responses).scored).toBeGreaterThan(0);
  expect(server.analyser.requests).toHaveLength(1);
});

describe('while a lease is live', () => {
  let finishAnalysis;

  beforeEach(async () => {
    finishAnalysis = await startHeldAnalysis(server, client, { id: 'a' });
    server.clock.advanceBy(LEASE_DURATION_MS - 1);
  });
  afterEach(() => finishAnalysis());

  it('tells a repeated call to wait', async () => {
    expect(await client.analyseSession({ id: 'a' })).toEqual({
      status: 'in_progress',
      retryAfterSec: 3,
    });
  });

  it('tells a session that needs the reserved quota to wait', async () => {
    expect((await client.submitSession({ id: 'b' })).status).toBe(
      'in_progress',
    );
  });

  it('scores a session of another date', async () => {
    expect((await client.submitSession({ date: '2027-01-13' })).status).toBe(
      'scored',
    );
  });

  it('syncs the session as analysing', async () => {
    expect((await client.syncAccount()).sessions).toMatchObject([
      { status: 'analysing' },
    ]);
  });
});

describe('after a lease has expired', () => {
  let finishExpiredAnalysis;
  let cursor;

  beforeEach(async () => {
    finishExpiredAnalysis = await startHeldAnalysis(server, client, {
      id: 'a',
    });
    ({ cursor } = await client.syncAccount());
    server.clock.advanceBy(LEASE_DURATION_MS);
  });
  afterEach(() => finishExpiredAnalysis());

  it('syncs a retryable failure to a phone that saw the session as analysing', async () => {
    expect((await client.syncAccount({ cursor })).sessions).toMatchObject([
      { id: 'a', status: 'failed', failureReason: 'ai_unavailable' },
    ]);
  });

  it('lets a new call score the session', async () => {
    expect((await client.analyseSession({ id: 'a' })).status).toBe('scored');
  });

  it('releases the quota to another session', async () => {
    expect((await client.submitSession({ id: 'b' })).status).toBe('scored');
  });

  it('discards the result of the former holder', async () => {
    await finishExpiredAnalysis();

    expect(await client.call('getFeedback', { sessionId: 'a' })).toEqual({
      status: 'not_found',
    });
  });

  it('lets only the new holder commit', async () => {
    const finishNewAnalysis = await startHeldAnalysis(server, client, {
      id: 'a',
    });

    const responses = [
      await finishExpiredAnalysis(),
      await finishNewAnalysis(),
    ];

    expect(responses).toMatchObject([
      { status: 'in_progress' },
      { status: 'scored' },
    ]);
  });
});
