import { spawnSync } from 'node:child_process';

import { listenOnLoopback } from 'dev/servers/listen';

/** Each `command` exits with 0 when the program is installed. */
const REQUIRED_PROGRAMS = [
  {
    command: 'node -e "process.exit(process.features.require_module ? 0 : 1)"',
    message: 'Node.js 20.19, 22.12 or later is required.',
  },
  {
    command: 'java -version',
    message:
      'Java 17 or later is not on PATH. The Firestore emulator needs it.',
  },
  {
    // `firebase --version` would send a request to Google.
    command: 'command -v firebase',
    message:
      'The Firebase CLI is not on PATH: npm install --global firebase-tools@14',
  },
  {
    command: 'ffmpeg -version',
    message: 'ffmpeg is not on PATH. The analysis decodes recordings with it.',
  },
];

async function isPortFree(port: number): Promise<boolean> {
  const server = await listenOnLoopback(() => {}, port).catch(() => null);
  await server?.close();
  return server !== null;
}

/** Rejects with one line for each missing program and each port that is in use. */
export async function checkPrerequisites(
  ports: Record<string, number>,
  env = process.env,
): Promise<void> {
  const problems = REQUIRED_PROGRAMS.filter(
    ({ command }) => spawnSync(command, { env, shell: true }).status !== 0,
  ).map(({ message }) => message);

  const busyPorts: string[] = [];
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(port))) {
      busyPorts.push(`${port} (${name})`);
    }
  }
  if (busyPorts.length > 0) {
    problems.push(
      `Ports in use: ${busyPorts.join(', ')}.`,
      'Stop the program that uses them, or shift every port, as in SPOKE_PORT_OFFSET=200.',
    );
  }

  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
}
