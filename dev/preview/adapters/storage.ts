import * as database from 'idb-keyval';

import { isWithinPath, listEntryNames } from 'dev/fakes/filePaths';
import type { FileSystem } from 'services/fileSystem/FileSystem';
import type { KeyValueStorage } from 'services/keyValueStorage/KeyValueStorage';
import type { MediaTools } from 'services/mediaTools/MediaTools';

import { getSettings } from '../settings';

export interface StoredFile {
  blob: Blob;
  durationSec: number;
  /** A browser cannot split a video file, so the recorder stores its audio track separately. */
  audioTrack?: Blob;
}

const valueStore = database.createStore('spoke-values', 'values');
const fileStore = database.createStore('spoke-files', 'files');

export function writeFile(path: string, file: StoredFile): Promise<void> {
  return database.set(path, file, fileStore);
}

export async function readFile(path: string): Promise<StoredFile> {
  const file = await database.get<StoredFile>(path, fileStore);
  if (!file) {
    throw new Error(`${path} does not exist`);
  }
  return file;
}

export function listFilePaths(): Promise<string[]> {
  return database.keys(fileStore);
}

export async function clearStorage(): Promise<void> {
  await Promise.all([database.clear(valueStore), database.clear(fileStore)]);
}

export const keyValueStorage: KeyValueStorage = {
  async getMany(keys) {
    const values = await database.getMany<string>(keys, valueStore);
    return Object.fromEntries(
      keys.map((key, index) => [key, values[index] ?? null]),
    );
  },
  setMany: entries => database.setMany(Object.entries(entries), valueStore),
  removeMany: keys => database.delMany(keys, valueStore),
  getAllKeys: () => database.keys(valueStore),
};

export const fileSystem: FileSystem = {
  // Directories are implied by the paths of their files.
  async createDirectory() {},
  listDirectory: async path => listEntryNames(await listFilePaths(), path),
  async remove(path) {
    const filePaths = await listFilePaths();
    await database.delMany(
      filePaths.filter(filePath => isWithinPath(filePath, path)),
      fileStore,
    );
  },
  async getUri(path) {
    const file = await database.get<StoredFile>(path, fileStore);
    return file ? URL.createObjectURL(file.blob) : null;
  },
  getFreeBytes: async () => getSettings().freeBytes,
};

export const mediaTools: MediaTools = {
  async extractAudio(video) {
    const { audioTrack, durationSec } = await readFile(video.path);
    if (!audioTrack) {
      throw new Error(`${video.path} has no audio track`);
    }
    const path = video.path.replace(/[^/]+$/, 'audio.webm');
    await writeFile(path, { blob: audioTrack, durationSec });
    return { kind: 'audio', path, contentType: 'audio/webm' };
  },
  readDurationSec: async ({ path }) => (await readFile(path)).durationSec,
};
