import type { ComponentType } from 'react';

import type { MediaContentType, MediaFile, MediaKind } from 'domain/media';

export interface CameraPreviewProps {
  /** The camera is configured; a video recording may start. */
  onReady: () => void;
  onError: (error: Error) => void;
}

export interface RecordingResult {
  durationSec: number;
  /** `interrupted`: the system ended the recording, for a call or a full disk. */
  endReason: 'stopped' | 'max_duration' | 'interrupted';
}

export interface ActiveRecording {
  /** Requests the end of the recording. Idempotent. */
  stop(): void;
  /** Resolves once the file is complete, and rejects if the recorder failed. */
  result: Promise<RecordingResult>;
}

export interface RecordingOptions {
  file: MediaFile;
  /** The recorder stops by itself at this duration. */
  maxDurationSec: number;
  /** Called about 10 times a second. `level` is the input level from 0 to 1; 0 for video. */
  onProgress: (progress: { elapsedSec: number; level: number }) => void;
}

export interface Recorder {
  /** Fills its parent. It must stay mounted until the `result` of a video recording settles. */
  CameraPreview: ComponentType<CameraPreviewProps>;
  hasFrontCamera(): Promise<boolean>;
  getFileFormat(kind: MediaKind): {
    extension: string;
    contentType: MediaContentType;
  };
  start(options: RecordingOptions): Promise<ActiveRecording>;
}
