import type { Api } from './api/Api';
import type { Auth } from './auth/Auth';
import type { Billing } from './billing/Billing';
import type { Clock } from './clock/Clock';
import type { Connectivity } from './connectivity/Connectivity';
import type { CrashReporter } from './crashReporter/CrashReporter';
import type { Device } from './device/Device';
import type { FileSystem } from './fileSystem/FileSystem';
import type { KeyValueStorage } from './keyValueStorage/KeyValueStorage';
import type { MediaStore } from './mediaStore/MediaStore';
import type { MediaTools } from './mediaTools/MediaTools';
import type { Permissions } from './permissions/Permissions';
import type { Player } from './player/Player';
import type { Recorder } from './recorder/Recorder';
import type { Reminders } from './reminders/Reminders';

/** Everything that an entry point injects into the app. */
export interface AppServices {
  api: Api;
  auth: Auth;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  device: Device;
  fileSystem: FileSystem;
  keyValueStorage: KeyValueStorage;
  legalUrls: { terms: string; privacy: string };
  mediaStore: MediaStore;
  mediaTools: MediaTools;
  permissions: Permissions;
  player: Player;
  recorder: Recorder;
  reminders: Reminders;
}
