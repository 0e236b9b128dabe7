import { createSeedAccount } from 'dev/seed/createSeedAccount';

import { expect, test } from './harness/fixtures';
import { signInToAccount } from './harness/signInSteps';

const LOCKED_FEATURE = 'Get every challenge with Pro';

test.beforeEach(async ({ phone }) => {
  await signInToAccount(phone, createSeedAccount());
  await phone.pressButton('Spin the wheel');
  await phone.pressButton(LOCKED_FEATURE);
});

test('a free trial unlocks Pro challenges', async ({ phone }) => {
  await phone.pressButton('Start free trial');
  await phone.pressButton('Back to my challenge');

  await expect(phone.getByText('You get one spin a day.')).toBeVisible();
  await expect(phone.getByText(LOCKED_FEATURE)).toBeHidden();
});

test("Restore unlocks Pro challenges with another account's purchase", async ({
  phone,
}) => {
  const controls = await phone.getControls();
  await controls.evaluate(({ services }) =>
    services.billing.setStatus('active'),
  );

  await phone.pressButton('Restore');

  await expect(phone.getByText('You get one spin a day.')).toBeVisible();
  await expect(phone.getByText(LOCKED_FEATURE)).toBeHidden();
});
