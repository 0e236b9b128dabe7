// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import { initializeApp } from 'firebase/app';

import { createBilling } from 'services/billing/createBilling';
import { createNativeStoreClient } from 'services/billing/createNativeStoreClient';
import { parseReleaseConfig } from 'services/config/parseReleaseConfig';
import { createCrashReporter } from 'services/crashReporter/createCrashReporter';
import { createFirebaseServices } from 'services/firebase/createFirebaseServices';
import { createNativeFirebaseOptions } from 'services/firebase/createNativeFirebaseOptions';

import { registerApp } from './registerApp';
import { releaseConfig } from './releaseConfig';

const config = parseReleaseConfig(releaseConfig);
// The crash reporter is first, so that it reports a failure of any other adapter.
const crashReporter = createCrashReporter(config.sentry);
const { api, auth, mediaStore } = createFirebaseServices({
  ...createNativeFirebaseOptions(),
  app: initializeApp(config.firebase),
});

registerApp({
  api,
  auth,
  billing: createBilling({ api, storeClient: createNativeStoreClient() }),
  crashReporter,
  legalUrls: config.legalUrls,
  mediaStore,
});
