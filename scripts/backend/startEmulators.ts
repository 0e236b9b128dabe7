import 'dev/emulators/loopbackEnvironment';

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { DEV_PROJECT_ID } from 'dev/ports';
import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';

import { formatLogTail, openLogFile } from './logFile';
import { writeEmulatorConfig } from './writeEmulatorConfig';

export const EMULATOR_LOG_NAME = 'emulators';

const READY_MESSAGE = 'emulators-ready';

/**
 * The CLI runs this once the emulators are ready, and shuts them down when it exits. It
 * exits when stdin closes, so Java is stopped even if this process receives SIGKILL.
 */
const KEEP_ALIVE_COMMAND = `node -e "console.error('${READY_MESSAGE}'); process.stdin.resume()"`;

export interface Emulators {
  /** Resolves when the Firebase CLI has exited, for any reason. */
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** `cliArguments` are options of `firebase emulators:exec`. */
export async function startEmulators(
  cliArguments: string[],
): Promise<Emulators> {
  // The name is short because the directory holds Unix sockets, whose paths macOS limits to 104 bytes.
  const directory = createTempDirectory('cli');
  const cliEnvironment = await writeEmulatorConfig(directory);
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      KEEP_ALIVE_COMMAND,
      `--project=${DEV_PROJECT_ID}`,
      ...cliArguments,
    ],
    {
      cwd: directory,
      env: { ...process.env, ...cliEnvironment },
      stdio: ['pipe', openLogFile(EMULATOR_LOG_NAME), 'pipe'],
      // Ctrl-C must not reach the CLI: a signal during start-up, or a second one, orphans Java.
      detached: true,
    },
  );
  const exited = once(cli, 'exit').finally(() => removeDirectory(directory));
  const ready = new Promise<boolean>(resolve => {
    cli.stderr?.on('data', (chunk: Buffer) => {
      if (chunk.includes(READY_MESSAGE)) {
        resolve(true);
      }
    });
  });

  const isReady = await Promise.race([ready, exited.then(() => false)]);
  if (!isReady) {
    throw new Error(
      `The Firebase emulators did not start. ${formatLogTail(EMULATOR_LOG_NAME)}`,
    );
  }
  return {
    exited,
    async stop() {
      cli.stdin?.end();
      await exited;
    },
  };
}
