import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';

import { createDevice } from './createDevice';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-device-info', () => ({
  getBuildNumber: () => '42',
  getVersion: () => '1.2.0',
}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getTimeZone: jest.fn() }));

const device = createDevice();

beforeEach(() => jest.clearAllMocks());

it('includes the build number in the version', () => {
  expect(device.getAppVersion()).toBe('1.2.0 (42)');
});

it('follows a time-zone change', () => {
  getTimeZone
    .mockReturnValueOnce('Europe/London')
    .mockReturnValueOnce('Asia/Tokyo');

  expect([device.getTimeZone(), device.getTimeZone()]).toEqual([
    'Europe/London',
    'Asia/Tokyo',
  ]);
});

it.each([
  ['tick', 'selection'],
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
])('plays a %s haptic as %s', (kind, expectedType) => {
  device.triggerHaptic(kind);

  expect(trigger).toHaveBeenCalledWith(expectedType);
});

it('keeps the screen awake', () => {
  device.setKeepAwake(true);

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

it('lets the screen lock again', () => {
  device.setKeepAwake(false);

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

it('fades the splash screen out', () => {
  device.hideSplashScreen();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});

describe('subscribeToForeground', () => {
  it.each([
    ['active', [[true]]],
    ['background', [[false]]],
    ['inactive', []],
  ])('reports the %s state as %j', (state, expectedCalls) => {
    const listener = jest.fn();
    device.subscribeToForeground(listener);
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange(state);

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  it('removes its AppState subscription', () => {
    const unsubscribe = device.subscribeToForeground(jest.fn());
    const [{ value: subscription }] = AppState.addEventListener.mock.results;

    unsubscribe();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
