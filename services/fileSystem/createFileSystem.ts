import { Platform } from 'react-native';
import { getFreeDiskStorage } from 'react-native-device-info';
import RNFS from 'react-native-fs';

import type { FileSystem } from './FileSystem';
import { resolveRecordingPath } from './resolveRecordingPath';

export function createFileSystem(): FileSystem {
  return {
    // iOS excludes the directory with its contents. Android's exclusion is in the manifest.
    createDirectory: path =>
      RNFS.mkdir(resolveRecordingPath(path), {
        NSURLIsExcludedFromBackupKey: true,
      }),

    async listDirectory(path) {
      const absolutePath = resolveRecordingPath(path);
      return (await RNFS.exists(absolutePath))
        ? RNFS.readdir(absolutePath)
        : [];
    },

    async remove(path) {
      const absolutePath = resolveRecordingPath(path);
      // `unlink` rejects for a missing path, on Android without an error code.
      if (await RNFS.exists(absolutePath)) {
        await RNFS.unlink(absolutePath);
      }
    },

    async getUri(path) {
      const absolutePath = resolveRecordingPath(path);
      return (await RNFS.exists(absolutePath))
        ? `file://${absolutePath}`
        : null;
    },

    async getFreeBytes() {
      const { freeSpace } = await RNFS.getFSInfo();
      // On Android both values are upper bounds: `freeSpace` includes the blocks that are
      // reserved for the system, and `getFreeDiskStorage` includes the system partition.
      return Platform.OS === 'android'
        ? Math.min(freeSpace, await getFreeDiskStorage())
        : freeSpace;
    },
  };
}
