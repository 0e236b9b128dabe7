import { AppRegistry } from 'react-native';
import { registerWidgetTaskHandler } from 'react-native-android-widget';

import { i18n } from 'i18n/i18n';
import type { AppServices } from 'services/AppServices';
import { createConnectivity } from 'services/connectivity/createConnectivity';
import { createDevice } from 'services/device/createDevice';
import { createFileSystem } from 'services/fileSystem/createFileSystem';
import { createKeyValueStorage } from 'services/keyValueStorage/createKeyValueStorage';
import { createMediaTools } from 'services/mediaTools/createMediaTools';
import { createPermissions } from 'services/permissions/createPermissions';
import { createPlayer } from 'services/player/createPlayer';
import { createRecorder } from 'services/recorder/createRecorder';
import { createReminders } from 'services/reminders/createReminders';
import { createWidgetTaskHandler } from 'widgets/createWidgetTaskHandler';

import { App } from './App';
import { name as appName } from './app.json';

/** The services that differ between index.js and dev/index.js. */
type EntryServices = Pick<
  AppServices,
  'api' | 'auth' | 'billing' | 'crashReporter' | 'legalUrls' | 'mediaStore'
>;

/**
 * Adds the phone's adapters and registers the app with its background tasks. Call it at
 * module scope: Android runs those tasks without mounting a component.
 */
export function registerApp(entryServices: EntryServices): void {
  const device = createDevice();
  const fileSystem = createFileSystem();
  const mediaTools = createMediaTools();
  const services: AppServices = {
    ...entryServices,
    clock: Date,
    connectivity: createConnectivity(),
    device,
    fileSystem,
    keyValueStorage: createKeyValueStorage(),
    mediaTools,
    permissions: createPermissions(),
    player: createPlayer(),
    recorder: createRecorder({ fileSystem, mediaTools }),
    reminders: createReminders({
      channelName: i18n.t('reminders:title'),
      device,
    }),
  };

  const Root = () => <App services={services} />;
  AppRegistry.registerComponent(appName, () => Root);
  registerWidgetTaskHandler(createWidgetTaskHandler(services));
}
