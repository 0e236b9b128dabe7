import type { MediaFile } from 'domain/media';

export interface UploadRequest {
  url: string;
  headers: Record<string, string>;
  file: MediaFile;
  /** Receives the sent fraction, from 0 to 1. */
  onProgress: (fraction: number) => void;
  signal: AbortSignal;
}

/**
 * Sends `file` as the body of a PUT request and resolves to the HTTP status. Rejects on a
 * network failure, when the file does not exist, and when `signal` aborts.
 */
export type UploadTransport = (request: UploadRequest) => Promise<number>;
