import { expect, type Locator } from '@playwright/test';

import type { DownloadUrlResponse } from 'domain/api';

import type { Phone } from './Phone';

export async function openRecordFromHome(phone: Phone): Promise<void> {
  await phone.pressButton('Spin the wheel');
  await phone.pressButton('Spin');
  await phone.pressButton('Record my answer');
}

/** Only the Feedback screen of a scored session has this button. */
export function getReplayButton(phone: Phone): Locator {
  return phone.page.getByRole('button', { name: 'Replay with transcript' });
}

/** Resolves to the `sessionId` of the app's next `createUploadUrl` call. */
export async function waitForUploadRequest(phone: Phone): Promise<string> {
  const request = await phone.page.waitForRequest('**/createUploadUrl');
  return request.postDataJSON().data.sessionId;
}

/** Calls the server as the signed-in user. */
export async function requestMedia(
  phone: Phone,
  sessionId: string,
): Promise<DownloadUrlResponse> {
  const controls = await phone.getControls();
  return controls.evaluate(
    ({ services }, id) => services.mediaStore.getUrl(id),
    sessionId,
  );
}

/** Waits until the bucket answers `signedUrl` with `expectedStatus`. */
export async function expectDownloadStatus(
  signedUrl: string,
  expectedStatus: number,
): Promise<void> {
  await expect
    .poll(async () => (await fetch(signedUrl)).status)
    .toBe(expectedStatus);
}
