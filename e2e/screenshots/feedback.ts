import {
  createSeedAccount,
  createSubscription,
  type SeedAccountOptions,
} from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
} from 'dev/seed/sessions';

import {
  defineScreenshot,
  type ScreenshotState,
} from '../harness/defineScreenshot';
import { openNewestSession } from '../harness/openNewestSession';

function defineFeedbackScreenshot(
  name: string,
  options: SeedAccountOptions,
  state?: ScreenshotState,
): void {
  defineScreenshot(`feedback/${name}`, {
    account: createSeedAccount(options),
    steps: ({ page }) => openNewestSession(page),
    ...state,
  });
}

const queued = { sessions: [createQueuedSession()] };
const proUser = createSubscription('active');
const scoredSessions = [
  createScoredSession({ date: '2027-01-13', scores: { pace: 75 } }),
  createScoredSession(),
];
const secondAttempt = createScoredSession({
  id: 'second-attempt',
  createdAt: Date.parse('2027-01-14T09:00:00Z'),
  durationSec: 88,
  fillerTotal: 2,
  scores: { confidence: 79, presence: 68, charisma: 67 },
});

defineFeedbackScreenshot('uploading', queued, {
  configure: services => services.mediaStore.upload.hold(),
  steps: async ({ page, services }) => {
    await openNewestSession(page);
    await services.evaluate(({ mediaStore }) =>
      mediaStore.upload.requests[0]?.onProgress?.(0.6),
    );
  },
});
defineFeedbackScreenshot('analysing', queued, {
  configure: services => services.api.analyseSession.hold(),
});
defineFeedbackScreenshot('offline', queued, {
  configure: services => services.connectivity.setOnline(false),
});
defineFeedbackScreenshot('consent-required', {
  ...queued,
  user: { aiConsentAt: null },
});
defineFeedbackScreenshot('failed', {
  sessions: [createFailedSession('scoring_failed')],
});
defineFeedbackScreenshot('no-speech', {
  sessions: [createFailedSession('no_speech')],
});
defineFeedbackScreenshot('saved-not-scored', {
  sessions: [createFailedSession('quota_exceeded')],
});
defineFeedbackScreenshot(
  'scored-free',
  { sessions: scoredSessions },
  { isScrollable: true },
);
defineFeedbackScreenshot(
  'scored-pro',
  { user: proUser, sessions: scoredSessions },
  { isScrollable: true },
);
defineFeedbackScreenshot(
  'no-fillers',
  { sessions: [createScoredSession({ fillerTotal: 0 })] },
  {
    steps: async ({ page }) => {
      await openNewestSession(page);
      await page.getByText('Not a single filler').scrollIntoViewIfNeeded();
    },
  },
);
defineFeedbackScreenshot('compared', {
  user: proUser,
  sessions: [...scoredSessions, secondAttempt],
});
