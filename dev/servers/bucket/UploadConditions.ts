export const UPLOAD_FAILURES = [
  /** HTTP 403. */
  'refused',
  /** HTTP 503. */
  'server_error',
  /** The connection closes before the object is stored. */
  'connection_lost',
  /** The connection closes after the object is stored. */
  'response_lost',
  /** The connection stays open without a response. */
  'stalled',
] as const;
export type UploadFailure = (typeof UPLOAD_FAILURES)[number];

/** What the bucket server simulates for each upload. */
export interface UploadConditions {
  failure: UploadFailure | null;
  /** Null is unlimited. */
  bytesPerSecond: number | null;
}
