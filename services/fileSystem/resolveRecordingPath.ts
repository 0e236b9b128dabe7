import { DocumentDirectoryPath } from 'react-native-fs';

/** Returns the absolute path, without `file://`, of a path relative to the recordings directory. */
export function resolveRecordingPath(relativePath: string): string {
  return `${DocumentDirectoryPath}/recordings/${relativePath}`;
}
