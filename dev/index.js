// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { createNativeFirebaseOptions } from 'services/firebase/createNativeFirebaseOptions';

import { registerApp } from '../registerApp';
import { createEmulatorServices } from './connectEmulators';
import { createFakeBilling } from './fakeBilling';
import { FAKE_LEGAL_URLS } from './fakes/legalUrls';

const { api, auth, mediaStore } = createEmulatorServices(
  createNativeFirebaseOptions(),
);

registerApp({
  api,
  auth,
  billing: createFakeBilling({ api, auth, clock: Date }),
  crashReporter: {
    captureError: error => console.error('Crash report:', error),
  },
  legalUrls: FAKE_LEGAL_URLS,
  mediaStore,
});
