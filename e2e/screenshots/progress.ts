import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createTestAccount } from 'dev/seed/testAccounts';

import { defineScreenshot } from '../harness/defineScreenshot';
import { openTab } from '../harness/pageSteps';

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
    steps: ({ page }) => openTab(page, 'Index'),
  });
}

defineScreenshot('index/skill-sheet', {
  account: ACCOUNTS.free,
  steps: async ({ page }) => {
    await openTab(page, 'Index');
    await page.getByRole('button', { name: /^Biggest opportunity/ }).click();
  },
});
