export interface SignedUpload {
  url: string;
  /** Signed headers that the PUT request must repeat. */
  headers: Record<string, string>;
}

export interface UploadLimits {
  contentType: string;
  maxBytes: number;
  lifetimeMs: number;
}

/** The project's private bucket. */
export interface MediaBucket {
  /** The URL allows creation only: a PUT to an existing object returns HTTP 412. */
  createUploadUrl(
    objectName: string,
    limits: UploadLimits,
  ): Promise<SignedUpload>;
  createDownloadUrl(objectName: string, lifetimeMs: number): Promise<string>;
  hasObject(objectName: string): Promise<boolean>;
  downloadObject(objectName: string, destinationPath: string): Promise<void>;
  deleteObjects(prefix: string): Promise<void>;
}
