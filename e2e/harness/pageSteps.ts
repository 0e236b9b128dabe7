import type { Page } from '@playwright/test';

export type TabName = 'Home' | 'Index' | 'History' | 'Settings';

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: TabName): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
