import {
  createSubscription,
  DEFAULT_GOAL,
  DEFAULT_UID,
} from 'dev/seed/createSeedAccount';
import { createTestAccount } from 'dev/seed/testAccounts';
import {
  flushPromises,
  launchSecondPhone,
  launchSignedInPhone,
} from 'dev/testing/launchPhone';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const getServerUser = phone =>
  phone.services.server.getAccount(DEFAULT_UID).user;

it('restores 1,100 sessions with their streak and index on a new phone', async () => {
  const phone = await launchSignedInPhone(createTestAccount('three-years'));
  const { sessions, streak, speakingIndex, goal } = phone.getState();
  expect((await launchSecondPhone(phone)).getState()).toMatchObject({
    sessions,
    streak,
    speakingIndex,
    goal,
    isRestored: true,
  });
});

it('sends only the changed fields', async () => {
  const phone = await launchSignedInPhone();
  await phone.actions.saveGoal({ ...DEFAULT_GOAL, focusSkill: 'pace' });
  await flushPromises();
  const { profile, goal } = phone.services.api.syncAccount.requests.at(-1);
  expect({ profile, goal }).toEqual({
    profile: {},
    goal: { focusSkill: 'pace' },
  });
});

it('keeps a change that is made while a request is in flight', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.syncAccount.holdResponses();
  await phone.actions.updateProfile({ reminderTime: '08:00' });
  await flushPromises();
  await phone.actions.updateProfile({ reminderTime: '09:00' });
  phone.services.api.syncAccount.restore();
  await flushPromises();
  expect(getServerUser(phone).reminderTime).toBe('09:00');
});

it('keeps a subscription that is newer than the response in flight', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.syncAccount.holdResponses();
  void phone.actions.syncNow();
  await flushPromises();
  await phone.actions.saveSubscription(createSubscription('active'));
  phone.services.api.syncAccount.restore();
  phone.services.api.syncAccount.fail();
  await flushPromises();
  expect(phone.getState().user.proStatus).toBe('active');
});

it('retries a failed sync without user action', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.syncAccount.fail();
  await phone.actions.updateProfile({ reminderTime: '08:00' });
  await flushPromises();
  phone.services.api.syncAccount.restore();
  await jest.advanceTimersByTimeAsync(4000);
  expect(getServerUser(phone).reminderTime).toBe('08:00');
});

it('pushes other changes while a deletion is refused', async () => {
  const phone = await launchSignedInPhone();
  phone.services.api.deleteSession.fail('refused');
  await phone.actions.deleteSession(await phone.recordSession());
  await phone.actions.updateProfile({ reminderTime: '08:00' });
  await flushPromises();
  expect(getServerUser(phone).reminderTime).toBe('08:00');
});

describe('two phones that were offline', () => {
  async function launchOfflinePhones() {
    const first = await launchSignedInPhone();
    const second = await launchSecondPhone(first);
    await first.setOnline(false);
    await second.setOnline(false);
    return [first, second];
  }

  async function reconnectPhones(phones) {
    for (const phone of phones) {
      await phone.setOnline(true);
    }
    await phones[0].actions.syncNow();
    return phones.map(phone => phone.getState());
  }

  it('converge on the earliest draw of a date', async () => {
    const [first, second] = await launchOfflinePhones();
    const earliestDraw = await second.spinWheel();
    first.services.clock.advanceBy(60_000);
    await first.spinWheel();
    const states = await reconnectPhones([first, second]);
    expect(states.map(({ draws }) => draws['2027-01-14'])).toEqual([
      earliestDraw,
      earliestDraw,
    ]);
  });

  it('converge on a completed draw over an earlier one', async () => {
    const [first, second] = await launchOfflinePhones();
    await first.spinWheel();
    first.services.clock.advanceBy(60_000);
    await second.recordSession();
    const completedDraw = second.getState().draws['2027-01-14'];
    const states = await reconnectPhones([first, second]);
    expect(states.map(({ draws }) => draws['2027-01-14'])).toEqual([
      completedDraw,
      completedDraw,
    ]);
  });

  it('keep both changes to different goal fields', async () => {
    const [first, second] = await launchOfflinePhones();
    await first.actions.saveGoal({ ...DEFAULT_GOAL, focusSkill: 'pace' });
    await second.actions.saveGoal({ ...DEFAULT_GOAL, scenarios: ['dating'] });
    const states = await reconnectPhones([first, second]);
    const expectedGoal = { focusSkill: 'pace', scenarios: ['dating'] };
    expect(states.map(({ goal }) => goal)).toEqual([
      expectedGoal,
      expectedGoal,
    ]);
  });
});
