export const MEDIA_KINDS = ['video', 'audio'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export const MIN_RECORDING_SEC = 20;
export const MAX_RECORDING_SEC = 180;
/** The server accepts a decoded duration this far outside the recording limits. */
export const DURATION_TOLERANCE_SEC = 2;

const BYTES_PER_MB = 1024 * 1024;

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = {
  audio: 10 * BYTES_PER_MB,
  video: 100 * BYTES_PER_MB,
};

/** Audio-only mode is suggested below this amount of free storage. */
export const LOW_STORAGE_BYTES = 200 * BYTES_PER_MB;

export const MEDIA_CONTENT_TYPES = [
  'audio/mp4',
  'audio/webm',
  'video/mp4',
  'video/quicktime',
  'video/webm',
] as const;
export type MediaContentType = (typeof MEDIA_CONTENT_TYPES)[number];

/** A file on the phone. A video session has a `video` file and an extracted `audio` file. */
export interface MediaFile {
  kind: MediaKind;
  /** Relative to the recordings directory, whose absolute path changes across iOS updates. */
  path: string;
  contentType: MediaContentType;
}
