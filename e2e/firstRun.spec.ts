import { createSeedAccount } from 'dev/seed/createSeedAccount';

import { expect, test } from './harness/fixtures';
import type { Phone } from './harness/Phone';
import { getReplayButton } from './harness/practiceSteps';
import { recordAnswer } from './harness/recordingSteps';
import {
  completeGoals,
  createEmailAddress,
  signInToAccount,
  signInWithCode,
} from './harness/signInSteps';

function expectDoneStepCount(phone: Phone, expectedCount: number) {
  return expect(phone.getByText('Step done')).toHaveCount(expectedCount);
}

/** A sheet stays in the page during its closing animation, and the next one has the same button. */
async function closeSheet(phone: Phone) {
  await phone.pressButton('Got it');
  await phone.page.getByText('Got it').waitFor({ state: 'detached' });
}

test('acceptance check 1: a new account completes the five steps and the Comparison, and a relaunch opens Home', async ({
  phone,
}) => {
  await signInWithCode(phone);
  await completeGoals(phone);
  await expect(phone.getByText('This tour runs once.')).toBeVisible();
  await expect(phone.getByText('0 of 5')).toBeVisible();

  await phone.pressButton('Spin the wheel');
  await phone.pressButton('Spin');
  await phone.getByText('Record my answer').waitFor();
  await phone.pressButton('Back');
  await expectDoneStepCount(phone, 1);

  // The feedback follows the recording, so both steps are done on return.
  await phone.pressButton('Record your answer');
  await phone.pressButton('Allow AI feedback');
  await recordAnswer(phone, 20);
  await getReplayButton(phone).waitFor();
  await phone.pressButton('Back to the tour');
  await expectDoneStepCount(phone, 3);

  await phone.pressButton('Learn the Daily Word');
  await closeSheet(phone);
  await expectDoneStepCount(phone, 4);

  await phone.pressButton('Read the Daily Insight');
  await closeSheet(phone);
  await expectDoneStepCount(phone, 5);

  await phone.pressButton('See how you compare');
  await expect(
    phone.getByText(/^You start \d+ points above the average speaker$/),
  ).toBeVisible();
  await phone.pressButton('Go to Home');
  await phone.getByText('Done for today').waitFor();

  await phone.launchApp();

  await expect(phone.getByText('Done for today')).toBeVisible();
  await expect(phone.getByText('This tour runs once.')).toBeHidden();
});

test('shows no tour on a second phone after it was finished on the first', async ({
  phone,
  openPhone,
}) => {
  const email = createEmailAddress();
  await signInToAccount(
    phone,
    createSeedAccount({ user: { email, walkthroughDone: false } }),
  );
  await phone.pressButton('See how you compare');
  const syncResponse = phone.page.waitForResponse(response =>
    /"walkthroughDone":true/.test(response.request().postData() ?? ''),
  );
  await phone.pressButton('Go to Home');
  await syncResponse;

  const secondPhone = await openPhone();
  await signInWithCode(secondPhone, email);

  await expect(secondPhone.getByText('Good morning')).toBeVisible();
});
