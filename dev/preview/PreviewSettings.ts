import type { StoreOutcome } from 'dev/fakeBilling';
import { DEFAULT_FREE_BYTES } from 'dev/fakes/createFakeFileSystem';
import type { SampleId } from 'dev/samples/catalogue';
import type { SimulatedFailure } from 'dev/servers/ai/configuration';
import type { UploadFailure } from 'dev/servers/bucket/UploadConditions';
import type { Device } from 'services/device/Device';
import type {
  PermissionName,
  PermissionStatus,
} from 'services/permissions/Permissions';

import type { PhoneSize } from './phone/phoneSizes';

export const SETTINGS_STORAGE_KEY = 'spoke-preview-settings';

/** The simulated conditions of the phone and the servers. They outlast a relaunch. */
export interface PreviewSettings extends Record<
  `${PermissionName}Permission`,
  PermissionStatus
> {
  /** Added to the system time, in the app and in the functions. */
  clockOffsetMs: number;
  isOnline: boolean;
  isForeground: boolean;
  freeBytes: number;
  hasFrontCamera: boolean;
  platform: Device['platform'];
  /** What the recorder supplies without a real AI service. */
  answer: SampleId | 'custom';
  aiFailure: SimulatedFailure | null;
  aiDelayMs: number;
  uploadFailure: UploadFailure | null;
  uploadBytesPerSecond: number | null;
  storeOutcome: StoreOutcome;
  /** A value of the CSS `color-scheme` property. */
  colorScheme: 'light dark' | 'light' | 'dark';
  phoneSize: PhoneSize;
}

export const DEFAULT_SETTINGS: PreviewSettings = {
  cameraPermission: 'undetermined',
  microphonePermission: 'undetermined',
  notificationsPermission: 'undetermined',
  clockOffsetMs: 0,
  isOnline: true,
  isForeground: true,
  freeBytes: DEFAULT_FREE_BYTES,
  hasFrontCamera: true,
  platform: 'ios',
  answer: 'confident',
  aiFailure: null,
  aiDelayMs: 0,
  uploadFailure: null,
  uploadBytesPerSecond: null,
  storeOutcome: 'purchased',
  colorScheme: 'light dark',
  phoneSize: 'regular',
};
