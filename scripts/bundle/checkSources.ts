import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/directories';

function toRootRelativePath(sourcePath: string): string {
  return path.relative(
    ROOT_DIRECTORY,
    path.resolve(ROOT_DIRECTORY, sourcePath),
  );
}

/** Throws if a source is in dev/. Paths are absolute or relative to the repository root. */
export function checkSources(entryPath: string, sourcePaths: string[]): void {
  const relativePaths = sourcePaths.map(toRootRelativePath);
  // A list in an unexpected format would otherwise pass without being checked.
  if (!relativePaths.includes(toRootRelativePath(entryPath))) {
    throw new Error(`sourcePaths must include entryPath ${entryPath}`);
  }
  const devPaths = relativePaths.filter(source => source.startsWith('dev/'));
  if (devPaths.length > 0) {
    throw new Error(
      `The bundle of ${entryPath} contains development code: ${devPaths.join(', ')}`,
    );
  }
}
