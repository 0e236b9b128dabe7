import type { Page } from '@playwright/test';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createFailedSession, createQueuedSession } from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';

import {
  defineScreenshot,
  type ScreenshotState,
} from '../harness/defineScreenshot';
import { openTab } from '../harness/pageSteps';
import { swipeLeft } from '../harness/swipeLeft';

const SWIPED_ROW_INDEX = 2;

async function swipeRow(page: Page): Promise<void> {
  await openTab(page, 'History');
  await swipeLeft(
    page.getByRole('button', { name: / · / }).nth(SWIPED_ROW_INDEX),
  );
}

const listState: ScreenshotState = {
  account: createSeedAccount({
    sessions: [
      ...createTestAccount('free').sessions.slice(0, -1),
      createFailedSession('scoring_failed', {
        date: '2027-01-13',
        challengeId: 'pitching-pace-3-a',
      }),
      createQueuedSession(),
    ],
  }),
  configure: services => services.connectivity.setOnline(false),
};

defineScreenshot('history/empty', {
  account: createSeedAccount(),
  steps: ({ page }) => openTab(page, 'History'),
});
defineScreenshot('history/list', {
  ...listState,
  steps: ({ page }) => openTab(page, 'History'),
});
defineScreenshot('history/swiped', {
  ...listState,
  steps: ({ page }) => swipeRow(page),
});
defineScreenshot('history/confirmation', {
  ...listState,
  steps: async ({ page }) => {
    await swipeRow(page);
    await page
      .getByText('Delete', { exact: true })
      .nth(SWIPED_ROW_INDEX)
      .click();
  },
});
