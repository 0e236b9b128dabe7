import 'dev/emulators/loopbackEnvironment';

import path from 'node:path';

import * as esbuild from 'esbuild';

import { BACKEND_PORTS, getLoopbackUrl, PORTS } from 'dev/ports';
import { hasRealAiService } from 'dev/servers/ai/aiSettings';

import { checkPrerequisites } from '../backend/checkPrerequisites';
import {
  DATA_DIRECTORY,
  LOG_DIRECTORY,
  ROOT_DIRECTORY,
} from '../backend/directories';
import { formatLogTail } from '../backend/logFile';
import {
  runScript,
  type ScriptContext,
  waitForAbort,
} from '../backend/runScript';
import { startBackend } from '../backend/startBackend';
import { EMULATOR_LOG_NAME } from '../backend/startEmulators';
import { DEV_FUNCTIONS, getBuildOptions } from '../functions/functionsBundle';
import { forkServer } from './forkServer';

/** The emulator reloads the functions whenever their bundle is written. */
async function watchFunctions({ addCleanup }: ScriptContext): Promise<void> {
  const functionsBuild = await esbuild.context(getBuildOptions(DEV_FUNCTIONS));
  addCleanup(functionsBuild.dispose);
  await functionsBuild.watch();
}

function printSummary(): void {
  const aiService = hasRealAiService(process.env)
    ? 'the service at AI_BASE_URL'
    : 'a fake, with sample answers (set AI_BASE_URL and AI_API_KEY for a real one)';
  console.log(`
  Spoke is running at ${getLoopbackUrl(PORTS.preview)}

  AI    ${aiService}
  Data  ${path.relative(ROOT_DIRECTORY, DATA_DIRECTORY)} (kept between runs)
  Logs  ${path.relative(ROOT_DIRECTORY, LOG_DIRECTORY)}

  Press Ctrl-C to stop.`);
}

void runScript(async context => {
  const { signal } = context;
  const stopRequested = waitForAbort(signal).then(() =>
    console.log(
      '\nStopping… Emulators that are still starting finish that first.',
    ),
  );
  await checkPrerequisites({
    ...BACKEND_PORTS,
    preview: PORTS.preview,
    metro: PORTS.metro,
  });

  console.log('Starting the emulators, Metro and the preview…');
  // The preview does not need Metro, so it neither waits for it nor stops with it.
  void forkServer('metro', context);
  const previewStarted = forkServer('preview', context);
  await watchFunctions(context);
  const emulators = await startBackend(context, DATA_DIRECTORY);
  const isPreviewRunning = await previewStarted;
  if (signal.aborted) {
    return;
  }
  if (!isPreviewRunning) {
    throw new Error('The preview did not start.');
  }

  printSummary();
  await Promise.race([stopRequested, emulators.exited]);
  if (!signal.aborted) {
    throw new Error(
      `The Firebase emulators stopped. ${formatLogTail(EMULATOR_LOG_NAME)}`,
    );
  }
});
