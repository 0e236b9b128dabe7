import type { Page } from '@playwright/test';

import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createTestAccount } from 'dev/seed/testAccounts';

import { defineScreenshot } from '../harness/defineScreenshot';

function openIndex(page: Page): Promise<void> {
  return page.getByRole('tab', { name: 'Index' }).click();
}

const ACCOUNTS = {
  locked: createTestAccount('two-sessions'),
  free: createTestAccount('free'),
  'pro-first-week': createSeedAccount({
    user: createSubscription('trial'),
    sessions: createTestAccount('free').sessions.slice(-3),
  }),
  'pro-trends': createTestAccount('pro'),
};

for (const [name, account] of Object.entries(ACCOUNTS)) {
  defineScreenshot(`index/${name}`, {
    account,
    isScrollable: name !== 'locked',
    steps: ({ page }) => openIndex(page),
  });
}

defineScreenshot('index/skill-sheet', {
  account: ACCOUNTS.free,
  steps: async ({ page }) => {
    await openIndex(page);
    await page.getByRole('button', { name: /^Biggest opportunity/ }).click();
  },
});
