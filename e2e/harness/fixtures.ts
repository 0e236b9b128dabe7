import {
  type BrowserContext,
  expect,
  test as baseTest,
} from '@playwright/test';

import { DEFAULT_NOW } from 'dev/fakes/createFakeClock';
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

export const test = baseTest.extend<Fixtures>({
  async openPhone({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const errorLists: string[][] = [];
    await setServerTime(DEFAULT_NOW);

    await provide(async () => {
      const { serverTime } = await getBackendStatus();
      const clockOffsetMs = serverTime - Date.now();
      const context = await browser.newContext();
      contexts.push(context);
      const phone = new Phone(await context.newPage());
      errorLists.push(collectPageErrors(phone.page));
      await phone.launchApp();
      await phone.updateSettings({ clockOffsetMs });
      return phone;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(errorLists.flat(), 'errors in the page').toEqual([]);
  },

  phone: async ({ openPhone }, provide) => provide(await openPhone()),
});

export { expect };
