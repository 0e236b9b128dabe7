import type { Page } from '@playwright/test';

import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createQueuedSession } from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';

import {
  defineScreenshot,
  type ScreenshotState,
} from '../harness/defineScreenshot';
import { openTab } from '../harness/pageSteps';

async function openSettings(page: Page, buttonNames: string[]): Promise<void> {
  await openTab(page, 'Settings');
  for (const name of buttonNames) {
    await page.getByRole('button', { name }).click();
  }
}

function defineSettingsScreenshot(
  name: string,
  buttonNames: string[],
  state?: ScreenshotState,
): void {
  defineScreenshot(`settings/${name}`, {
    account: createSeedAccount({ user: { reminderTime: '08:30' } }),
    steps: ({ page }) => openSettings(page, buttonNames),
    ...state,
  });
}

defineSettingsScreenshot('free', [], { account: createTestAccount('free') });
defineSettingsScreenshot('trial', [], {
  account: createSeedAccount({ user: createSubscription('trial') }),
});
defineSettingsScreenshot('active', [], { account: createTestAccount('pro') });
defineSettingsScreenshot('expired', [], {
  account: createTestAccount('expired'),
});
defineSettingsScreenshot('reminder-off', ['Daily reminder'], {
  account: createSeedAccount(),
});
defineSettingsScreenshot('reminder-picker', ['Daily reminder', 'Time']);
defineSettingsScreenshot('notifications-denied', ['Daily reminder'], {
  configure: services =>
    services.permissions.setStatus('notifications', 'denied'),
});
defineSettingsScreenshot('widget-help', ['Daily Word widget']);
defineSettingsScreenshot('privacy', ['Privacy and your data']);
defineSettingsScreenshot('sign-out-warning', ['Sign out'], {
  account: createSeedAccount({ sessions: [createQueuedSession()] }),
  configure: services => services.connectivity.setOnline(false),
});
defineSettingsScreenshot('delete-confirmation', ['Delete account'], {
  account: createTestAccount('pro'),
});
defineSettingsScreenshot(
  'delete-failure',
  ['Delete account', 'Delete everything'],
  { configure: services => services.connectivity.setOnline(false) },
);
