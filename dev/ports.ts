export const LOOPBACK_HOST = '127.0.0.1';

/** The `demo-` prefix tells the Firebase CLI that no cloud project exists. */
export const DEV_PROJECT_ID = 'demo-spoke';

const MAX_PORT_OFFSET = 20_000;

function parsePortOffset(value: string | undefined): number {
  const offset = Number(value ?? 0);
  if (!Number.isInteger(offset) || offset < 0 || offset > MAX_PORT_OFFSET) {
    throw new Error(
      `SPOKE_PORT_OFFSET must be an integer from 0 to ${MAX_PORT_OFFSET}, got ${value}`,
    );
  }
  return offset;
}

/** Added to every port. Stacks whose offsets differ by 100 run side by side. */
export const PORT_OFFSET = parsePortOffset(process.env.SPOKE_PORT_OFFSET);

export const BACKEND_PORTS = {
  control: 5182 + PORT_OFFSET,
  smtp: 5183 + PORT_OFFSET,
  bucket: 5184 + PORT_OFFSET,
  ai: 5185 + PORT_OFFSET,
  auth: 5186 + PORT_OFFSET,
  functions: 5187 + PORT_OFFSET,
  firestore: 5188 + PORT_OFFSET,
  firestoreWebSocket: 5189 + PORT_OFFSET,
  emulatorHub: 5190 + PORT_OFFSET,
  eventarc: 5191 + PORT_OFFSET,
  tasks: 5192 + PORT_OFFSET,
  logging: 5193 + PORT_OFFSET,
};

export const PORTS = {
  ...BACKEND_PORTS,
  preview: 5180 + PORT_OFFSET,
  screenshots: 5181 + PORT_OFFSET,
  metro: 8081 + PORT_OFFSET,
};

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
