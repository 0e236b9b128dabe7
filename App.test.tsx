import { screen } from '@testing-library/react-native';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { createNewAccount } from 'dev/seed/createSeedAccount';
import { renderApp } from 'dev/testing/renderApp';

describe('launch', () => {
  it('shows Sign-in without a stored account', async () => {
    await renderApp();

    expect(screen.getByLabelText('E-mail')).toBeOnTheScreen();
  });

  it('opens the stored account without a connection', async () => {
    const services = createFakeServices();
    services.connectivity.setOnline(false);

    await renderApp({ services, account: createNewAccount() });

    expect(
      screen.getByText('Where do you want to sound your best?'),
    ).toBeOnTheScreen();
  });

  it('hides the splash screen once the first screen has rendered', async () => {
    const { services } = await renderApp();

    expect(services.device.isSplashScreenVisible()).toBe(false);
  });
});

describe('when storage cannot be read at launch', () => {
  const readError = new Error('Storage is locked');

  function renderFailingApp() {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const services = createFakeServices();
    services.keyValueStorage.setReadError(readError);
    return renderApp({ services });
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces the splash screen with the error screen', async () => {
    const { services } = await renderFailingApp();

    expect(
      screen.getByRole('heading', { name: 'Something went wrong' }),
    ).toBeOnTheScreen();
    expect(services.device.isSplashScreenVisible()).toBe(false);
  });

  it('reports the error', async () => {
    const { services } = await renderFailingApp();

    expect(services.crashReporter.errors).toEqual([readError]);
  });

  it('launches on a retry', async () => {
    const { services, user } = await renderFailingApp();
    services.keyValueStorage.setReadError(null);

    await user.press(screen.getByRole('button', { name: 'Try again' }));

    expect(await screen.findByLabelText('E-mail')).toBeOnTheScreen();
  });
});
