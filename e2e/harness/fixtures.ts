import {
  type BrowserContext,
  expect,
  test as baseTest,
} from '@playwright/test';

import { DEFAULT_NOW } from 'dev/fakes/createFakeClock';
import { getLoopbackUrl, PORTS } from 'dev/ports';
import { SETTINGS_STORAGE_KEY } from 'dev/preview/PreviewSettings';
import {
  getBackendStatus,
  setServerTime,
} from 'dev/servers/control/controlClient';

import { collectPageErrors } from './collectPageErrors';
import { Phone } from './Phone';

interface Fixtures {
  /** Launches the app on another phone, at the server's time. It resets the simulated failures. */
  openPhone: () => Promise<Phone>;
  /** Launched and signed out, at DEFAULT_NOW. A page error or crash report fails the test. */
  phone: Phone;
}

/** A launch sets the server's clock from the stored settings, so they start at the server's time. */
async function createStorageState() {
  const { serverTime } = await getBackendStatus();
  const value = JSON.stringify({
    state: { clockOffsetMs: serverTime - Date.now() },
  });
  const localStorage = [{ name: SETTINGS_STORAGE_KEY, value }];
  return {
    cookies: [],
    origins: [{ origin: getLoopbackUrl(PORTS.preview), localStorage }],
  };
}

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const errorLists: string[][] = [];
    await setServerTime(DEFAULT_NOW);

    await provide(async () => {
      const context = await browser.newContext({
        storageState: await createStorageState(),
      });
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      errorLists.push(collectPageErrors(phone.page));
      await phone.launchApp();
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errorLists.flat(), 'errors in the page').toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
