import { createHistory } from 'dev/seed/createHistory';
import { createSeedAccount } from 'dev/seed/createSeedAccount';

import { expect, test } from './harness/fixtures';
import { signInToAccount } from './harness/signInSteps';

test('a free trial unlocks Pro challenges', async ({ phone }) => {
  await signInToAccount(phone, createSeedAccount());
  await phone.pressButton('Spin the wheel');
  await phone.pressButton('Get every challenge with Pro');

  await phone.pressButton('Start free trial');
  await phone.pressButton('Back to my challenge');

  await expect(phone.getByText('You get one spin a day.')).toBeVisible();
  await expect(phone.getByText('Get every challenge with Pro')).toBeHidden();
});

test('acceptance check 12: Index trends open the Paywall for a free user, and Restore with an active subscription opens the trends', async ({
  phone,
}) => {
  await signInToAccount(
    phone,
    createSeedAccount({ sessions: createHistory({ dayCount: 7 }) }),
  );
  await phone.openTab('Index');
  await phone.pressButton('See my trends');
  await expect(
    phone.getByText('Watch every score grow, week by week'),
  ).toBeVisible();
  const controls = await phone.getControls();
  await controls.evaluate(({ services }) =>
    services.billing.setStatus('active'),
  );

  await phone.pressButton('Restore');

  await expect(
    phone.page.getByRole('img', { name: 'Overall by week' }),
  ).toBeVisible();
});
