import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createHistory } from 'dev/seed/createHistory';
import { requestTestLogin } from 'dev/testLogins/testLoginClient';

import { expect, test } from './harness/fixtures';
import {
  completeGoals,
  createEmailAddress,
  signInToAccount,
  signInWithCode,
} from './harness/signInSteps';

test('keeps a new user signed in, with their goals saved, after a relaunch', async ({
  phone,
}) => {
  await signInWithCode(phone);
  await completeGoals(phone);
  await expect(phone.getByText('This tour runs once.')).toBeVisible();

  await phone.launchApp();

  await expect(phone.getByText('This tour runs once.')).toBeVisible();
});

test('takes an existing user to Home with their sessions', async ({
  phone,
}) => {
  const email = createEmailAddress();
  await requestTestLogin({
    account: createSeedAccount({
      user: { email },
      sessions: createHistory({ dayCount: 2 }),
    }),
  });

  await signInWithCode(phone, email);

  await expect(phone.getByText('Unlocks after 1 more session')).toBeVisible();
});

test('opens Home when a signed-in user launches offline', async ({ phone }) => {
  await signInToAccount(phone, createSeedAccount());
  await phone.updateSettings({ isOnline: false });

  await phone.launchApp();

  await expect(phone.getByText("You're offline")).toBeVisible();
});

test('sends the code on retry after sign-in was unreachable', async ({
  phone,
}) => {
  await phone.updateSettings({ isOnline: false });
  await phone.page
    .getByRole('textbox', { name: 'E-mail' })
    .fill(createEmailAddress());
  await phone.pressButton('E-mail me a code');
  await expect(phone.getByText("Can't reach sign-in, try again")).toBeVisible();

  await phone.updateSettings({ isOnline: true });
  await phone.pressButton('Try again');

  await expect(phone.getByText('Check your e-mail')).toBeVisible();
});
