import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import {
  type PermissionStatus as CaptureStatus,
  VisionCamera,
} from 'react-native-vision-camera';

import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './Permissions';

interface SystemPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Resolves with whether the permission is granted. */
  request(): Promise<boolean>;
}

const STATUS_BY_CAPTURE_STATUS: Record<CaptureStatus, PermissionStatus> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

function getNotificationStatus({
  authorizationStatus,
}: NotificationSettings): PermissionStatus {
  switch (authorizationStatus) {
    case AuthorizationStatus.NOT_DETERMINED:
      return 'undetermined';
    case AuthorizationStatus.DENIED:
      return 'denied';
    case AuthorizationStatus.AUTHORIZED:
    case AuthorizationStatus.PROVISIONAL:
      return 'granted';
  }
}

const SYSTEM_PERMISSIONS: Record<PermissionName, SystemPermission> = {
  camera: {
    getStatus: async () =>
      STATUS_BY_CAPTURE_STATUS[VisionCamera.cameraPermissionStatus],
    request: () => VisionCamera.requestCameraPermission(),
  },
  microphone: {
    getStatus: async () =>
      STATUS_BY_CAPTURE_STATUS[VisionCamera.microphonePermissionStatus],
    request: () => VisionCamera.requestMicrophonePermission(),
  },
  notifications: {
    getStatus: async () =>
      getNotificationStatus(await notifee.getNotificationSettings()),
    request: async () =>
      getNotificationStatus(await notifee.requestPermission()) === 'granted',
  },
};

export function createPermissions(): Permissions {
  return {
    getStatus: name => SYSTEM_PERMISSIONS[name].getStatus(),
    async request(name) {
      const isGranted = await SYSTEM_PERMISSIONS[name].request();
      return isGranted ? 'granted' : 'denied';
    },
    openSettings: () => Linking.openSettings(),
  };
}
