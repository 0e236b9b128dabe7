import {
  type CallableOptions,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import type { SecretParam } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { ANALYSE_SESSION_TIMEOUT_SEC, type CallableName } from 'domain/api';

import { cleanUpDeletedData } from './account/cleanUpDeletedData';
import { handleAppStoreNotification } from './billing/handleAppStoreNotification';
import { recheckPlayPurchases } from './billing/recheckPlayPurchases';
import { handleCall } from './handleCall';
import type { ServerServices } from './ServerServices';

const DEFAULT_OPTIONS = {
  memory: '512MiB',
  timeoutSeconds: 60,
  concurrency: 40,
  // Cloud Run refuses a deployment above the project's quota, which can start this low.
  maxInstances: 10,
} as const;

/** The temporary directory is in memory, and an analysis can download a 100 MB video. */
export const ANALYSIS_OPTIONS = {
  memory: '2GiB',
  cpu: 2,
  timeoutSeconds: ANALYSE_SESSION_TIMEOUT_SEC,
  concurrency: 4,
} as const;

/**
 * Defines the Cloud Functions. `getServices` is called per invocation, because
 * parameters and secrets have no value while the Firebase CLI loads this module.
 */
export function createFunctions(
  getServices: () => ServerServices,
  secrets: Partial<Record<CallableName, SecretParam[]>> = {},
) {
  function createCallable(name: CallableName, options: CallableOptions = {}) {
    return onCall<unknown>(
      { ...DEFAULT_OPTIONS, ...options, secrets: secrets[name] ?? [] },
      ({ auth, data, rawRequest }) => {
        const caller = {
          uid: auth?.uid ?? null,
          forwardedFor: rawRequest.header('x-forwarded-for'),
        };
        return handleCall(getServices(), caller, name, data);
      },
    );
  }

  return {
    requestCode: createCallable('requestCode'),
    verifyCode: createCallable('verifyCode'),
    syncAccount: createCallable('syncAccount'),
    createUploadUrl: createCallable('createUploadUrl'),
    createDownloadUrl: createCallable('createDownloadUrl'),
    analyseSession: createCallable('analyseSession', ANALYSIS_OPTIONS),
    getFeedback: createCallable('getFeedback'),
    deleteSession: createCallable('deleteSession'),
    deleteAccount: createCallable('deleteAccount'),
    validateStoreTransaction: createCallable('validateStoreTransaction'),
    handleAppStoreNotification: onRequest(
      DEFAULT_OPTIONS,
      async ({ body }, response) => {
        const status = await handleAppStoreNotification(getServices(), body);
        response.sendStatus(status);
      },
    ),
    recheckPlayPurchases: onSchedule(
      { ...DEFAULT_OPTIONS, schedule: 'every 24 hours', timeoutSeconds: 540 },
      () => recheckPlayPurchases(getServices()),
    ),
    cleanUpDeletedData: onSchedule(
      {
        ...DEFAULT_OPTIONS,
        schedule: 'every 60 minutes',
        timeoutSeconds: 540,
        maxInstances: 1,
        secrets: [],
      },
      () => cleanUpDeletedData(getServices()),
    ),
  };
}
