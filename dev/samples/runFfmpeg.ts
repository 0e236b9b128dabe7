import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Each parameter is one group of command-line arguments, such as an input or an output. */
export async function runFfmpeg(...argumentGroups: string[][]): Promise<void> {
  await promisify(execFile)('ffmpeg', [
    ...['-nostdin', '-y', '-loglevel', 'error'],
    ...argumentGroups.flat(),
  ]);
}
