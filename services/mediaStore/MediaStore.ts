import type { DownloadUrlResponse } from 'domain/api';
import type { MediaFile } from 'domain/media';

export interface UploadOptions {
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** The signed-in user's private media storage. Methods reject with an ApiError. */
export interface MediaStore {
  /** Uploads one file of a session. Repeating a completed upload succeeds. */
  put(
    sessionId: string,
    file: MediaFile,
    options?: UploadOptions,
  ): Promise<void>;
  getUrl(sessionId: string): Promise<DownloadUrlResponse>;
  /** Deletes the session on the server, with its files. Idempotent. */
  remove(sessionId: string): Promise<void>;
}
