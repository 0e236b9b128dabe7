import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createQueuedSession } from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';
import { createAppStore } from 'store/createAppStore';

import { createFakeServices } from './createFakeServices';
import { signInToAccount } from './signInToAccount';

async function openAccount(seed) {
  const services = createFakeServices();
  await signInToAccount(services, seed);
  const { store, actions } = createAppStore(services);
  await actions.loadAccount();
  return { appActions: actions, ...store.getState().account };
}

it('lets the store open the seeded account from local storage', async () => {
  const { store } = await openAccount(createTestAccount('two-sessions'));

  expect(Object.keys(store.getState().sessions)).toEqual([
    'session-2027-01-12',
    'session-2027-01-13',
  ]);
});

it.each(['audio', 'video'])(
  'lets the upload queue score a queued %s session',
  async mediaKind => {
    const session = createQueuedSession({ mediaKind });
    const { appActions, actions, store } = await openAccount(
      createSeedAccount({ sessions: [session] }),
    );

    const stopBackgroundWork = appActions.startBackgroundWork();
    await actions.syncNow();
    stopBackgroundWork();

    expect(store.getState().sessions[session.id].status).toBe('scored');
  },
);
