import { MAX_RECORDING_SEC, type MediaKind } from 'domain/media';

import type { Phone } from './Phone';

/** On the Record screen, starts a recording and leaves it running with its timer at `elapsedSec`. */
async function startRecording(
  phone: Phone,
  elapsedSec: number,
  kind: MediaKind = 'audio',
): Promise<void> {
  await phone.page
    .getByRole('switch', { name: 'Audio only' })
    .setChecked(kind === 'audio');
  await phone.pressButton('Start recording');
  const controls = await phone.getControls();
  await phone.page.waitForFunction(
    ({ services }) => services.recorder.isRecording(),
    controls,
  );
  await controls.evaluate(
    ({ services }, value) => services.recorder.freezeTimer(value),
    elapsedSec,
  );
}

/** On the Record screen, records exactly `durationSec` of the selected answer. */
export async function recordAnswer(
  phone: Phone,
  durationSec: number,
  kind?: MediaKind,
): Promise<void> {
  await startRecording(phone, durationSec, kind);
  if (durationSec < MAX_RECORDING_SEC) {
    await phone.pressButton('Stop recording');
  }
}
