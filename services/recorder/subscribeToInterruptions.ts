import { NativeMediaTools } from 'specs/NativeMediaTools';

import type { FileSystem } from '../fileSystem/FileSystem';
import { MIN_FREE_BYTES } from './Recorder';

const STORAGE_POLL_INTERVAL_MS = 2000;

/** Calls `listener` on a call or a nearly full disk, which the audio recorder does not report. */
export function subscribeToInterruptions(
  fileSystem: FileSystem,
  listener: () => void,
): () => void {
  const subscription = NativeMediaTools.onAudioInterruption(listener);
  NativeMediaTools.startInterruptionMonitor();

  const pollInterval = setInterval(async () => {
    // A failure of `getFreeBytes` must not end the recording.
    const freeBytes = await fileSystem.getFreeBytes().catch(() => Infinity);
    if (freeBytes < MIN_FREE_BYTES) {
      listener();
    }
  }, STORAGE_POLL_INTERVAL_MS);

  return () => {
    clearInterval(pollInterval);
    NativeMediaTools.stopInterruptionMonitor();
    subscription.remove();
  };
}
