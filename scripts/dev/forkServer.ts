import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { formatLogTail, openLogFile } from '../backend/logFile';
import type { ScriptContext } from '../backend/runScript';

/** Runs `<name>Server.ts` in a child process, and resolves to whether it started. */
export function forkServer(
  name: 'metro' | 'preview',
  { addCleanup, signal }: ScriptContext,
): Promise<boolean> {
  const logFile = openLogFile(name);
  const child = fork(path.join(__dirname, `${name}Server.ts`), {
    stdio: ['ignore', logFile, logFile, 'ipc'],
  });
  const exited = once(child, 'exit').then(() => {
    if (!signal.aborted && !child.killed) {
      console.error(`The ${name} server stopped. ${formatLogTail(name)}`);
    }
    return false;
  });
  addCleanup(() => {
    child.kill();
    return exited;
  });
  return Promise.race([once(child, 'message').then(() => true), exited]);
}

/** The child's side of `forkServer`. The process exits with its parent. */
export async function runForkedServer(
  startServer: () => Promise<unknown>,
): Promise<void> {
  process.on('disconnect', () => process.exit());
  await startServer();
  process.send?.('ready');
}
