import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

// Every path parameter is absolute or relative to the repository root.

export function readProjectFile(filePath: string): string {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the absolute paths under `directory` that match `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const absoluteDirectory = path.resolve(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, { recursive: true, encoding: 'utf8' })
    .map(relativePath => path.join(absoluteDirectory, relativePath))
    .filter(filePath => pattern.test(filePath));
}

/** Returns the first capture group of every match. */
export function listMatches(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap(match => match.slice(1, 2));
}
