import { expect, type Page, test } from '@playwright/test';

import { PHONE_SIZES } from 'dev/preview/phone/phoneSizes';

import { collectPageErrors } from './collectPageErrors';

interface ScreenshotHost {
  page: Page;
  /** The page errors since the last `resetHost`. */
  errors: string[];
}

/** Loading the modules costs several times more than a launch, so a worker's states share one page. */
export const screenshotTest = test.extend<object, { host: ScreenshotHost }>({
  host: [
    async ({ browser }, provide, { project }) => {
      const page = await browser.newPage(project.use);
      page.setDefaultTimeout(project.use.actionTimeout ?? 0);
      await provide({ page, errors: collectPageErrors(page) });
    },
    { scope: 'worker' },
  ],
});

/** Closes the previous state's app. Reanimated reads Reduce Motion once, so changing it needs a page load. */
export async function resetHost(
  { page, errors }: ScreenshotHost,
  reducedMotion: 'reduce' | 'no-preference',
): Promise<void> {
  const isReusable = await page.evaluate(
    query => 'screenshotHost' in window && matchMedia(query).matches,
    `(prefers-reduced-motion: ${reducedMotion})`,
  );
  if (isReusable) {
    await page.evaluate(() => window.screenshotHost.closeApp());
  }
  errors.length = 0;
  await page.emulateMedia({ colorScheme: 'light', reducedMotion });
  await page.setViewportSize(PHONE_SIZES.regular);
  if (!isReusable) {
    await page.goto('/screenshot.html', { timeout: 0 });
    expect(errors, 'errors while loading the app').toEqual([]);
  }
}
