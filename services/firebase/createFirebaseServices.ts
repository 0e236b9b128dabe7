import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createFirebaseApi } from '../api/createFirebaseApi';
import type { AppServices } from '../AppServices';
import { createFirebaseAuth } from '../auth/createFirebaseAuth';
import { createSignedUrlMediaStore } from '../mediaStore/createSignedUrlMediaStore';
import type { UploadTransport } from '../mediaStore/UploadTransport';
import type { FirebaseClient, FirebaseSdk } from './FirebaseClient';

export interface FirebaseServicesOptions {
  app: FirebaseApp;
  persistence: Persistence;
  uploadTransport: UploadTransport;
  /** Runs once, before the SDK sends its first request. */
  configureSdk?: (sdk: FirebaseSdk) => void;
}

export type FirebaseServices = Pick<AppServices, 'api' | 'auth' | 'mediaStore'>;

/**
 * The SDK treats any value that `new URL` accepts as a domain, and React Native's `URL` accepts
 * a region name. With a region, or the default one, every request would have an empty host.
 */
function getFunctionsOrigin({ options }: FirebaseApp): string {
  return `https://us-central1-${options.projectId}.cloudfunctions.net`;
}

export function createFirebaseServices({
  app,
  persistence,
  uploadTransport,
  configureSdk,
}: FirebaseServicesOptions): FirebaseServices {
  let sdk: FirebaseSdk | null = null;
  const client: FirebaseClient = {
    accountVersion: 0,
    getSdk() {
      if (!sdk) {
        sdk = {
          auth: initializeAuth(app, { persistence }),
          functions: getFunctions(app, getFunctionsOrigin(app)),
        };
        configureSdk?.(sdk);
      }
      return sdk;
    },
  };
  const api = createFirebaseApi(client);
  return {
    api,
    auth: createFirebaseAuth(client),
    mediaStore: createSignedUrlMediaStore(api, uploadTransport),
  };
}
