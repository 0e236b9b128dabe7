import { createSpunDraw } from 'dev/seed/sessions';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { addSavedSession } from 'domain/draw';

const earlierDraw = createSpunDraw({ challengeId: 'earlier', spunAt: 1000 });
const laterDraw = createSpunDraw({ challengeId: 'later', spunAt: 2000 });

let server;
let client;

beforeEach(async () => {
  server = await startTestServer();
  client = await server.addAccount();
});
afterEach(() => server.close());

describe('the profile', () => {
  it('keeps changes to different fields from two phones', async () => {
    await client.syncAccount({ profile: { reminderTime: '08:30' } });
    await client.syncAccount({ profile: { timezone: 'Asia/Tokyo' } });

    expect((await client.syncAccount()).user).toMatchObject({
      reminderTime: '08:30',
      timezone: 'Asia/Tokyo',
    });
  });

  it('keeps the last change to one field', async () => {
    await client.syncAccount({ profile: { reminderTime: '08:30' } });
    await client.syncAccount({ profile: { reminderTime: null } });

    expect((await client.syncAccount()).user.reminderTime).toBeNull();
  });

  it('never decreases the walkthrough progress', async () => {
    const { user } = await client.syncAccount({
      profile: { walkthroughStep: 2, walkthroughDone: false },
    });

    expect(user).toMatchObject({ walkthroughStep: 5, walkthroughDone: true });
  });

  it('refuses a change to proStatus', async () => {
    await expect(
      client.syncAccount({ profile: { proStatus: 'active' } }),
    ).rejects.toMatchObject({ kind: 'refused' });
  });

  it('reports UTC for a stored time zone that does not exist', async () => {
    await server.services.firestore
      .doc('users/user-1')
      .update({ timezone: 'Europe/Unknown' });

    expect((await client.syncAccount()).user.timezone).toBe('UTC');
  });
});

describe('the goal', () => {
  it('keeps changes to different fields from two phones', async () => {
    await client.syncAccount({ goal: { scenarios: ['dating'] } });
    await client.syncAccount({ goal: { focusSkill: 'pace' } });

    expect((await client.syncAccount()).goal).toEqual({
      scenarios: ['dating'],
      focusSkill: 'pace',
    });
  });

  it('is created from both fields', async () => {
    const newClient = await server.addAccount({
      user: { id: 'user-2' },
      goal: null,
    });
    const goal = { scenarios: ['social'], focusSkill: 'pace' };

    await newClient.syncAccount({ goal });

    expect((await newClient.syncAccount()).goal).toEqual(goal);
  });

  it('is not created from one field', async () => {
    const newClient = await server.addAccount({
      user: { id: 'user-2' },
      goal: null,
    });

    const response = await newClient.syncAccount({
      goal: { focusSkill: 'pace' },
    });

    expect(response.goal).toBeNull();
  });
});

describe('draws of one date from two phones', () => {
  it.each([
    ['first', [earlierDraw, laterDraw]],
    ['last', [laterDraw, earlierDraw]],
  ])(
    'keeps the earliest spin when it arrives %s',
    async (_order, [firstDraw, secondDraw]) => {
      await client.syncAccount({ draws: [firstDraw] });

      const { draws } = await client.syncAccount({ draws: [secondDraw] });

      expect(draws).toEqual([earlierDraw]);
    },
  );

  it('delivers a later, completed draw to the phone that spun first', async () => {
    const { cursor } = await client.syncAccount({ draws: [earlierDraw] });
    await client.syncAccount({ draws: [addSavedSession(laterDraw, 'b')] });

    const { draws } = await client.syncAccount({ cursor });

    expect(draws).toMatchObject([{ challengeId: 'later', completed: true }]);
  });

  it('keeps the sessions of both when they sync concurrently', async () => {
    await Promise.all([
      client.syncAccount({ draws: [addSavedSession(earlierDraw, 'a')] }),
      client.syncAccount({ draws: [addSavedSession(laterDraw, 'b')] }),
    ]);

    expect((await client.syncAccount()).draws).toMatchObject([
      { challengeId: 'earlier', savedSessionIds: ['a', 'b'] },
    ]);
  });
});

it('merges two draws of one date within a request', async () => {
  const { draws } = await client.syncAccount({
    draws: [earlierDraw, laterDraw],
  });

  expect(draws).toEqual([earlierDraw]);
});

it('does not complete a draw that has no saved session', async () => {
  const { draws } = await client.syncAccount({
    draws: [{ ...earlierDraw, completed: true }],
  });

  expect(draws[0].completed).toBe(false);
});

it('refuses out-of-range draws individually', async () => {
  const dates = ['2026-08-30', '2027-01-14', '2027-01-29'];

  const response = await client.syncAccount({
    draws: dates.map(date => createSpunDraw({ date })),
  });

  expect(response).toMatchObject({
    draws: [{ date: '2027-01-14' }],
    refusedDrawDates: ['2026-08-30', '2027-01-29'],
  });
});

it('writes nothing when a request is repeated', async () => {
  const request = {
    profile: { reminderTime: '08:30' },
    goal: { scenarios: ['dating'] },
    draws: [addSavedSession(earlierDraw, 'a')],
  };
  await client.syncAccount(request);
  const expectedDocuments = await readAllDocuments(server.services.firestore);

  await client.syncAccount(request);

  expect(await readAllDocuments(server.services.firestore)).toEqual(
    expectedDocuments,
  );
});
