import { createDeferred } from 'dev/fakes/createDeferred';
import { getLoopbackUrl, PORTS } from 'dev/ports';
import { createSeedAccount } from 'dev/seed/createSeedAccount';

import { expect, test } from './harness/fixtures';
import type { Phone } from './harness/Phone';
import {
  getReplayButton,
  openRecordFromHome,
  requestMedia,
  waitForUploadRequest,
} from './harness/practiceSteps';
import { recordAnswer } from './harness/recordingSteps';
import { signInToAccount } from './harness/signInSteps';

/** Delays every video upload until the returned function is called. */
async function holdVideoUploads(phone: Phone): Promise<() => void> {
  const release = createDeferred<void>();
  await phone.page.route(`${getLoopbackUrl(PORTS.bucket)}/**`, async route => {
    if (route.request().headers()['content-type'] === 'video/webm') {
      await release.promise;
    }
    await route.continue();
  });
  return release.resolve;
}

/** Returns the time range of the video that has been played, or null before playback. */
function getPlayedRange(phone: Phone) {
  return phone.page.locator('video').evaluate(({ played }: HTMLVideoElement) =>
    played.length === 0
      ? null
      : {
          startSec: played.start(0),
          durationSec: played.end(0) - played.start(0),
        },
  );
}

test.beforeEach(async ({ phone }) => {
  await signInToAccount(phone, createSeedAccount());
  await phone.updateSettings({ answer: 'steady' });
  await openRecordFromHome(phone);
});

test('shows the feedback of a video answer first and uploads the video afterwards', async ({
  phone,
}) => {
  const releaseUploads = await holdVideoUploads(phone);
  const [sessionId] = await Promise.all([
    waitForUploadRequest(phone),
    recordAnswer(phone, 20, 'video'),
  ]);
  await expect(getReplayButton(phone)).toBeVisible();
  expect(await requestMedia(phone, sessionId)).toMatchObject({ kind: 'audio' });

  releaseUploads();

  await expect
    .poll(() => requestMedia(phone, sessionId))
    .toMatchObject({ kind: 'video' });
});

test('plays the video from a tapped word of the transcript', async ({
  phone,
}) => {
  await recordAnswer(phone, 20, 'video');
  await getReplayButton(phone).click();
  await expect(phone.page.locator('video')).toBeVisible();

  await phone.getByText('daughter').click();

  await expect
    .poll(async () => (await getPlayedRange(phone))?.durationSec ?? 0)
    .toBeGreaterThan(1);
  // In the steady sample, "daughter" starts at 10.36 s.
  expect((await getPlayedRange(phone))?.startSec).toBeCloseTo(10.36, 0);
});
