import type { FileSystem } from 'services/fileSystem/FileSystem';

import { isWithinPath, listEntryNames } from './filePaths';

export const DEFAULT_FREE_BYTES = 8 * 1024 ** 3;

export interface FakeFile {
  /** Null for a file whose container was not finalised. */
  durationSec: number | null;
}

export interface FakeFileSystem extends FileSystem {
  /** By path. Directories are implied by the paths of their files. */
  files: Map<string, FakeFile>;
  setFreeBytes(freeBytes: number): void;
}

export function createFakeFileSystem(): FakeFileSystem {
  const files = new Map<string, FakeFile>();
  let freeBytes = DEFAULT_FREE_BYTES;
  return {
    files,
    async createDirectory() {},
    listDirectory: async path => listEntryNames([...files.keys()], path),
    async remove(path) {
      [...files.keys()]
        .filter(filePath => isWithinPath(filePath, path))
        .forEach(filePath => files.delete(filePath));
    },
    getUri: async path =>
      files.has(path) ? `file:///recordings/${path}` : null,
    getFreeBytes: async () => freeBytes,
    setFreeBytes(value) {
      freeBytes = value;
    },
  };
}
