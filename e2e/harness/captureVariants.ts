import path from 'node:path';

import type { Page } from '@playwright/test';

import { PHONE_SIZES } from 'dev/preview/phone/phoneSizes';

export const SCREENSHOT_DIRECTORY = path.resolve(
  __dirname,
  '../../screenshots',
);

const VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: PHONE_SIZES.regular },
  { name: 'dark', colorScheme: 'dark', viewport: PHONE_SIZES.regular },
  { name: 'small', colorScheme: 'light', viewport: PHONE_SIZES.small },
] as const;

const MAX_FULL_HEIGHT = 2600;

/** Waits for 8 frames without a DOM change, and for at most 90 frames of an endless animation. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document.body, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    for (let frame = 0; frame < 90 && stableFrameCount < 8; frame += 1) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  });
}

function measureScrollRange(page: Page): Promise<number> {
  return page.evaluate(() => {
    const ranges = [...document.querySelectorAll('div')]
      .filter(
        element =>
          getComputedStyle(element).overflowY === 'auto' &&
          !element.closest('[aria-hidden="true"]'),
      )
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...ranges);
  });
}

async function captureVariant(
  page: Page,
  stateName: string,
  variantName: string,
): Promise<void> {
  await waitForStableLayout(page);
  await page.screenshot({
    path: path.join(SCREENSHOT_DIRECTORY, `${stateName}.${variantName}.png`),
  });
}

export async function captureVariants(
  page: Page,
  stateName: string,
): Promise<void> {
  for (const { name, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await captureVariant(page, stateName, name);
  }
}

/** Captures the `full` variant, on a phone that is tall enough to need no scrolling. */
export async function captureFullHeight(
  page: Page,
  stateName: string,
): Promise<void> {
  const { width, height } = PHONE_SIZES.regular;
  await page.setViewportSize({ width, height });
  await waitForStableLayout(page);
  const fullHeight = height + (await measureScrollRange(page));
  await page.setViewportSize({
    width,
    height: Math.min(fullHeight, MAX_FULL_HEIGHT),
  });
  await captureVariant(page, stateName, 'full');
}
