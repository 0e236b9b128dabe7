import { existsSync, readFileSync } from 'node:fs';

import { logger } from 'firebase-functions/logger';

import { getDailyWord } from 'content/dailyEntries';
import { DEFAULT_NOW } from 'dev/fakes/createFakeClock';
import { createQueuedSession, createSpunDraw } from 'dev/seed/sessions';
import { createTestClient } from 'dev/testing/server/createTestClient';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_HOUR } from 'domain/calendar';
import { addSavedSession } from 'domain/draw';

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

function failAnalyses(reason) {
  server.analyser.respondWith({
    status: 'failed',
    reason,
    wasTranscribed: false,
  });
}

it('returns the scored session with its feedback', async () => {
  const scores = {
    clarity: 78,
    confidence: 72,
    pace: 100,
    presence: 61,
    charisma: 69,
  };

  expect(await client.submitSession({ id: 'a' })).toMatchObject({
    status: 'scored',
    session: {
      id: 'a',
      status: 'scored',
      scores,
      fillerTotal: 5,
      receivedAt: DEFAULT_NOW,
    },
    feedback: { sessionId: 'a', scores },
  });
});

it("passes the challenge and the Daily Word of the session's date to the analyser", async () => {
  await client.submitSession({ date: '2027-01-12' });

  expect(server.analyser.requests).toMatchObject([
    {
      challenge: { title: 'Your best mistake' },
      dailyWord: getDailyWord('2027-01-12').word,
    },
  ]);
});

it.each(['audio', 'video'])(
  'analyses the uploaded file of the source kind %s',
  async sourceKind => {
    let fileContent;
    server.analyser.intercept(({ filePath }, callHandler) => {
      fileContent = readFileSync(filePath, 'utf8');
      return callHandler();
    });
    await client.uploadFile('a', 'audio');
    await client.uploadFile('a', 'video');
    const session = createQueuedSession({ id: 'a', mediaKind: 'video' });

    await client.call('analyseSession', { session, sourceKind });

    expect(fileContent).toBe(`${sourceKind} of a`);
  },
);

it('removes its temporary copy of the recording', async () => {
  await client.submitSession();

  expect(existsSync(server.analyser.requests[0].filePath)).toBe(false);
});

it('returns the stored result to a repeated call without analysing again', async () => {
  const firstResponse = await client.submitSession();

  expect(await client.analyseSession()).toEqual(firstResponse);
  expect(server.analyser.requests).toHaveLength(1);
});

it('ignores a status and scores sent by the phone', async () => {
  failAnalyses('no_speech');
  await client.uploadFile('a');
  const session = {
    ...createQueuedSession({ id: 'a' }),
    status: 'scored',
    scores: { clarity: 100 },
  };

  const response = await client.call('analyseSession', {
    session,
    sourceKind: 'audio',
  });

  expect(response.session).toMatchObject({ status: 'failed', scores: null });
});

it('analyses nothing after consent is withdrawn', async () => {
  await client.syncAccount({ profile: { aiConsentAt: null } });

  expect(await client.submitSession()).toEqual({ status: 'consent_required' });
  expect(server.analyser.requests).toEqual([]);
});

it('returns media_missing before the file is uploaded', async () => {
  expect(await client.analyseSession()).toEqual({ status: 'media_missing' });
});

it("does not analyse another account's upload", async () => {
  const otherClient = await server.addAccount({ user: { id: 'user-2' } });
  await client.uploadFile('a');

  expect(await otherClient.analyseSession({ id: 'a' })).toEqual({
    status: 'media_missing',
  });
});

it('refuses a challenge that is not in the catalogue', async () => {
  await expect(
    client.submitSession({ challengeId: 'unknown' }),
  ).rejects.toMatchObject({ kind: 'refused' });
});

it.each(['2026-08-30', '2027-01-29'])(
  'fails a session dated %s with invalid_date',
  async date => {
    const { session } = await client.submitSession({ date });

    expect(session.failureReason).toBe('invalid_date');
  },
);

it('fails the session with scoring_failed when the analyser throws', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  server.analyser.fail();

  expect(await client.submitSession()).toMatchObject({
    status: 'failed',
    session: { failureReason: 'scoring_failed' },
  });
});

it('takes no lease when the AI settings are invalid', async () => {
  jest.spyOn(logger, 'error').mockImplementationOnce(() => {});
  const misconfiguredServices = {
    ...server.services,
    get recordingAnalyser() {
      throw new Error('baseUrl is invalid');
    },
  };
  await Promise.allSettled([
    createTestClient(misconfiguredServices, { uid: 'user-1' }).submitSession(),
  ]);

  expect((await client.analyseSession()).status).toBe('scored');
});

describe.each(['ai_unavailable', 'scoring_failed'])(
  'after the failure %s',
  reason => {
    beforeEach(async () => {
      await client.syncAccount({
        draws: [addSavedSession(createSpunDraw(), 'a')],
      });
      failAnalyses(reason);
      await client.submitSession({ id: 'a' });
      server.analyser.restore();
    });

    it('keeps the draw completed', async () => {
      expect(await client.syncAccount()).toMatchObject({
        sessions: [{ status: 'failed', failureReason: reason }],
        draws: [{ completed: true }],
      });
    });

    it('scores the session on a retry', async () => {
      const { session } = await client.analyseSession({ id: 'a' });

      expect(session).toMatchObject({ status: 'scored', failureReason: null });
    });

    it('keeps the metadata of the first call on a retry', async () => {
      server.clock.advanceBy(MS_PER_HOUR);

      const { session } = await client.analyseSession({
        id: 'a',
        date: '2027-01-02',
        durationSec: 30,
      });

      expect(session).toMatchObject({
        date: '2027-01-14',
        durationSec: 94,
        receivedAt: DEFAULT_NOW,
      });
    });
  },
);

describe('a rejected recording', () => {
  const completedDraw = addSavedSession(createSpunDraw(), 'a');

  it.each(['no_speech', 'invalid_media', 'invalid_duration'])(
    'does not complete its draw after %s',
    async reason => {
      await client.syncAccount({ draws: [completedDraw] });
      failAnalyses(reason);

      await client.submitSession({ id: 'a' });

      expect((await client.syncAccount()).draws).toMatchObject([
        { completed: false },
      ]);
    },
  );

  it('does not complete a draw that is synced after the rejection', async () => {
    failAnalyses('no_speech');
    await client.submitSession({ id: 'a' });

    const { draws } = await client.syncAccount({ draws: [completedDraw] });

    expect(draws).toMatchObject([{ completed: false }]);
  });

  it('is not analysed again', async () => {
    failAnalyses('no_speech');
    await client.submitSession();
    server.analyser.restore();

    const { session } = await client.analyseSession();

    expect(session.failureReason).toBe('no_speech');
  });
});
