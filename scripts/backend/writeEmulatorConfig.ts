import { mkdir, realpath, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { LOOPBACK_HOST, PORTS } from 'dev/ports';

import devConfig from '../../firebase.dev.json';
import { DEV_FUNCTIONS_DIRECTORY, ROOT_DIRECTORY } from './directories';

/** Returns firebase.dev.json with this stack's ports, and paths that resolve from `directory`. */
function createProjectConfig(directory: string) {
  const host = LOOPBACK_HOST;
  return {
    firestore: { rules: path.join(ROOT_DIRECTORY, devConfig.firestore.rules) },
    functions: {
      ...devConfig.functions,
      source: path.relative(directory, DEV_FUNCTIONS_DIRECTORY),
    },
    emulators: {
      ...devConfig.emulators,
      auth: { host, port: PORTS.auth },
      eventarc: { host, port: PORTS.eventarc },
      firestore: {
        host,
        port: PORTS.firestore,
        websocketPort: PORTS.firestoreWebSocket,
      },
      functions: { host, port: PORTS.functions },
      hub: { host, port: PORTS.emulatorHub },
      logging: { host, port: PORTS.logging },
      tasks: { host, port: PORTS.tasks },
    },
  };
}

/**
 * Writes the project and user configuration of the Firebase CLI into `directory`, and
 * returns the environment variables that isolate the CLI and keep it on loopback.
 */
export async function writeEmulatorConfig(
  directory: string,
): Promise<Record<string, string>> {
  await writeFile(
    path.join(directory, 'firebase.json'),
    JSON.stringify(createProjectConfig(await realpath(directory))),
  );
  await mkdir(path.join(directory, 'configstore'));
  await writeFile(
    path.join(directory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    XDG_CONFIG_HOME: directory,
    // The CLI finds its hub through a temporary file, which a second stack would overwrite.
    TMPDIR: directory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // The CLI posts its status to this port, which by default belongs to an editor extension.
    VSCODE_WEBHOOK_PORT: String(PORTS.emulatorHub),
    // Without an output path, discovery listens on a random port of every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: directory,
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
