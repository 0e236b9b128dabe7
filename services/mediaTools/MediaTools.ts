import type { MediaFile } from 'domain/media';

export interface MediaTools {
  /** Copies the audio track of `video` into a new file in the same directory, without re-encoding. */
  extractAudio(video: MediaFile): Promise<MediaFile>;
  /** Rejects when the file is missing or its container was not finalised. */
  readDurationSec(file: MediaFile): Promise<number>;
}
