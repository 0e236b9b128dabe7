import { screen } from '@testing-library/react-native';

import { createSubscription } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';
import {
  actAndSettle,
  pressControl,
  recordForSeconds,
  renderRecord,
} from 'dev/testing/record/renderRecord';

function renderRetakeOfQueuedSession() {
  return renderRecord({
    seed: { sessions: [createQueuedSession({ id: 'first' })] },
    params: { replacedSessionId: 'first' },
    configure: ({ connectivity }) => connectivity.setOnline(false),
  });
}

it("opens the Paywall before a free user's second session of a date", async () => {
  const { navigation } = await renderRecord({
    seed: { sessions: [createScoredSession()] },
  });

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Paywall',
    params: {
      feature: 'extraPractice',
      destination: {
        name: 'Record',
        params: { date: '2027-01-14', challengeId: 'interview-presence-3-a' },
      },
    },
  });
});

it("opens Record for a Pro user's second session of a date", async () => {
  const { getRouteNames } = await renderRecord({
    seed: {
      user: createSubscription('active'),
      sessions: [createScoredSession()],
    },
  });

  expect(getRouteNames()).toEqual(['Tabs', 'Record']);
});

it('tells a Pro user about the limit after 20 sessions of a date', async () => {
  const sessions = Array.from({ length: 20 }, (_, index) =>
    createScoredSession({ id: `session-${index}` }),
  );

  const { getRouteNames } = await renderRecord({
    seed: { user: createSubscription('active'), sessions },
  });

  expect(screen.getByText(/all 20 sessions/)).toBeOnTheScreen();
  expect(getRouteNames()).toEqual(['Tabs']);
});

it("replaces a free user's queued session once its retake is saved", async () => {
  const { services, getSessions } = await renderRetakeOfQueuedSession();

  await recordForSeconds(services, 65);
  expect(getSessions()).toMatchObject([{ id: 'first' }]);

  await pressControl('Stop recording');
  expect(getSessions()).toMatchObject([{ durationSec: 65 }]);
});

it('keeps the queued session when its retake is too short', async () => {
  const { services, getSessions } = await renderRetakeOfQueuedSession();

  await recordForSeconds(services, 12);
  await pressControl('Stop recording');

  expect(getSessions()).toMatchObject([{ id: 'first' }]);
});

it('withdraws the retake when analysis of the queued session starts', async () => {
  const { services } = await renderRetakeOfQueuedSession();
  services.api.analyseSession.hold();

  await actAndSettle(() => services.connectivity.setOnline(true));

  expect(screen.getByText('Your answer went through')).toBeOnTheScreen();
});

it('cancels the countdown of a retake when the queued session is scored', async () => {
  const { services } = await renderRetakeOfQueuedSession();
  await pressControl('Start recording');

  await actAndSettle(() => services.connectivity.setOnline(true));

  expect(screen.getByText('Your answer went through')).toBeOnTheScreen();
});

it("removes the replaced session's Feedback from the stack", async () => {
  const { services, navigation, getRouteNames } = await renderRecord({
    seed: { sessions: [createFailedSession('no_speech', { id: 'first' })] },
    params: { replacedSessionId: 'first' },
  });
  await pressControl('Close');
  await actAndSettle(() =>
    navigation.navigate('Feedback', { sessionId: 'first' }),
  );
  await pressControl('Open Record');

  await recordForSeconds(services, 65);
  await pressControl('Stop recording');

  expect(getRouteNames()).toEqual(['Tabs', 'Feedback']);
  expect(navigation.getCurrentRoute().params.sessionId).not.toBe('first');
});
