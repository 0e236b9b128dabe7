import type { Page } from '@playwright/test';

import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createFailedSession, createScoredSession } from 'dev/seed/sessions';
import { MEDIA_KINDS } from 'domain/media';

import {
  defineScreenshot,
  type ScreenshotState,
} from '../harness/defineScreenshot';
import { openNewestSession } from '../harness/openNewestSession';

async function openReplay(page: Page): Promise<void> {
  await openNewestSession(page);
  await page
    .getByRole('button', { name: /Replay with transcript|Play my recording/ })
    .click();
}

function defineReplayScreenshot(name: string, state: ScreenshotState): void {
  defineScreenshot(`replay/${name}`, {
    account: createSeedAccount({ sessions: [createScoredSession()] }),
    steps: ({ page }) => openReplay(page),
    ...state,
  });
}

for (const mediaKind of MEDIA_KINDS) {
  defineReplayScreenshot(mediaKind, {
    account: createSeedAccount({
      user: createSubscription('active'),
      sessions: [createScoredSession({ mediaKind })],
    }),
    steps: async ({ page }) => {
      await openReplay(page);
      await page.getByText('manager', { exact: true }).click();
    },
  });
  defineReplayScreenshot(`${mediaKind}-not-scored`, {
    account: createSeedAccount({
      sessions: [createFailedSession('scoring_failed', { mediaKind })],
    }),
    steps: async ({ page, services }) => {
      await openReplay(page);
      await page.getByRole('slider').waitFor();
      await services.evaluate(({ player }) => player.playTo(31));
    },
  });
}

defineReplayScreenshot('video-expanded', {
  account: createSeedAccount({
    sessions: [createScoredSession({ mediaKind: 'video' })],
  }),
  steps: async ({ page }) => {
    await openReplay(page);
    await page.getByRole('button', { name: 'Enlarge video' }).click();
  },
});
defineReplayScreenshot('loading', {
  configure: services => services.api.createDownloadUrl.hold(),
});
defineReplayScreenshot('offline', {
  configure: services => services.connectivity.setOnline(false),
});
defineReplayScreenshot('not-found', {
  configure: services =>
    services.api.createDownloadUrl.respondWith({ status: 'not_found' }),
});
