import 'dev/emulators/loopbackEnvironment';

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { BACKEND_PORTS } from 'dev/ports';

import { checkPrerequisites } from './checkPrerequisites';
import { runScript, waitForAbort } from './runScript';
import { startBackend } from './startBackend';

void runScript(async context => {
  const { signal } = context;
  const [command, ...commandArguments] = process.argv.slice(2);
  if (!command) {
    throw new Error('Usage: npm run with-backend -- <command> [arguments]');
  }

  // A nested invocation reuses the backend of the outer one.
  if (!process.env.SPOKE_BACKEND_RUNNING) {
    process.env.SPOKE_BACKEND_RUNNING = '1';
    // Tests always use the fake AI server.
    delete process.env.AI_BASE_URL;
    delete process.env.AI_API_KEY;
    await checkPrerequisites(BACKEND_PORTS);
    console.log('Starting the emulators…');
    await startBackend(context);
  }

  signal.throwIfAborted();
  const child = spawn(command, commandArguments, { stdio: 'inherit' });
  void waitForAbort(signal).then(() => child.kill('SIGINT'));
  await once(child, 'exit');
  process.exitCode = child.exitCode ?? 1;
});
