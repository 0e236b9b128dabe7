import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';

import { createPermissions } from './createPermissions';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: { getNotificationSettings: jest.fn(), requestPermission: jest.fn() },
  AuthorizationStatus: {
    NOT_DETERMINED: -1,
    DENIED: 0,
    AUTHORIZED: 1,
    PROVISIONAL: 2,
  },
}));
jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    requestMicrophonePermission: jest.fn(),
  },
}));

const permissions = createPermissions();

describe.each([
  ['camera', 'cameraPermissionStatus', 'requestCameraPermission'],
  ['microphone', 'microphonePermissionStatus', 'requestMicrophonePermission'],
])('%s', (name, statusProperty, requestMethod) => {
  it.each([
    ['not-determined', 'undetermined'],
    ['authorized', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
  ])('reports %s as %s', async (nativeStatus, expectedStatus) => {
    VisionCamera[statusProperty] = nativeStatus;

    expect(await permissions.getStatus(name)).toBe(expectedStatus);
  });

  it.each([
    [true, 'granted'],
    [false, 'denied'],
  ])(
    'reports a prompt result of %s as %s',
    async (isGranted, expectedStatus) => {
      VisionCamera[requestMethod].mockResolvedValue(isGranted);

      expect(await permissions.request(name)).toBe(expectedStatus);
    },
  );
});

describe('notifications', () => {
  it.each([
    ['NOT_DETERMINED', 'undetermined'],
    ['DENIED', 'denied'],
    ['AUTHORIZED', 'granted'],
    ['PROVISIONAL', 'granted'],
  ])('reports %s as %s', async (nativeStatus, expectedStatus) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[nativeStatus],
    });

    expect(await permissions.getStatus('notifications')).toBe(expectedStatus);
  });

  it.each([
    ['AUTHORIZED', 'granted'],
    ['DENIED', 'denied'],
  ])(
    'reports a prompt result of %s as %s',
    async (nativeStatus, expectedStatus) => {
      notifee.requestPermission.mockResolvedValue({
        authorizationStatus: AuthorizationStatus[nativeStatus],
      });

      expect(await permissions.request('notifications')).toBe(expectedStatus);
    },
  );
});

it("opens the app's page in system settings", async () => {
  await permissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
