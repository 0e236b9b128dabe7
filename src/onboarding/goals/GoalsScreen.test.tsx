import { screen, waitFor } from '@testing-library/react-native';

import { createNewAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { renderApp } from 'dev/testing/renderApp';

const getScenario = name => screen.getByRole('checkbox', { name });
const getContinueButton = () =>
  screen.getByRole('button', { name: 'Continue' });

async function selectGoal({ scenarios = [], skill }) {
  const app = await renderApp({ account: createNewAccount() });
  for (const name of scenarios) {
    await app.user.press(getScenario(name));
  }
  if (skill) {
    await app.user.press(screen.getByRole('radio', { name: skill }));
  }
  return app;
}

it('requires a scenario', async () => {
  const { user } = await selectGoal({ skill: 'Pace' });

  await user.press(getContinueButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Pick at least one.',
  );
});

it('requires a focus skill', async () => {
  const { user } = await selectGoal({ scenarios: ['Dates'] });

  await user.press(getContinueButton());

  expect(await screen.findByRole('alert')).toHaveTextContent(
    'Pick one skill. You can change it later.',
  );
});

it('disables a fourth scenario', async () => {
  await selectGoal({ scenarios: ['Job interviews', 'Dates', 'On camera'] });

  expect(getScenario('Social dinners')).toBeDisabled();
});

it('enables the other scenarios when one of three is unchecked', async () => {
  const { user } = await selectGoal({
    scenarios: ['Job interviews', 'Dates', 'On camera'],
  });

  await user.press(getScenario('Dates'));

  expect(getScenario('Social dinners')).toBeEnabled();
});

it('checks only the last pressed skill', async () => {
  const { user } = await selectGoal({ skill: 'Pace' });

  await user.press(screen.getByRole('radio', { name: 'Clarity' }));

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Clarity',
  );
});

it('saves the selected goal to the account', async () => {
  const { services, user } = await selectGoal({
    scenarios: ['Dates', 'On camera'],
    skill: 'Pace',
  });

  await user.press(getContinueButton());

  await waitFor(() =>
    expect(services.server.getAccount(DEFAULT_UID).goal).toEqual({
      scenarios: ['dating', 'on-camera'],
      focusSkill: 'pace',
    }),
  );
});

it('opens the Walkthrough without waiting for the server', async () => {
  const { services, user } = await selectGoal({
    scenarios: ['Dates'],
    skill: 'Pace',
  });
  services.api.syncAccount.hold();

  await user.press(getContinueButton());

  expect(await screen.findByText('This tour runs once.')).toBeOnTheScreen();
});
