import type {
  CameraVideoOutput,
  RecordingFinishedReason,
} from 'react-native-vision-camera';

import {
  type Capture,
  type CaptureOptions,
  PROGRESS_INTERVAL_MS,
} from './Capture';
import type { EndReason } from './Recorder';

export async function startVideoCapture(
  output: CameraVideoOutput,
  { absolutePath, maxDurationSec, onProgress }: CaptureOptions,
): Promise<Capture> {
  const recorder = await output.createRecorder({
    filePath: absolutePath,
    maxDuration: maxDurationSec,
  });

  let onEnd: (outcome: RecordingFinishedReason | Error) => void = () => {};
  const nativeOutcome = new Promise<RecordingFinishedReason | Error>(
    resolve => {
      onEnd = resolve;
    },
  );
  await recorder.startRecording((_path, reason) => onEnd(reason), onEnd);

  const progressInterval = setInterval(() => {
    // `recordedDuration` is 0 or NaN before the first frame and after the last.
    const elapsedSec = recorder.recordedDuration;
    if (elapsedSec > 0) {
      onProgress({ elapsedSec, level: 0 });
    }
  }, PROGRESS_INTERVAL_MS);

  let requestedReason: EndReason | null = null;
  let hasEnded = false;

  function stopCapture(reason: EndReason): void {
    // On iOS all recorders share the output, so a late call would stop the next recording.
    if (requestedReason || hasEnded) {
      return;
    }
    requestedReason = reason;
    // It rejects only if the recording has already ended, which `nativeOutcome` reports.
    recorder.stopRecording().catch(() => {});
  }

  const endReason = nativeOutcome.then(outcome => {
    hasEnded = true;
    clearInterval(progressInterval);
    if (typeof outcome !== 'string') {
      throw outcome;
    }
    if (outcome === 'max-duration-reached') {
      return 'max_duration';
    }
    // Android also reports `stopped` when the camera closes during a recording.
    return requestedReason ?? 'interrupted';
  });
  return { stop: stopCapture, endReason };
}
