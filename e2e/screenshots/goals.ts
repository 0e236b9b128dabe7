import { expect, type Page } from '@playwright/test';

import { PHONE_SIZES } from 'dev/preview/phone/phoneSizes';
import {
  createNewAccount,
  createSeedAccount,
} from 'dev/seed/createSeedAccount';

import { defineScreenshot } from '../harness/defineScreenshot';

async function selectScenarios(page: Page, names: string[]) {
  for (const name of names) {
    await page.getByRole('checkbox', { name }).click();
  }
}

defineScreenshot('goals/empty', {
  account: createNewAccount(),
  steps: ({ page }) => page.getByText('Pick up to three.').waitFor(),
});

defineScreenshot('goals/valid', {
  account: createNewAccount(),
  steps: async ({ page }) => {
    await selectScenarios(page, ['Job interviews', 'Pitching ideas']);
    await page.getByRole('radio', { name: 'Confidence' }).click();
  },
});

defineScreenshot('goals/three-selected', {
  account: createNewAccount(),
  steps: ({ page }) =>
    selectScenarios(page, ['Job interviews', 'Dates', 'Pitching ideas']),
});

defineScreenshot('goals/missing-skill', {
  account: createNewAccount(),
  steps: async ({ page }) => {
    await page.setViewportSize(PHONE_SIZES.small);
    await selectScenarios(page, ['Dates']);
    await page.getByRole('button', { name: 'Continue' }).click();
    await expect(page.getByText('Pick one skill.')).toBeInViewport({
      ratio: 1,
    });
  },
});

defineScreenshot('goals/editing', {
  account: createSeedAccount(),
  configure: () => window.history.replaceState(null, '', '/goals'),
  steps: ({ page }) => page.getByText('Save goals').waitFor(),
});

defineScreenshot('goals/discard-confirmation', {
  account: createSeedAccount(),
  configure: () => window.history.replaceState(null, '', '/goals'),
  steps: async ({ page }) => {
    await selectScenarios(page, ['Dates']);
    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByText('Leave without saving?').waitFor();
  },
});
