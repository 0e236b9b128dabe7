import './loopbackEnvironment';

import { randomUUID } from 'node:crypto';

import {
  type App,
  type AppOptions,
  cert,
  initializeApp,
} from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID } from '../ports';
import { retryClosedTransactions } from './retryClosedTransactions';
import { getServiceAccount } from './serviceAccount';

/** The explicit credential keeps firebase-admin from searching for a default one. */
export function getAdminAppOptions(projectId = DEV_PROJECT_ID): AppOptions {
  return { projectId, credential: cert({ projectId, ...getServiceAccount() }) };
}

/** Connects to the emulators, which keep separate data for each `demo-` project id. */
export function createAdminApp(projectId = DEV_PROJECT_ID): App {
  const app = initializeApp(getAdminAppOptions(projectId), randomUUID());
  retryClosedTransactions(getFirestore(app));
  return app;
}
