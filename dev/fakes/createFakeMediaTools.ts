import type { MediaFile } from 'domain/media';
import type { MediaTools } from 'services/mediaTools/MediaTools';

import type { FakeFileSystem } from './createFakeFileSystem';

interface FakeMediaTools extends MediaTools {
  /** `extractAudio` rejects with `error` until it is set to null. */
  setExtractionError(error: Error | null): void;
}

export function createFakeMediaTools({
  files,
}: FakeFileSystem): FakeMediaTools {
  let extractionError: Error | null = null;

  async function readDurationSec({ path }: MediaFile): Promise<number> {
    const durationSec = files.get(path)?.durationSec ?? null;
    if (durationSec === null) {
      throw new Error(`${path} is missing or was not finalised`);
    }
    return durationSec;
  }

  return {
    readDurationSec,
    async extractAudio(video) {
      if (extractionError) {
        throw extractionError;
      }
      const path = video.path.replace(/\.\w+$/, '.m4a');
      files.set(path, { durationSec: await readDurationSec(video) });
      return { kind: 'audio', path, contentType: 'audio/mp4' };
    },
    setExtractionError(error) {
      extractionError = error;
    },
  };
}
