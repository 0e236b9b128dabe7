import { createDeferred } from 'dev/fakes/createDeferred';
import { MS_PER_SECOND } from 'domain/calendar';
import type { MediaKind } from 'domain/media';
import type { Clock } from 'services/clock/Clock';
import type { Recorder, RecordingResult } from 'services/recorder/Recorder';

import { getSettings } from '../../settings';
import { type StoredFile, writeFile } from '../storage';

const PROGRESS_INTERVAL_MS = 100;

export interface Capture {
  /** Returns the input level, from 0 to 1. */
  getLevel(): number;
  finish(elapsedSec: number): Promise<StoredFile>;
}

/** Where the picture and the sound of a recording come from. */
export interface CaptureSource {
  CameraPreview: Recorder['CameraPreview'];
  /** Measures the elapsed time. */
  clock: Clock;
  startCapture(kind: MediaKind): Promise<Capture>;
}

interface BrowserRecorder extends Recorder {
  isRecording(): boolean;
  /** Keeps the timer of the active recording at `elapsedSec`, which gives a test an exact duration. */
  freezeTimer(elapsedSec: number): void;
  /** Ends the active recording as an incoming call does. */
  interrupt(): void;
}

export function createBrowserRecorder({
  CameraPreview,
  clock,
  startCapture,
}: CaptureSource): BrowserRecorder {
  let frozenElapsedSec: number | null = null;
  let interruptRecording: (() => void) | null = null;

  return {
    CameraPreview,
    hasFrontCamera: async () => getSettings().hasFrontCamera,
    getFileFormat: kind => ({ extension: 'webm', contentType: `${kind}/webm` }),

    async start({ file, maxDurationSec, onProgress }) {
      const capture = await startCapture(file.kind);
      const startedAt = clock.now();
      const end = createDeferred<RecordingResult['endReason']>();
      frozenElapsedSec = null;
      interruptRecording = () => end.resolve('interrupted');

      function getElapsedSec(): number {
        const elapsedSec =
          frozenElapsedSec ?? (clock.now() - startedAt) / MS_PER_SECOND;
        return Math.min(Math.max(elapsedSec, 0), maxDurationSec);
      }

      const interval = setInterval(() => {
        const elapsedSec = getElapsedSec();
        onProgress({
          elapsedSec,
          level: file.kind === 'audio' ? capture.getLevel() : 0,
        });
        if (elapsedSec === maxDurationSec) {
          end.resolve('max_duration');
        }
      }, PROGRESS_INTERVAL_MS);

      return {
        stop: () => end.resolve('stopped'),
        result: end.promise.then(async endReason => {
          clearInterval(interval);
          interruptRecording = null;
          const storedFile = await capture.finish(getElapsedSec());
          await writeFile(file.path, storedFile);
          return { durationSec: storedFile.durationSec, endReason };
        }),
      };
    },

    isRecording: () => interruptRecording !== null,
    freezeTimer(elapsedSec) {
      frozenElapsedSec = elapsedSec;
    },
    interrupt: () => interruptRecording?.(),
  };
}
