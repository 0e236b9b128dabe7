import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import {
  initializeTestEnvironment,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { LOOPBACK_HOST, PORTS } from '../../ports';

/** Loads firestore.rules into an empty project of the Firestore emulator. */
export function createRulesEnvironment(): Promise<RulesTestEnvironment> {
  // The SDK logs a warning for every denied write.
  setLogLevel('error');
  return initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: {
      host: LOOPBACK_HOST,
      port: PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
}

/** Resolves to false when the rules deny `request`, and rejects on any other error. */
export function isAllowed(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    (error: { code?: string }) =>
      error.code === 'permission-denied' ? false : Promise.reject(error),
  );
}
