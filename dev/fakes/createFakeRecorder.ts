import { useEffect, useEffectEvent } from 'react';

import type {
  CameraPreviewProps,
  Recorder,
  RecordingOptions,
  RecordingResult,
} from 'services/recorder/Recorder';

import { createDeferred, type Deferred } from './createDeferred';
import type { FakeFileSystem } from './createFakeFileSystem';

/** A recording makes progress only through `advanceBy`. */
interface FakeRecorder extends Recorder {
  isRecording(): boolean;
  isCameraMounted(): boolean;
  /** Reports progress once, and ends the recording if it reaches `maxDurationSec`. */
  advanceBy(durationSec: number, level?: number): void;
  interrupt(): void;
  /** Rejects the `result` of the active recording. */
  fail(error: Error): void;
  setFrontCamera(isPresent: boolean): void;
  /** A camera preview that mounts reports `error` in place of `onReady`. */
  setCameraError(error: Error | null): void;
  /** `start` rejects with `error` until it is set to null. */
  setStartError(error: Error | null): void;
}

interface Recording extends RecordingOptions {
  elapsedSec: number;
  result: Deferred<RecordingResult>;
}

export function createFakeRecorder({ files }: FakeFileSystem): FakeRecorder {
  let activeRecording: Recording | null = null;
  let hasFrontCamera = true;
  let isCameraMounted = false;
  let cameraError: Error | null = null;
  let startError: Error | null = null;

  function requireRecording(): Recording {
    if (!activeRecording) {
      throw new Error('No recording is active');
    }
    return activeRecording;
  }

  function endRecording(endReason: RecordingResult['endReason']): void {
    const { file, elapsedSec: durationSec, result } = requireRecording();
    activeRecording = null;
    files.set(file.path, { durationSec });
    result.resolve({ durationSec, endReason });
  }

  function CameraPreview({ onReady, onError }: CameraPreviewProps) {
    const reportStatus = useEffectEvent(() =>
      cameraError ? onError(cameraError) : onReady(),
    );
    useEffect(() => {
      isCameraMounted = true;
      reportStatus();
      return () => {
        isCameraMounted = false;
      };
    }, []);
    return null;
  }

  return {
    CameraPreview,
    hasFrontCamera: async () => hasFrontCamera,
    getFileFormat: kind =>
      kind === 'video'
        ? { extension: 'mp4', contentType: 'video/mp4' }
        : { extension: 'm4a', contentType: 'audio/mp4' },
    async start(options) {
      if (startError) {
        throw startError;
      }
      if (activeRecording) {
        throw new Error(`${activeRecording.file.path} is still being recorded`);
      }
      const recording = {
        ...options,
        elapsedSec: 0,
        result: createDeferred<RecordingResult>(),
      };
      activeRecording = recording;
      files.set(options.file.path, { durationSec: null });
      return {
        result: recording.result.promise,
        stop() {
          if (activeRecording === recording) {
            endRecording('stopped');
          }
        },
      };
    },

    isRecording: () => activeRecording !== null,
    isCameraMounted: () => isCameraMounted,
    advanceBy(durationSec, level = 0.5) {
      const recording = requireRecording();
      const { file, maxDurationSec, onProgress } = recording;
      recording.elapsedSec = Math.min(
        recording.elapsedSec + durationSec,
        maxDurationSec,
      );
      onProgress({
        elapsedSec: recording.elapsedSec,
        level: file.kind === 'audio' ? level : 0,
      });
      if (
        activeRecording === recording &&
        recording.elapsedSec === maxDurationSec
      ) {
        endRecording('max_duration');
      }
    },
    interrupt: () => endRecording('interrupted'),
    fail(error) {
      requireRecording().result.reject(error);
      activeRecording = null;
    },
    setFrontCamera(isPresent) {
      hasFrontCamera = isPresent;
    },
    setCameraError(error) {
      cameraError = error;
    },
    setStartError(error) {
      startError = error;
    },
  };
}
