import { createDeferred } from 'dev/fakes/createDeferred';
import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createScoredSession,
  createSpunDraw,
} from 'dev/seed/sessions';
import { countDocumentReads } from 'dev/testing/server/countDocumentReads';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { addDays } from 'domain/calendar';

import { runAccountTransaction } from '../firestore/accountTransaction';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function listDates(dayCount) {
  return Array.from({ length: dayCount }, (_, index) =>
    addDays('2027-01-14', -index),
  );
}

/** Failed sessions need no feedback documents, which keeps a long history quick to store. */
function addAccountWithHistory(dayCount) {
  const sessions = listDates(dayCount).map(date =>
    createFailedSession('scoring_failed', { date }),
  );
  return server.addAccount({ sessions });
}

async function pullAllPages(client) {
  const pages = [await client.syncAccount()];
  while (pages.at(-1).hasMore) {
    pages.push(await client.syncAccount({ cursor: pages.at(-1).cursor }));
  }
  return pages;
}

function listDrawDates(pages) {
  return pages.flatMap(page => page.draws).map(draw => draw.date);
}

it('restores an account with no server-only field', async () => {
  const account = createSeedAccount({ sessions: [createScoredSession()] });
  const client = await server.addAccount(account);

  expect(await client.syncAccount()).toEqual({
    user: account.user,
    goal: account.goal,
    draws: account.draws,
    sessions: account.sessions,
    deletedSessionIds: [],
    refusedDrawDates: [],
    cursor: expect.any(String),
    hasMore: false,
  });
});

it('returns no record of another account', async () => {
  await addAccountWithHistory(2);
  const otherClient = await server.addAccount({ user: { id: 'user-2' } });

  expect(await otherClient.syncAccount()).toMatchObject({
    draws: [],
    sessions: [],
  });
});

it('returns only the changes since the cursor', async () => {
  const client = await addAccountWithHistory(3);
  const { cursor } = await client.syncAccount();
  await client.submitSession({ id: 'new' });
  await client.call('deleteSession', { sessionId: 'session-2027-01-12' });

  expect(await client.syncAccount({ cursor })).toMatchObject({
    draws: [],
    sessions: [{ id: 'new', status: 'scored' }],
    deletedSessionIds: ['session-2027-01-12'],
  });
});

it('delivers each of 1,100 sessions once, in pages of 250', async () => {
  const pages = await pullAllPages(await addAccountWithHistory(1100));

  const sessionIds = pages.flatMap(page => page.sessions).map(({ id }) => id);
  expect(pages.map(page => page.sessions.length)).toEqual([
    250, 250, 250, 250, 100,
  ]);
  expect(new Set(sessionIds).size).toBe(1100);
});

it('pages through records that share one commit time', async () => {
  const client = await server.addAccount();
  const dates = listDates(500);
  await runAccountTransaction(
    server.services.firestore,
    'user-1',
    async account =>
      dates.forEach(date => account.saveDraw(createSpunDraw({ date }))),
  );

  expect(listDrawDates(await pullAllPages(client))).toEqual(dates);
});

it('delivers a write that started before a sync and committed after it', async () => {
  const client = await server.addAccount({ draws: [createSpunDraw()] });
  const start = createDeferred();
  const release = createDeferred();
  const slowWrite = runAccountTransaction(
    server.services.firestore,
    'user-1',
    account => {
      account.saveDraw(createSpunDraw({ date: '2027-01-10' }));
      start.resolve();
      return release.promise;
    },
  );
  await start.promise;
  const { cursor } = await client.syncAccount();
  release.resolve();
  await slowWrite;

  const { draws } = await client.syncAccount({ cursor });

  expect(draws).toMatchObject([{ date: '2027-01-10' }]);
});

it('skips no record for any of five phones that push concurrently', async () => {
  const client = await server.addAccount();
  const dates = listDates(5).sort();

  const firstPages = await Promise.all(
    dates.map(date =>
      client.syncAccount({ draws: [createSpunDraw({ date })] }),
    ),
  );

  for (const firstPage of firstPages) {
    const nextPage = await client.syncAccount({ cursor: firstPage.cursor });
    expect(listDrawDates([firstPage, nextPage]).sort()).toEqual(dates);
  }
});

it('restarts from the beginning for an unrecognised cursor', async () => {
  const client = await addAccountWithHistory(2);

  const { sessions } = await client.syncAccount({ cursor: 'unrecognised' });

  expect(sessions).toHaveLength(2);
});

it.each([10, 1100])(
  'makes 5 reads when nothing changed among %i sessions',
  async sessionCount => {
    const client = await addAccountWithHistory(sessionCount);
    const { cursor } = (await pullAllPages(client)).at(-1);

    expect(await countDocumentReads(() => client.syncAccount({ cursor }))).toBe(
      5,
    );
  },
);
