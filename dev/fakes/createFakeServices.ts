import type { AppServices } from 'services/AppServices';

import { createFakeBilling } from '../fakeBilling';
import { createFakeAuth } from './createFakeAuth';
import { createFakeBackend } from './createFakeBackend';
import { createFakeClock } from './createFakeClock';
import { createFakeConnectivity } from './createFakeConnectivity';
import { createFakeCrashReporter } from './createFakeCrashReporter';
import { createFakeDevice } from './createFakeDevice';
import { createFakeFileSystem } from './createFakeFileSystem';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage';
import { createFakeMediaTools } from './createFakeMediaTools';
import { createFakePermissions } from './createFakePermissions';
import { createFakePlayer } from './createFakePlayer';
import { createFakeRecorder } from './createFakeRecorder';
import { createFakeReminders } from './createFakeReminders';
import { FAKE_LEGAL_URLS } from './legalUrls';
import { createFakeServer } from './server/createFakeServer';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of one phone. Pass the result in to get a second phone on the same server and clock. */
export function createFakeServices({
  clock = createFakeClock(),
  server = createFakeServer(clock),
} = {}) {
  const auth = createFakeAuth();
  const connectivity = createFakeConnectivity();
  const fileSystem = createFakeFileSystem();
  const backend = createFakeBackend({ server, auth, connectivity, fileSystem });
  const services = {
    ...backend,
    auth,
    billing: createFakeBilling({ api: backend.api, auth, clock }),
    clock,
    connectivity,
    crashReporter: createFakeCrashReporter(),
    device: createFakeDevice(),
    fileSystem,
    keyValueStorage: createFakeKeyValueStorage(),
    legalUrls: FAKE_LEGAL_URLS,
    mediaTools: createFakeMediaTools(fileSystem),
    permissions: createFakePermissions(),
    player: createFakePlayer(),
    recorder: createFakeRecorder(fileSystem),
    reminders: createFakeReminders(),
  } satisfies AppServices;
  return { ...services, server };
}
