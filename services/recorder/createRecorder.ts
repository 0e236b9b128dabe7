import { Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import type { MediaFile } from 'domain/media';

import type { AppServices } from '../AppServices';
import { resolveRecordingPath } from '../fileSystem/resolveRecordingPath';
import type { MediaTools } from '../mediaTools/MediaTools';
import type { Capture } from './Capture';
import { createFrontCamera } from './createFrontCamera';
import type { Recorder, RecordingResult } from './Recorder';
import { startAudioCapture } from './startAudioCapture';
import { subscribeToInterruptions } from './subscribeToInterruptions';

/** Encoder latency makes a complete file up to this much shorter than its reported progress. */
const MAX_ENCODER_LATENCY_SEC = 1;

async function waitForResult(
  mediaTools: MediaTools,
  capture: Capture,
  file: MediaFile,
): Promise<RecordingResult> {
  let captureError: unknown;
  // AVFoundation and CameraX finalise the file after most errors, including a full disk.
  const endReason = await capture.endReason.catch(error => {
    captureError = error;
    return 'interrupted' as const;
  });
  try {
    return { endReason, durationSec: await mediaTools.readDurationSec(file) };
  } catch (readError) {
    throw captureError ?? readError;
  }
}

/** A recording that was stopped with 0:20 on the timer must not count as 19.9 s. */
function compensateLatency(
  result: RecordingResult,
  elapsedSec: number,
): RecordingResult {
  const latencySec = elapsedSec - result.durationSec;
  return latencySec > 0 && latencySec <= MAX_ENCODER_LATENCY_SEC
    ? { ...result, durationSec: elapsedSec }
    : result;
}

export function createRecorder({
  fileSystem,
  mediaTools,
}: Pick<AppServices, 'fileSystem' | 'mediaTools'>): Recorder {
  const camera = createFrontCamera();

  return {
    CameraPreview: camera.CameraPreview,

    async hasFrontCamera() {
      const deviceFactory = await VisionCamera.createDeviceFactory();
      return deviceFactory.getDefaultCamera('front') !== undefined;
    },

    getFileFormat(kind) {
      if (kind === 'audio') {
        return { extension: 'm4a', contentType: 'audio/mp4' };
      }
      // With an mp4 extension, iOS loses the audio of a recording longer than 10 s.
      return Platform.OS === 'ios'
        ? { extension: 'mov', contentType: 'video/quicktime' }
        : { extension: 'mp4', contentType: 'video/mp4' };
    },

    async start({ file, maxDurationSec, onProgress }) {
      const startCapture =
        file.kind === 'video' ? camera.startCapture : startAudioCapture;
      let elapsedSec = 0;
      const capture = await startCapture({
        absolutePath: resolveRecordingPath(file.path),
        maxDurationSec,
        onProgress(progress) {
          elapsedSec = progress.elapsedSec;
          onProgress(progress);
        },
      });
      const unsubscribe = subscribeToInterruptions(fileSystem, () =>
        capture.stop('interrupted'),
      );
      return {
        stop: () => capture.stop('stopped'),
        result: waitForResult(mediaTools, capture, file)
          .then(result => compensateLatency(result, elapsedSec))
          .finally(unsubscribe),
      };
    },
  };
}
