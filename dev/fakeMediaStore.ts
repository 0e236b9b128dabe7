import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { MediaKind } from 'domain/media';
import { ApiError } from 'services/api/Api';
import type { MediaStore } from 'services/mediaStore/MediaStore';

import { createTempDirectory, removeDirectory } from './tempDirectory';

/** In order of preference. */
const REPLAY_KINDS: MediaKind[] = ['video', 'audio'];

interface FakeMediaStore extends MediaStore {
  /** Removes the temporary directory. */
  close(): Promise<void>;
}

/** Keeps files in a temporary directory. `put` reads them from `recordingsDirectory`. */
export function createFakeMediaStore(
  recordingsDirectory: string,
): FakeMediaStore {
  const directory = createTempDirectory('media');
  const deletedSessionIds = new Set<string>();
  const getFilePath = (sessionId: string, kind: MediaKind) =>
    path.join(directory, sessionId, kind);

  return {
    async put(sessionId, file, { onProgress, signal } = {}) {
      if (deletedSessionIds.has(sessionId)) {
        return;
      }
      if (signal?.aborted) {
        throw new ApiError('unreachable', 'The upload was aborted');
      }
      const sourcePath = path.join(recordingsDirectory, file.path);
      if (!existsSync(sourcePath)) {
        throw new ApiError('unreachable', `${file.path} does not exist`);
      }
      await cp(sourcePath, getFilePath(sessionId, file.kind), { force: false });
      onProgress?.(1);
    },

    async getUrl(sessionId) {
      const kind = REPLAY_KINDS.find(candidate =>
        existsSync(getFilePath(sessionId, candidate)),
      );
      if (!kind) {
        return { status: 'not_found' };
      }
      const url = pathToFileURL(getFilePath(sessionId, kind)).href;
      return { status: 'found', url, kind };
    },

    async remove(sessionId) {
      deletedSessionIds.add(sessionId);
      await removeDirectory(path.join(directory, sessionId));
    },

    close: () => removeDirectory(directory),
  };
}
