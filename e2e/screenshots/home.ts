import { createSeedAccount } from 'dev/seed/createSeedAccount';
import {
  createFailedSession,
  createQueuedSession,
  createScoredSession,
  createSpunDraw,
} from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';

import {
  defineScreenshot,
  type ScreenshotState,
} from '../harness/defineScreenshot';

function defineHomeScreenshot(name: string, state: ScreenshotState): void {
  defineScreenshot(`home/${name}`, {
    steps: ({ page }) => page.getByText('Good morning').waitFor(),
    ...state,
  });
}

const { sessions: eightWeekSessions } = createTestAccount('free');

defineHomeScreenshot('not-spun-locked', {
  account: createTestAccount('two-sessions'),
});

defineHomeScreenshot('spun', {
  account: createSeedAccount({ draws: [createSpunDraw()] }),
});

defineHomeScreenshot('pending', {
  account: createSeedAccount({ sessions: [createQueuedSession()] }),
  configure: services => services.api.analyseSession.hold(),
});

defineHomeScreenshot('failed', {
  account: createSeedAccount({
    sessions: [createFailedSession('scoring_failed')],
  }),
});

defineHomeScreenshot('scored-unlocked', {
  account: createSeedAccount({
    sessions: [...eightWeekSessions, createScoredSession()],
  }),
});

defineHomeScreenshot('streak-lost', {
  account: createSeedAccount({ sessions: eightWeekSessions.slice(0, -2) }),
});

defineHomeScreenshot('late-result', {
  account: createSeedAccount({
    sessions: [
      createScoredSession({
        date: '2027-01-13',
        receivedAt: Date.parse('2027-01-14T08:00:00Z'),
      }),
    ],
  }),
  steps: ({ page }) => page.getByText('Your feedback is ready').waitFor(),
});

defineHomeScreenshot('offline', {
  account: createSeedAccount({ sessions: [createQueuedSession()] }),
  configure: services => services.connectivity.setOnline(false),
});

defineHomeScreenshot('word-sheet', {
  account: createSeedAccount(),
  steps: ({ page }) => page.getByRole('button', { name: 'Daily Word' }).click(),
});

defineHomeScreenshot('insight-sheet', {
  account: createSeedAccount(),
  steps: ({ page }) =>
    page.getByRole('button', { name: 'Daily Insight' }).click(),
});

defineHomeScreenshot('reminder-offer', {
  account: createSeedAccount({ sessions: [createScoredSession()] }),
});
