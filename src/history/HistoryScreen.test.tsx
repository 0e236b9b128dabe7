import { fireEvent, screen, within } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';
import { renderApp } from 'dev/testing/renderApp';

const getRow = () => screen.getByRole('button', { name: /Your best mistake/ });
const listTexts = pattern =>
  screen.getAllByText(pattern).map(element => element.props.children);

async function openHistory(sessions) {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  const app = await renderApp({
    account: createSeedAccount({ sessions }),
    services,
  });
  await app.user.press(screen.getByRole('tab', { name: 'History' }));
  return app;
}

async function openDeleteConfirmation(session = createScoredSession()) {
  const app = await openHistory([session]);
  fireEvent(getRow(), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  return app;
}

it("offers today's challenge when it is empty", async () => {
  await openHistory([]);
  expect(
    screen.getByRole('button', { name: "Start today's challenge" }),
  ).toBeVisible();
});

it('lists sessions newest first under their weeks', async () => {
  await openHistory(
    ['2026-12-30', '2027-01-10', '2027-01-11', '2027-01-14'].map(date =>
      createScoredSession({ date }),
    ),
  );
  expect(listTexts(/week| · /i)).toEqual([
    'This week',
    'Today · 1:34 · 5 fillers',
    'Mon · 1:34 · 5 fillers',
    'Last week',
    'Sun · 1:34 · 5 fillers',
    'Week of 28 Dec 2026',
    'Wed · 1:34 · 5 fillers',
  ]);
});

it('labels the second scored session of a date as practice', async () => {
  await openHistory([
    createScoredSession({ createdAt: 1e12 }),
    createScoredSession({ id: 'second' }),
  ]);
  expect(listTexts(/ · /)).toEqual([
    'Today · 1:34 · Practice',
    'Today · 1:34 · 5 fillers',
  ]);
});

it.each([
  ['Pending', createQueuedSession()],
  ['Failed', createFailedSession('scoring_failed')],
  ['Not scored', createFailedSession('quota_exceeded')],
])('marks a row as %s', async (expectedLabel, session) => {
  await openHistory([session]);
  expect(within(getRow()).getByText(expectedLabel)).toBeVisible();
});

it('renders only the first rows of 1,100 sessions', async () => {
  await openHistory(createTestAccount('three-years').sessions);
  expect(listTexts(/ · /)).toHaveLength(10);
});

it('opens the feedback of a row', async () => {
  const { user } = await openHistory([createScoredSession()]);
  await user.press(getRow());
  expect(await screen.findByText('Filler words')).toBeVisible();
});

it.each([
  [
    'an earlier scored session',
    createScoredSession({ date: '2027-01-13' }),
    /your index will update/,
  ],
  [
    "today's scored session on the free plan",
    createScoredSession(),
    /won't score another answer until tomorrow/,
  ],
  ['a queued session', createQueuedSession(), /it won't be scored/],
])('states the effect of deleting %s', async (_, session, expectedText) => {
  await openDeleteConfirmation(session);
  expect(screen.getByText(expectedText)).toBeVisible();
});

it('removes a session after the confirmation', async () => {
  const { user } = await openDeleteConfirmation();
  await user.press(screen.getByRole('button', { name: 'Delete session' }));
  expect(screen.getByText('Your answers will live here')).toBeVisible();
});

it('keeps a session when the confirmation is cancelled', async () => {
  const { user } = await openDeleteConfirmation();
  await user.press(screen.getByRole('button', { name: 'Keep it' }));
  expect(getRow()).toBeVisible();
});
