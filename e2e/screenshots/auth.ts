import type { Page } from '@playwright/test';

import { SIGN_IN_CODE } from 'dev/fakes/server/createSignInHandlers';
import { createSeedAccount, DEFAULT_EMAIL } from 'dev/seed/createSeedAccount';

import {
  defineScreenshot,
  type ScreenshotContext,
} from '../harness/defineScreenshot';

async function submitEmail(page: Page, email = DEFAULT_EMAIL) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'E-mail me a code' }).click();
}

async function enterCode(page: Page, code: string) {
  await submitEmail(page);
  await page.getByLabel('Six-digit code').fill(code);
}

async function resendCode({ page, services }: ScreenshotContext) {
  await services.evaluate(({ clock }) => clock.advanceBy(30_000));
  await page.getByRole('button', { name: 'Send a new code' }).click();
}

async function signInOnNewPhone({ page, services }: ScreenshotContext) {
  await services.evaluate(({ server }, account) => {
    server.addAccount(account);
  }, createSeedAccount());
  await enterCode(page, SIGN_IN_CODE);
}

defineScreenshot('auth/sign-in-empty', {
  steps: ({ page }) => page.getByText('E-mail me a code').waitFor(),
});

defineScreenshot('auth/sign-in-invalid', {
  steps: async ({ page }) => {
    await submitEmail(page, 'sam@example');
    await page.getByText('Enter an address').waitFor();
  },
});

defineScreenshot('auth/sign-in-sending', {
  configure: ({ api }) => api.requestCode.hold(),
  steps: async ({ page }) => {
    await submitEmail(page);
    await page.getByText('Sending your code').waitFor();
  },
});

defineScreenshot('auth/sign-in-unreachable', {
  configure: ({ api }) => api.requestCode.fail(),
  steps: async ({ page }) => {
    await submitEmail(page);
    await page.getByText("Can't reach sign-in").waitFor();
  },
});

defineScreenshot('auth/sign-in-rate-limited', {
  configure: ({ api }) =>
    api.requestCode.respondWith({
      status: 'rate_limited',
      retryAfterSec: 1500,
    }),
  steps: async ({ page }) => {
    await submitEmail(page);
    await page.getByText('Too many codes').waitFor();
  },
});

defineScreenshot('auth/code-countdown', {
  steps: ({ page }) => enterCode(page, '482'),
});

defineScreenshot('auth/code-checking', {
  configure: ({ api }) => api.verifyCode.hold(),
  steps: async ({ page }) => {
    await enterCode(page, SIGN_IN_CODE);
    await page.getByText('Checking your code').waitFor();
  },
});

defineScreenshot('auth/code-wrong', {
  steps: async ({ page }) => {
    await enterCode(page, '000000');
    await page.getByText("That code isn't right").waitFor();
  },
});

defineScreenshot('auth/code-expired', {
  steps: async ({ page, services }) => {
    await enterCode(page, '');
    await services.evaluate(({ clock }) => clock.advanceBy(600_000));
    await page.getByLabel('Six-digit code').fill(SIGN_IN_CODE);
    await page.getByText('That code has expired').waitFor();
  },
});

defineScreenshot('auth/code-too-many-attempts', {
  configure: ({ api }) =>
    api.verifyCode.respondWith({ status: 'too_many_attempts' }),
  steps: async ({ page }) => {
    await enterCode(page, '000000');
    await page.getByText('Too many tries').waitFor();
  },
});

defineScreenshot('auth/code-unreachable', {
  configure: ({ api }) => api.verifyCode.fail(),
  steps: async ({ page }) => {
    await enterCode(page, SIGN_IN_CODE);
    await page.getByText("Can't reach sign-in").waitFor();
  },
});

defineScreenshot('auth/code-rate-limited', {
  steps: async ({ page, services }) => {
    await enterCode(page, '');
    await services.evaluate(({ api }) =>
      api.requestCode.respondWith({
        status: 'rate_limited',
        retryAfterSec: 1500,
      }),
    );
    await resendCode({ page, services });
    await page.getByText('Too many codes').waitFor();
  },
});

defineScreenshot('auth/code-resent', {
  steps: async ({ page, services }) => {
    await enterCode(page, '');
    await resendCode({ page, services });
    await page.getByText('A new code is on its way').waitFor();
  },
});

defineScreenshot('auth/restoring', {
  configure: ({ api }) => api.syncAccount.hold(),
  steps: async context => {
    await signInOnNewPhone(context);
    await context.page.getByText('Welcome back').waitFor();
  },
});

defineScreenshot('auth/restoring-unreachable', {
  configure: ({ api }) => api.syncAccount.fail(),
  steps: async context => {
    await signInOnNewPhone(context);
    await context.page.getByText("We can't reach your account").waitFor();
  },
});
