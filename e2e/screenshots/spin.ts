import type { Page } from '@playwright/test';

import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createScoredSession, createSpunDraw } from 'dev/seed/sessions';

import { defineScreenshot } from '../harness/defineScreenshot';

function openWheel(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Spin the wheel' }).click();
}

async function spinWheel(page: Page): Promise<void> {
  await openWheel(page);
  await page.getByRole('button', { name: 'Spin', exact: true }).click();
}

/** Gives every frame the same timestamp until the next page load, so all variants show one instant. */
function freezeAnimations(page: Page): Promise<void> {
  return page.evaluate(() => {
    const timestamp = performance.now();
    const requestFrame = window.requestAnimationFrame;
    window.requestAnimationFrame = callback =>
      requestFrame(() => callback(timestamp));
  });
}

defineScreenshot('spin/wheel', {
  account: createSeedAccount(),
  steps: ({ page }) => openWheel(page),
});

defineScreenshot('spin/spinning', {
  account: createSeedAccount(),
  isAnimated: true,
  steps: async ({ page }) => {
    await spinWheel(page);
    await page.waitForTimeout(500);
    await freezeAnimations(page);
  },
});

defineScreenshot('spin/revealed', {
  account: createSeedAccount(),
  steps: async ({ page }) => {
    await spinWheel(page);
    await page.getByText('A shape for your answer').waitFor();
  },
});

defineScreenshot('spin/already-spun', {
  account: createSeedAccount({
    draws: [createSpunDraw()],
    sessions: [createScoredSession({ date: '2027-01-13' })],
  }),
  steps: async ({ page }) => {
    await page.getByRole('button', { name: 'Open my challenge' }).click();
    await page.getByText('Your tip from last time').waitFor();
  },
});
