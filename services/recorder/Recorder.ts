import type { ComponentType } from 'react';

import type { MediaContentType, MediaFile, MediaKind } from 'domain/media';

/** A recording ends below this much free storage, which leaves room to finalise and save it. */
export const MIN_FREE_BYTES = 10 * 1024 * 1024;

export interface CameraPreviewProps {
  /** The camera is configured; a video recording may start. */
  onReady: () => void;
  /** The camera failed or another app took it. An active recording ends as `interrupted`. */
  onError: (error: Error) => void;
}

/** `interrupted`: a call, a full disk or the loss of the camera ended the recording. */
export type EndReason = 'stopped' | 'max_duration' | 'interrupted';

export interface RecordingResult {
  durationSec: number;
  endReason: EndReason;
}

export interface RecordingProgress {
  elapsedSec: number;
  /** The input level from 0 to 1; 0 for video. */
  level: number;
}

export interface ActiveRecording {
  /** Requests the end of the recording. Idempotent. */
  stop(): void;
  /** Resolves once the file is complete, and rejects if it is unusable. */
  result: Promise<RecordingResult>;
}

export interface RecordingOptions {
  file: MediaFile;
  /** The recorder stops by itself at this duration. */
  maxDurationSec: number;
  /** Called about 10 times a second. */
  onProgress: (progress: RecordingProgress) => void;
}

export interface Recorder {
  /** Fills its parent. Unmounting it before the `result` of a video recording settles can lose the file. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  hasFrontCamera(): Promise<boolean>;
  getFileFormat(kind: MediaKind): {
    extension: string;
    contentType: MediaContentType;
  };
  start(options: RecordingOptions): Promise<ActiveRecording>;
}
