import path from 'node:path';

import { getServiceAccount } from 'dev/emulators/serviceAccount';
import { DEV_PROJECT_ID, getLoopbackUrl, PORTS } from 'dev/ports';
import { requestSchemas } from 'domain/api';

import { buildFunctions, DEV_FUNCTIONS } from '../functions/functionsBundle';
import { formatLogTail } from './logFile';
import type { ScriptContext } from './runScript';
import {
  EMULATOR_LOG_NAME,
  type Emulators,
  startEmulators,
} from './startEmulators';
import { startServers } from './startServers';

/** The emulator starts the process of a function on its first request, which takes seconds. */
async function warmUpFunction(name: string): Promise<void> {
  const url = `${getLoopbackUrl(PORTS.functions)}/${DEV_PROJECT_ID}/us-central1/${name}`;
  const response = await fetch(url, {
    method: 'OPTIONS',
    headers: { origin: getLoopbackUrl(PORTS.preview) },
  });
  if (!response.ok) {
    throw new Error(
      `The function ${name} did not load. ${formatLogTail(EMULATOR_LOG_NAME)}`,
    );
  }
}

/**
 * Starts the loopback servers and the Auth, Firestore and Functions emulators. With
 * `dataDirectory`, accounts and recordings persist there between runs.
 */
export async function startBackend(
  { addCleanup, signal }: ScriptContext,
  dataDirectory?: string,
): Promise<Emulators> {
  // Generates the key now, so that the functions inherit it.
  getServiceAccount();
  await buildFunctions(DEV_FUNCTIONS);
  await startServers(
    addCleanup,
    dataDirectory && path.join(dataDirectory, 'bucket'),
  );

  const dataArguments = dataDirectory
    ? [`--import=${path.join(dataDirectory, 'emulators')}`, '--export-on-exit']
    : [];
  const emulators = await startEmulators([
    '--only=auth,firestore,functions',
    ...dataArguments,
  ]);
  addCleanup(emulators.stop);
  if (!signal.aborted) {
    await Promise.all(Object.keys(requestSchemas).map(warmUpFunction));
  }
  return emulators;
}
