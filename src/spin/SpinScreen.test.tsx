import { act, screen } from '@testing-library/react-native';

import { findChallenge } from 'content/catalogue';
import { createSeedAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { createFeedback } from 'dev/seed/createFeedback';
import { createScoredSession, createSpunDraw } from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';
import { MS_PER_DAY } from 'domain/calendar';

const getButton = name => screen.getByRole('button', { name });

const listDrawnChallenges = ({ server }) =>
  [...server.getAccount(DEFAULT_UID).draws.values()].map(({ challengeId }) =>
    findChallenge(challengeId),
  );

async function openSpin(options = {}) {
  const app = await renderApp({ account: createSeedAccount(options) });
  await app.user.press(getButton(/Spin the wheel|Open my challenge/));
  return app;
}

async function spinWheel(user) {
  await user.press(getButton('Spin'));
  await screen.findByRole(
    'button',
    { name: 'Record my answer' },
    { interval: 1000 },
  );
}

function advanceOneDay({ clock, device }) {
  clock.advanceBy(MS_PER_DAY);
  return act(async () => device.setForeground(true));
}

it('acceptance check 2: shows the challenge and no wheel after the spin of the day', async () => {
  await openSpin({ draws: [createSpunDraw()] });
  expect(
    screen.getByRole('heading', { name: 'Your best mistake' }),
  ).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Challenge wheel/ })).toBeNull();
});

it('acceptance check 2: shows the wheel again when the date moves forward one day', async () => {
  const { services } = await openSpin({ draws: [createSpunDraw()] });
  await advanceOneDay(services);
  expect(getButton(/^Challenge wheel/)).toBeVisible();
});

it('acceptance check 3: draws only interview challenges on 10 days for an interview goal', async () => {
  const { services, user } = await openSpin({
    goal: { scenarios: ['interview'], focusSkill: 'pace' },
  });
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    await spinWheel(user);
    await advanceOneDay(services);
  }
  expect(listDrawnChallenges(services).map(({ scenario }) => scenario)).toEqual(
    Array(10).fill('interview'),
  );
});

it('reveals the drawn challenge', async () => {
  const { services, user } = await openSpin();
  await spinWheel(user);
  expect(
    screen.getByText(listDrawnChallenges(services)[0].prompt),
  ).toBeVisible();
});

it('keeps the draw when the app is closed during the animation', async () => {
  const { user, relaunchApp } = await openSpin();
  await user.press(getButton('Spin'));
  await relaunchApp();
  expect(getButton('Open my challenge')).toBeVisible();
});

it('triggers tick haptics and then a success haptic', async () => {
  const { services, user } = await openSpin();
  await spinWheel(user);
  expect(services.device.haptics.join()).toMatch(/^(tick,)+success$/);
});

it('names the focus skill as the target before the index unlocks', async () => {
  await openSpin();
  expect(screen.getByText('At least half train Confidence')).toBeVisible();
});

it('shows the tip of the previous day beside the challenge', async () => {
  const session = createScoredSession({ date: '2027-01-13' });
  const tip = {
    action: 'Pause before your last line.',
    evidence: 'You sped up.',
    startSec: 70,
  };
  await openSpin({
    draws: [createSpunDraw()],
    sessions: [session],
    feedback: [createFeedback(session, { tip })],
  });
  expect(await screen.findByText('Pause before your last line.')).toBeVisible();
});

it('asks for an update when the challenge is not in this catalogue', async () => {
  await openSpin({
    draws: [createSpunDraw({ challengeId: 'from-a-newer-release' })],
  });
  expect(screen.getByText('Time for an update')).toBeVisible();
});
