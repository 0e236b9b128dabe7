import { mkdtempSync, realpathSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Returns a path without symbolic links, so that relative paths from it are valid on macOS. */
export function createTempDirectory(name: string): string {
  return realpathSync(mkdtempSync(path.join(os.tmpdir(), `spoke-${name}-`)));
}

export function removeDirectory(directory: string): Promise<void> {
  return rm(directory, { recursive: true, force: true });
}
