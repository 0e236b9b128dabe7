import { createSeedAccount } from 'dev/seed/createSeedAccount';

import { expect, test } from './harness/fixtures';
import { getReplayButton, openRecordFromHome } from './harness/practiceSteps';
import { recordAnswer } from './harness/recordingSteps';
import { signInToAccount } from './harness/signInSteps';

test.beforeEach(async ({ phone }) => {
  await signInToAccount(phone, createSeedAccount());
});

test('acceptance check 6: 240 words in 120 s show 120 wpm, the good band and 5 fillers with their list', async ({
  phone,
}) => {
  await phone.updateSettings({ answer: 'steady' });
  await openRecordFromHome(phone);

  await recordAnswer(phone, 120);

  await expect(phone.page.getByLabel(/^120 words a minute$/)).toBeVisible();
  await expect(phone.getByText(/^Good$/)).toBeVisible();
  await expect(phone.page.getByLabel(/^5 in 2:00$/)).toBeVisible();
  await expect(phone.getByText('×')).toHaveText(['um × 3', 'you know × 2']);
});

test('acceptance check 10: an offline recording is pending, and its feedback appears on reconnect without a tap', async ({
  phone,
}) => {
  await phone.updateSettings({ isOnline: false });
  await openRecordFromHome(phone);
  await recordAnswer(phone, 20);
  await phone.pressButton('Back to Home');
  await expect(phone.getByText('Recorded · Pending')).toBeVisible();
  await phone.pressButton('See my session');
  await expect(phone.getByText('Will analyse when online')).toBeVisible();

  await phone.updateSettings({ isOnline: true });

  await expect(getReplayButton(phone)).toBeVisible();
});

test('scores the kept recording on retry after a failed analysis', async ({
  phone,
}) => {
  await phone.updateSettings({ aiFailure: 'invalid_json' });
  await openRecordFromHome(phone);
  await recordAnswer(phone, 20);
  await expect(phone.getByText('Feedback failed')).toBeVisible();
  await phone.updateSettings({ aiFailure: null });

  await phone.pressButton('Try again');

  await expect(getReplayButton(phone)).toBeVisible();
});
