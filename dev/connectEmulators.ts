import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import {
  createFirebaseServices,
  type FirebaseServices,
  type FirebaseServicesOptions,
} from 'services/firebase/createFirebaseServices';

import { DEV_PROJECT_ID, getLoopbackUrl, LOOPBACK_HOST, PORTS } from './ports';

interface EmulatorOptions extends Pick<
  FirebaseServicesOptions,
  'persistence' | 'uploadTransport'
> {
  /** Clients with the same name share a credential, also with `inMemoryPersistence`. */
  appName?: string;
  functionsPort?: number;
}

interface EmulatorServices extends FirebaseServices {
  close(): Promise<void>;
}

/** Returns the production Firebase adapters, connected to the emulators. */
export function createEmulatorServices({
  appName,
  functionsPort = PORTS.functions,
  ...options
}: EmulatorOptions): EmulatorServices {
  const app = initializeApp(
    { apiKey: 'emulator', projectId: DEV_PROJECT_ID },
    appName,
  );
  const services = createFirebaseServices({
    ...options,
    app,
    configureSdk({ auth, functions }) {
      connectAuthEmulator(auth, getLoopbackUrl(PORTS.auth), {
        disableWarnings: true,
      });
      connectFunctionsEmulator(functions, LOOPBACK_HOST, functionsPort);
    },
  });
  return { ...services, close: () => deleteApp(app) };
}
