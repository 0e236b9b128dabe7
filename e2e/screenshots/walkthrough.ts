import { createSeedAccount } from 'dev/seed/createSeedAccount';
import { createFailedSession, createScoredSession } from 'dev/seed/sessions';
import { createScores } from 'domain/scores';
import { WALKTHROUGH_STEPS } from 'domain/user';

import { defineScreenshot } from '../harness/defineScreenshot';

WALKTHROUGH_STEPS.forEach((step, walkthroughStep) => {
  defineScreenshot(`walkthrough/${walkthroughStep + 1}-${step}`, {
    account: createSeedAccount({
      user: { walkthroughStep, walkthroughDone: false },
      sessions:
        walkthroughStep > WALKTHROUGH_STEPS.indexOf('record')
          ? [createScoredSession()]
          : [],
    }),
    steps: ({ page }) => page.getByText('This tour runs once.').waitFor(),
  });
});

defineScreenshot('walkthrough/recording-skipped', {
  account: createSeedAccount({
    user: {
      walkthroughStep: WALKTHROUGH_STEPS.indexOf('word'),
      walkthroughDone: false,
    },
  }),
  steps: ({ page }) => page.getByText('This tour runs once.').waitFor(),
});

const COMPARISON_SESSIONS = {
  above: createScoredSession({ scores: createScores(() => 64) }),
  below: createScoredSession({ scores: createScores(() => 47) }),
  pending: createFailedSession('scoring_failed'),
};

for (const [name, session] of Object.entries(COMPARISON_SESSIONS)) {
  defineScreenshot(`walkthrough/comparison-${name}`, {
    account: createSeedAccount({
      user: { walkthroughDone: false },
      sessions: [session],
    }),
    steps: ({ page }) =>
      page.getByRole('button', { name: 'See how you compare' }).click(),
  });
}
