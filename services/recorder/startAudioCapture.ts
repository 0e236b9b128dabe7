import { type AudioSet, createSound } from 'react-native-nitro-sound';

import { MS_PER_SECOND } from 'domain/calendar';

import {
  type Capture,
  type CaptureOptions,
  PROGRESS_INTERVAL_MS,
} from './Capture';
import type { EndReason } from './Recorder';

/**
 * On both platforms this preset is mono AAC in MPEG-4 at 22.05 kHz and 64 kbit/s: 1.4 MB for
 * 180 s. The library's numeric overrides can be corrupted in iOS release builds.
 */
const AUDIO_SETTINGS: AudioSet = { AudioQuality: 'low' };
const IS_METERING_ENABLED = true;
/** The input power that the meter shows as 0; 0 dBFS is shown as 1. */
const METER_FLOOR_DBFS = -50;

function toLevel(powerDbfs: number): number {
  return Math.min(1, Math.max(0, 1 - powerDbfs / METER_FLOOR_DBFS));
}

export async function startAudioCapture({
  absolutePath,
  maxDurationSec,
  onProgress,
}: CaptureOptions): Promise<Capture> {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_MS / MS_PER_SECOND);
  try {
    await sound.startRecorder(
      absolutePath,
      AUDIO_SETTINGS,
      IS_METERING_ENABLED,
    );
  } catch (error) {
    // A failed start can leave the iOS audio session active.
    await sound.stopRecorder();
    throw error;
  }
  sound.addRecordBackListener(({ currentPosition, currentMetering }) =>
    onProgress({
      elapsedSec: currentPosition / MS_PER_SECOND,
      level: toLevel(currentMetering ?? METER_FLOOR_DBFS),
    }),
  );

  let stop: Capture['stop'] = () => {};
  const stopRequest = new Promise<EndReason>(resolve => {
    stop = resolve;
  });
  // The library has no duration limit.
  const timeout = setTimeout(
    () => stop('max_duration'),
    maxDurationSec * MS_PER_SECOND,
  );

  const endReason = stopRequest.then(async reason => {
    clearTimeout(timeout);
    sound.removeRecordBackListener();
    await sound.stopRecorder();
    return reason;
  });
  return { stop, endReason };
}
