import type { EndReason, RecordingProgress } from './Recorder';

export const PROGRESS_INTERVAL_MS = 100;

export interface CaptureOptions {
  absolutePath: string;
  maxDurationSec: number;
  onProgress: (progress: RecordingProgress) => void;
}

/** One run of a native audio or video recorder. */
export interface Capture {
  /** Requests the end of the capture. Calls after the first have no effect. */
  stop(reason: EndReason): void;
  /** Settles once the file is closed. It can be usable after a rejection too. */
  endReason: Promise<EndReason>;
}
