import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createScoredSession } from 'dev/seed/sessions';
import { createScores } from 'domain/scores';

import { expect, test } from './harness/fixtures';
import {
  expectDownloadStatus,
  getReplayButton,
  openRecordFromHome,
  requestMedia,
  waitForUploadRequest,
} from './harness/practiceSteps';
import { recordAnswer } from './harness/recordingSteps';
import {
  createEmailAddress,
  signInToAccount,
  signInWithCode,
} from './harness/signInSteps';
import { swipeLeft } from './harness/swipeLeft';

function createSessionWithScore(date: string, score: number) {
  return createScoredSession({
    date,
    durationSec: 20,
    scores: createScores(() => score),
  });
}

test('acceptance check 11: a deleted session leaves History and the index, and its media is not found', async ({
  phone,
}) => {
  const sessionId = 'session-2027-01-13';
  await signInToAccount(
    phone,
    createSeedAccount({
      user: createSubscription('active'),
      sessions: [
        createSessionWithScore('2027-01-10', 60),
        createSessionWithScore('2027-01-11', 60),
        createSessionWithScore('2027-01-12', 60),
        createSessionWithScore('2027-01-13', 100),
      ],
    }),
  );
  await expect(phone.page.getByLabel('Overall index: 70')).toBeVisible();
  const { url } = await requestMedia(phone, sessionId);
  await expectDownloadStatus(url, 200);
  await phone.openTab('History');
  const newestRow = phone.page.getByRole('button', { name: 'Yesterday' });

  await swipeLeft(newestRow);
  await phone.page.getByText('Delete', { exact: true }).first().click();
  await phone.pressButton('Delete session');

  await expect(phone.getByText('0:20')).toHaveCount(3);
  await expect(newestRow).toBeHidden();
  await phone.openTab('Home');
  await expect(phone.page.getByLabel('Overall index: 60')).toBeVisible();
  await expectDownloadStatus(url, 404);
  expect(await requestMedia(phone, sessionId)).toEqual({ status: 'not_found' });
});

test('deleting the account leaves nothing of it on the phone or the server', async ({
  phone,
}) => {
  const email = createEmailAddress();
  await signInToAccount(phone, createSeedAccount({ user: { email } }));
  await openRecordFromHome(phone);
  const [sessionId] = await Promise.all([
    waitForUploadRequest(phone),
    recordAnswer(phone, 20),
  ]);
  await getReplayButton(phone).waitFor();
  const { url } = await requestMedia(phone, sessionId);
  await phone.pressButton('Close');
  await phone.openTab('Settings');

  await phone.pressButton('Delete account');
  await phone.pressButton('Delete everything');

  await expect(phone.getByText('E-mail me a code')).toBeVisible();
  const controls = await phone.getControls();
  await expect
    .poll(() => controls.evaluate(({ listFilePaths }) => listFilePaths()))
    .toEqual([]);
  await expectDownloadStatus(url, 404);
  await signInWithCode(phone, email);
  await expect(
    phone.getByText('Where do you want to sound your best?'),
  ).toBeVisible();
});
