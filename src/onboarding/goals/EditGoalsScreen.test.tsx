import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createSeedAccount, DEFAULT_UID } from 'dev/seed/createSeedAccount';
import { renderApp } from 'dev/testing/renderApp';

const getSaveButton = () => screen.getByRole('button', { name: 'Save goals' });

function openEditGoals() {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce('spoke://goals');
  return renderApp({
    account: createSeedAccount({
      goal: { scenarios: ['interview'], focusSkill: 'confidence' },
    }),
  });
}

it('starts from the saved goal', async () => {
  await openEditGoals();

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(
    'Job interviews',
  );
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
    'Confidence',
  );
});

it('saves the changed goal to the account', async () => {
  const { services, user } = await openEditGoals();
  await user.press(screen.getByRole('radio', { name: 'Pace' }));

  await user.press(getSaveButton());

  await waitFor(() =>
    expect(services.server.getAccount(DEFAULT_UID).goal).toEqual({
      scenarios: ['interview'],
      focusSkill: 'pace',
    }),
  );
});

it('goes back after saving', async () => {
  const { user } = await openEditGoals();
  await user.press(screen.getByRole('radio', { name: 'Pace' }));

  await user.press(getSaveButton());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('stays open when the save fails', async () => {
  const { services, user } = await openEditGoals();
  await user.press(screen.getByRole('radio', { name: 'Pace' }));
  services.keyValueStorage.setWriteError(new Error('Disk full'));

  await user.press(getSaveButton());
  await screen.findByText(/We couldn't save that/);

  expect(screen.getByRole('radio', { name: 'Pace' })).toBeChecked();
});

describe('going back with unsaved changes', () => {
  async function pressConfirmationButton(name) {
    const { user } = await openEditGoals();
    await user.press(screen.getByRole('radio', { name: 'Pace' }));
    await user.press(screen.getByRole('button', { name: 'Back' }));
    await user.press(screen.getByRole('button', { name }));
  }

  it('keeps the choices after "Keep editing"', async () => {
    await pressConfirmationButton('Keep editing');

    expect(await screen.findByRole('radio', { name: 'Pace' })).toBeChecked();
  });

  it('leaves after "Discard changes"', async () => {
    await pressConfirmationButton('Discard changes');

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
