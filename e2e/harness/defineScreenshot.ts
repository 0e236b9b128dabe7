import { expect, type JSHandle, type Page } from '@playwright/test';

import type { FakeServices } from 'dev/fakes/createFakeServices';
import type { SeedAccount } from 'dev/seed/createSeedAccount';

import { captureFullHeight, captureVariants } from './captureVariants';
import { resetHost, screenshotTest } from './screenshotTest';

export interface ScreenshotContext {
  page: Page;
  /** The fakes in the page: `services.evaluate(fakes => fakes.recorder.advanceBy(42))`. */
  services: JSHandle<FakeServices>;
}

export interface ScreenshotState {
  /** Without it the app starts signed out. */
  account?: SeedAccount;
  /** Runs in the page before launch, so it cannot use variables of the calling file. */
  configure?: (services: FakeServices) => void;
  /** Acts as the user, and ends by waiting for something that only this state shows. */
  steps?: (context: ScreenshotContext) => Promise<unknown>;
  /** Adds the `full` variant, which shows the whole scrolling content. */
  isScrollable?: boolean;
  /** Turns Reduce Motion off, for a state in the middle of an animation. */
  isAnimated?: boolean;
  /** The state is the result of an error that is logged or sent to the crash reporter. */
  isErrorExpected?: boolean;
}

async function launchApp(
  page: Page,
  { account, configure }: ScreenshotState,
): Promise<JSHandle<FakeServices>> {
  const services = await page.evaluateHandle(() =>
    window.screenshotHost.createFakeServices(),
  );
  if (account) {
    await services.evaluate(
      (fakes, seed) => window.screenshotHost.signInToAccount(fakes, seed),
      account,
    );
  }
  if (configure) {
    await services.evaluate(configure);
  }
  await services.evaluate(fakes => window.screenshotHost.launchApp(fakes));
  return services;
}

/** Registers a state that is written to `screenshots/<area>/<state>.<variant>.png`. */
export function defineScreenshot(
  name: `${string}/${string}`,
  state: ScreenshotState = {},
): void {
  screenshotTest(name, async ({ host }) => {
    const { page, errors } = host;
    await resetHost(host, state.isAnimated ? 'no-preference' : 'reduce');
    try {
      const services = await launchApp(page, state);
      await state.steps?.({ page, services });
      // Moves the pointer off the last control, which would show its hover style.
      await page.mouse.move(0, 0);
      await captureVariants(page, name);
      if (state.isScrollable) {
        await captureFullHeight(page, name);
      }
      errors.push(
        ...(await services.evaluate(({ crashReporter }) =>
          crashReporter.errors.map(String),
        )),
      );
    } finally {
      if (!state.isErrorExpected) {
        expect.soft(errors, 'errors in the page').toEqual([]);
      }
    }
  });
}
