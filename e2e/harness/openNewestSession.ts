import type { Page } from '@playwright/test';

import { openTab } from './pageSteps';

export async function openNewestSession(page: Page): Promise<void> {
  await openTab(page, 'History');
  await page.getByRole('button', { name: / · / }).first().click();
}
