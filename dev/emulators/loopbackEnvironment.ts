import { DEV_PROJECT_ID, LOOPBACK_HOST, PORTS } from '../ports';

// Importing this module confines Google's libraries to the emulators, in this process
// and its children. Without both metadata variables they probe a cloud metadata address.
Object.assign(process.env, {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${PORTS.emulatorHub}`,
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.firestore}`,
});
