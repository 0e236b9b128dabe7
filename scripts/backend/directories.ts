import path from 'node:path';

import { PORT_OFFSET } from 'dev/ports';

import devConfig from '../../firebase.dev.json';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

// Stacks that run side by side in one checkout must not share these directories.
const STACK_NAME = `offset-${PORT_OFFSET}`;

export const LOG_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'build/logs',
  STACK_NAME,
);

export const DATA_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'build/data',
  STACK_NAME,
);

export const DEV_FUNCTIONS_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  devConfig.functions.source,
  STACK_NAME,
);
