import { act, screen } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createQueuedSession, createScoredSession } from 'dev/seed/sessions';
import { renderApp } from 'dev/testing/renderApp';

/** The index is 67 after last week, and 73 with a pace of 85 after this week. */
const TWO_WEEKS = [
  createScoredSession({ date: '2027-01-10', scores: { pace: 55 } }),
  createScoredSession({ date: '2027-01-12' }),
  createScoredSession({ date: '2027-01-13' }),
];
const PRO_USER = createSubscription('active');

async function openIndex(options, services = createFakeServices()) {
  const app = await renderApp({
    account: createSeedAccount(options),
    services,
  });
  await app.user.press(screen.getByRole('tab', { name: 'Index' }));
  return app;
}

it('acceptance check 7: shows "1 more session" and no percentile with 2 scored sessions', async () => {
  await openIndex({ sessions: TWO_WEEKS.slice(1) });
  expect(screen.getByText('1 more session')).toBeVisible();
  expect(screen.queryByText(/percentile$/)).toBeNull();
});

it('acceptance check 7: shows five scores and a percentile together once the third session is scored', async () => {
  const services = createFakeServices();
  services.api.analyseSession.hold();
  await openIndex(
    { sessions: [...TWO_WEEKS.slice(1), createQueuedSession()] },
    services,
  );

  await act(async () => services.api.analyseSession.restore());

  expect(await screen.findByText('92nd percentile')).toBeVisible();
  expect(
    screen.getByRole('img', {
      name: 'Clarity 78, Confidence 72, Pace 100, Presence 61, Charisma 69',
    }),
  ).toBeVisible();
});

it('shows a free user the overall weekly change', async () => {
  await openIndex({ sessions: TWO_WEEKS });
  expect(screen.getByText('+6 this week')).toBeVisible();
});

it('shows a free user no per-skill change', async () => {
  await openIndex({ sessions: TWO_WEEKS });
  expect(screen.queryByText('+30')).toBeNull();
});

it('opens the Paywall from the trends of a free user', async () => {
  const { user } = await openIndex({ sessions: TWO_WEEKS });
  await user.press(screen.getByRole('button', { name: 'See my trends' }));
  expect(await screen.findByRole('button', { name: 'Restore' })).toBeVisible();
});

it('shows a Pro user the weekly values of the selected skill', async () => {
  const { user } = await openIndex({ user: PRO_USER, sessions: TWO_WEEKS });
  await user.press(screen.getByRole('radio', { name: /Pace.*\+30/ }));
  expect(
    screen.getByRole('img', { name: 'Pace by week, oldest first: 55, 85' }),
  ).toBeVisible();
});

it('explains the missing changes in the first week', async () => {
  await openIndex({
    user: PRO_USER,
    sessions: [...TWO_WEEKS.slice(1), createScoredSession()],
  });
  expect(screen.getByText(/This is your first week/)).toBeVisible();
});

it('charts the score of each day in the first week', async () => {
  await openIndex({
    user: PRO_USER,
    sessions: [
      ...TWO_WEEKS.slice(1),
      createScoredSession({ scores: { pace: 80 } }),
    ],
  });
  expect(
    screen.getByRole('img', {
      name: 'Overall by day, oldest first: 76, 76, 72',
    }),
  ).toBeVisible();
});

it('says that the baseline is a fixed reference', async () => {
  await openIndex({ sessions: TWO_WEEKS });
  expect(screen.getByText(/fixed reference/)).toBeVisible();
});

it('explains how to raise a skill', async () => {
  const { user } = await openIndex({ sessions: TWO_WEEKS });
  await user.press(screen.getByRole('button', { name: /How fast you speak/ }));
  expect(screen.getByText(/take a breath at every full stop/)).toBeVisible();
});
