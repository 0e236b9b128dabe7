import { CHALLENGES } from 'content/catalogue';
import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createFailedSession, createSpunDraw } from 'dev/seed/sessions';
import { createTestAccount } from 'dev/seed/testAccounts';

import { defineScreenshot } from '../harness/defineScreenshot';
import { openTab } from '../harness/pageSteps';

const LONG_EMAIL =
  'alexandria.montgomery-featherstonehaugh@students.example.ac.uk';

function findLongestChallengeId(field: 'title' | 'prompt'): string {
  return CHALLENGES.reduce((longest, challenge) =>
    challenge[field].length > longest[field].length ? challenge : longest,
  ).id;
}

defineScreenshot('long-content/word', {
  account: createSeedAccount(),
  configure: ({ clock }) => clock.setNow(Date.parse('2027-09-01T14:00:00Z')),
  steps: ({ page }) => page.getByText('inadvertently').waitFor(),
  isScrollable: true,
});

defineScreenshot('long-content/insight', {
  account: createTestAccount('three-years', '2027-08-08'),
  configure: ({ clock }) => clock.setNow(Date.parse('2027-08-08T14:00:00Z')),
  steps: ({ page }) => page.getByText('In a round of introductions').waitFor(),
  isScrollable: true,
});

defineScreenshot('long-content/prompt', {
  account: createSeedAccount({
    draws: [createSpunDraw({ challengeId: findLongestChallengeId('prompt') })],
  }),
  steps: ({ page }) =>
    page.getByRole('button', { name: 'Open my challenge' }).click(),
});

defineScreenshot('long-content/title', {
  account: createSeedAccount({
    sessions: [
      createFailedSession('quota_exceeded', {
        challengeId: findLongestChallengeId('title'),
      }),
    ],
  }),
  steps: ({ page }) => openTab(page, 'History'),
});

defineScreenshot('long-content/trend', {
  account: createTestAccount('three-years'),
  steps: async ({ page }) => {
    await openTab(page, 'Index');
    await page.getByRole('radio', { name: /^Pace/ }).click();
  },
});

defineScreenshot('long-content/email-settings', {
  account: createSeedAccount({
    user: { email: LONG_EMAIL, ...createSubscription('active') },
  }),
  steps: ({ page }) => openTab(page, 'Settings'),
});

defineScreenshot('long-content/email-code', {
  steps: async ({ page }) => {
    await page.getByRole('textbox').fill(LONG_EMAIL);
    await page.getByRole('button', { name: 'E-mail me a code' }).click();
    await page.getByText('Check your e-mail').waitFor();
  },
});
