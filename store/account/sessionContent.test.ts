import {
  createSeedAccount,
  createSubscription,
  DEFAULT_UID,
} from 'dev/seed/createSeedAccount';
import { createScoredSession } from 'dev/seed/sessions';
import {
  launchSecondPhone,
  launchSignedInPhone,
} from 'dev/testing/launchPhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const SESSION_ID = 'earlier-session';

function launchWithEarlierSession(user = {}) {
  const sessions = [
    createScoredSession({ id: SESSION_ID, date: '2026-12-01' }),
  ];
  return launchSignedInPhone(createSeedAccount({ user, sessions }));
}

describe('loadFeedback', () => {
  it('returns the feedback of a new session without a further request', async () => {
    const phone = await launchSignedInPhone();
    const sessionId = await phone.recordSession();
    await phone.setOnline(false);
    expect(await phone.actions.loadFeedback(sessionId)).toMatchObject({
      feedback: { sessionId },
    });
  });

  it('returns the feedback of a recent synced session offline', async () => {
    const phone = await launchSecondPhone(await launchWithEarlierSession());
    await phone.setOnline(false);
    expect(await phone.actions.loadFeedback(SESSION_ID)).toMatchObject({
      status: 'found',
    });
  });

  it('caches the feedback that it fetches', async () => {
    const phone = await launchSecondPhone(await launchWithEarlierSession());
    await phone.actions.loadFeedback(SESSION_ID);
    await phone.actions.loadFeedback(SESSION_ID);
    expect(phone.services.api.getFeedback.requests).toHaveLength(1);
  });

  it('returns offline for uncached feedback when the server is unreachable', async () => {
    const phone = await launchWithEarlierSession();
    phone.services.keyValueStorage.entries.delete(
      `accounts/${DEFAULT_UID}/feedback/${SESSION_ID}`,
    );
    phone.services.api.getFeedback.fail();
    expect(await phone.actions.loadFeedback(SESSION_ID)).toEqual({
      status: 'offline',
    });
  });

  it('fetches the Pro fields of cached feedback after an upgrade', async () => {
    const phone = await launchWithEarlierSession();
    phone.services.server.updateUser(DEFAULT_UID, createSubscription('active'));
    await phone.actions.syncNow();
    const { feedback } = await phone.actions.loadFeedback(SESSION_ID);
    expect(feedback.structure.notes).toHaveLength(3);
  });

  it('keeps the Pro fields of a session from before the expiry', async () => {
    const phone = await launchWithEarlierSession(createSubscription('expired'));
    const { feedback } = await phone.actions.loadFeedback(SESSION_ID);
    expect(feedback.structure.notes).toHaveLength(3);
  });
});

describe('loadReplaySource', () => {
  it('returns a signed URL when the file is not on the phone', async () => {
    const phone = await launchWithEarlierSession(createSubscription('active'));
    expect(await phone.actions.loadReplaySource(SESSION_ID)).toMatchObject({
      uri: expect.stringMatching(/^https:/),
    });
  });

  it('returns offline for a remote file without a connection', async () => {
    const phone = await launchWithEarlierSession(createSubscription('active'));
    await phone.setOnline(false);
    expect(await phone.actions.loadReplaySource(SESSION_ID)).toEqual({
      status: 'offline',
    });
  });

  it('requires Pro for the local file of an earlier day', async () => {
    const phone = await launchSignedInPhone();
    const sessionId = await phone.recordSession();
    await phone.setTime('2027-01-15T10:00:00Z');
    expect(await phone.actions.loadReplaySource(sessionId)).toEqual({
      status: 'pro_required',
    });
  });
});
