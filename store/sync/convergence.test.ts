import fc from 'fast-check';

import {
  flushPromises,
  launchSecondPhone,
  launchSignedInPhone,
  relaunchPhone,
} from 'dev/testing/launchPhone';
import { MS_PER_HOUR, MS_PER_MINUTE } from 'domain/calendar';

jest.useFakeTimers();

const OPERATIONS = {
  spinWheel: phone => phone.spinWheel(),
  recordAudio: phone => phone.recordSession(),
  recordVideo: phone => phone.recordSession({ mediaKind: 'video' }),
  async deleteSession(phone) {
    const [sessionId] = Object.keys(phone.getState().sessions);
    if (sessionId) {
      await phone.actions.deleteSession(sessionId);
    }
  },
  changeFocusSkill: phone =>
    phone.actions.saveGoal({ ...phone.getState().goal, focusSkill: 'pace' }),
  changeScenarios: phone =>
    phone.actions.saveGoal({ ...phone.getState().goal, scenarios: ['social'] }),
  setReminder: phone => phone.actions.updateProfile({ reminderTime: '08:00' }),
  clearReminder: phone => phone.actions.updateProfile({ reminderTime: null }),
  disconnectNetwork: phone => phone.setOnline(false),
  connectNetwork: phone => phone.setOnline(true),
  dropSyncResponses: phone => phone.services.api.syncAccount.dropResponses(),
  rejectRecordings: phone =>
    phone.services.server.setAnalysisOutcome('no_speech'),
  acceptRecordings: phone => phone.services.server.setAnalysisOutcome({}),
  advanceClock: phone => phone.services.clock.advanceBy(20 * MS_PER_HOUR),
};

const stepsArbitrary = fc.array(
  fc.record({
    phoneIndex: fc.nat(1),
    operation: fc.constantFrom(...Object.keys(OPERATIONS)),
  }),
  { minLength: 10, maxLength: 30 },
);

function getSyncedState(phone) {
  const { user, goal, draws, sessions, streak, speakingIndex, outbox } =
    phone.getState();
  return { user, goal, draws, sessions, streak, speakingIndex, outbox };
}

it('converges two phones on the state that a new phone restores, after any operations', async () => {
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const firstPhone = await launchSignedInPhone();
    const phones = [firstPhone, await launchSecondPhone(firstPhone)];
    for (const { phoneIndex, operation } of steps) {
      firstPhone.services.clock.advanceBy(MS_PER_MINUTE);
      await OPERATIONS[operation](phones[phoneIndex]);
      await flushPromises();
    }

    const [first, second] = await Promise.all(phones.map(relaunchPhone));
    await first.setOnline(true);
    await second.setOnline(true);
    await first.actions.syncNow();
    await second.actions.syncNow();

    const expectedState = getSyncedState(await launchSecondPhone(first));
    expect([first, second].map(getSyncedState)).toEqual([
      expectedState,
      expectedState,
    ]);
  });

  await fc.assert(property.afterEach(jest.clearAllTimers), {
    seed: 20270114,
    numRuns: 150,
  });
});
