import { screen } from '@testing-library/react-native';

import type { FakeServices } from 'dev/fakes/createFakeServices';
import {
  createSeedAccount,
  type SeedAccountOptions,
} from 'dev/seed/createSeedAccount';

import { renderApp } from './renderApp';

/** Renders the app and opens the newest session from History. */
export async function openFeedback(
  options: SeedAccountOptions,
  services?: FakeServices,
) {
  const app = await renderApp({
    account: createSeedAccount(options),
    services,
  });
  await app.user.press(screen.getByRole('tab', { name: 'History' }));
  const [newestRow] = screen.getAllByRole('button', { name: / · / });
  if (!newestRow) {
    throw new Error('options.sessions must not be empty');
  }
  await app.user.press(newestRow);
  return app;
}
