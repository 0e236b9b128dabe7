import { expect, test } from '@playwright/test';

import { createEmailAddress } from './harness/signInSteps';

test.use({ viewport: { width: 1440, height: 920 } });

test.beforeEach(({ page }) => page.goto('/', { timeout: 0 }));

test('shows a code that signs the app in', async ({ page }) => {
  const app = page.frameLocator('iframe');
  const email = createEmailAddress();
  await app.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await app.getByRole('button', { name: 'E-mail me a code' }).click();
  await page.getByText(`Latest code, sent to ${email}`).waitFor();

  await app
    .getByLabel('Six-digit code')
    .fill(await page.getByLabel('Latest sign-in code').innerText());

  await expect(
    app.getByText('Where do you want to sound your best?'),
  ).toBeVisible();
});

test('signs in to a test login with one tap', async ({ page }) => {
  await page.getByRole('button', { name: 'Two sessions' }).click();

  await expect(
    page.frameLocator('iframe').getByText('Unlocks after 1 more session'),
  ).toBeVisible();
});
