import { screen } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { SIGN_IN_CODE } from 'dev/fakes/server/createSignInHandlers';
import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { renderApp } from 'dev/testing/renderApp';
import { pasteCode, submitEmail } from 'dev/testing/signInSteps';

async function signInOnNewPhone(services) {
  services.server.addAccount(createSeedAccount());
  const { user } = await renderApp({ services });
  await submitEmail(user);
  await pasteCode(SIGN_IN_CODE);
  return { user };
}

it('is shown while the first sync is pending', async () => {
  const services = createFakeServices();
  services.api.syncAccount.hold();

  await signInOnNewPhone(services);

  expect(
    await screen.findByRole('heading', { name: 'Welcome back' }),
  ).toBeOnTheScreen();
});

it('opens Home once an existing account is restored', async () => {
  await signInOnNewPhone(createFakeServices());

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

it('restores the account on a retry', async () => {
  const services = createFakeServices();
  services.api.syncAccount.fail();
  const { user } = await signInOnNewPhone(services);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  services.api.syncAccount.restore();

  await user.press(retryButton);

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('lets the user sign out while the server is unreachable', async () => {
  const services = createFakeServices();
  services.api.syncAccount.fail();
  const { user } = await signInOnNewPhone(services);

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
});
