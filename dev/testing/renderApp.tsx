import { act, render, userEvent } from '@testing-library/react-native';

import {
  createFakeServices,
  type FakeServices,
} from 'dev/fakes/createFakeServices';
import { signInToAccount } from 'dev/fakes/signInToAccount';
import type { SeedAccount } from 'dev/seed/createSeedAccount';

import { App } from '../../App';

interface RenderAppOptions {
  /** Without it the app starts from what `services` has stored: signed out, for new services. */
  account?: SeedAccount;
  services?: FakeServices;
}

async function launchApp(services: FakeServices) {
  const view = render(<App services={services} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  return view;
}

/**
 * Renders the whole app on the fakes. It turns on Jest's fake timers, which `findBy…`
 * and `waitFor` advance, so no result depends on the speed of the machine.
 */
export async function renderApp({
  account,
  services = createFakeServices(),
}: RenderAppOptions = {}) {
  jest.useFakeTimers();
  if (account) {
    await signInToAccount(services, account);
  }
  let view = await launchApp(services);

  return {
    services,
    user: userEvent.setup(),
    /** Advances the injected clock and the timers together. */
    async advanceTime(durationMs: number): Promise<void> {
      services.clock.advanceBy(durationMs);
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    },
    /** Starts the app again on the same storage, files and server. */
    async relaunchApp(): Promise<void> {
      view.unmount();
      view = await launchApp(services);
    },
  };
}
