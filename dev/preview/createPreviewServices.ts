import { browserLocalPersistence } from 'firebase/auth';

import { createEmulatorServices } from 'dev/connectEmulators';
import { createFakeBilling } from 'dev/fakeBilling';
import { createFakeReminders } from 'dev/fakes/createFakeReminders';
import { FAKE_LEGAL_URLS } from 'dev/fakes/legalUrls';
import type { AppServices } from 'services/AppServices';

import { device, permissions } from './adapters/device';
import { connectivity, uploadTransport } from './adapters/network';
import { PlayerView } from './adapters/PlayerView';
import {
  type CaptureSource,
  createBrowserRecorder,
} from './adapters/recorder/createBrowserRecorder';
import { fileSystem, keyValueStorage, mediaTools } from './adapters/storage';
import { TimePicker } from './adapters/TimePicker';
import { getSettings, previewClock, subscribeToSetting } from './settings';

export function createPreviewServices(captureSource: CaptureSource) {
  const { api, auth, mediaStore } = createEmulatorServices({
    persistence: browserLocalPersistence,
    uploadTransport,
  });
  const billing = createFakeBilling({ api, auth, clock: previewClock });
  billing.setOutcome(getSettings().storeOutcome);
  subscribeToSetting('storeOutcome', billing.setOutcome);

  return {
    api,
    auth,
    billing,
    clock: previewClock,
    connectivity,
    crashReporter: {
      captureError: error => console.error('Crash report:', error),
    },
    device,
    fileSystem,
    keyValueStorage,
    legalUrls: FAKE_LEGAL_URLS,
    mediaStore,
    mediaTools,
    permissions,
    player: { PlayerView },
    recorder: createBrowserRecorder(captureSource),
    reminders: { ...createFakeReminders(), TimePicker },
  } satisfies AppServices;
}

export type PreviewServices = ReturnType<typeof createPreviewServices>;
