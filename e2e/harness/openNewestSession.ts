import type { Page } from '@playwright/test';

export async function openNewestSession(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: / · / }).first().click();
}
