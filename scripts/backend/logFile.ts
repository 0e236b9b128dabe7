import { mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { LOG_DIRECTORY } from './directories';

const TAIL_LINE_COUNT = 20;

function getLogPath(name: string): string {
  return path.join(LOG_DIRECTORY, `${name}.log`);
}

/** Truncates the log file and returns its descriptor, for the `stdio` of a child process. */
export function openLogFile(name: string): number {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  return openSync(getLogPath(name), 'w');
}

export function formatLogTail(name: string): string {
  const logPath = getLogPath(name);
  const lines = readFileSync(logPath, 'utf8').trimEnd().split('\n');
  return [`Last lines of ${logPath}:`, ...lines.slice(-TAIL_LINE_COUNT)].join(
    '\n',
  );
}
