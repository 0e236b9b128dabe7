import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { trigger } from 'react-native-haptic-feedback';
import { getTimeZone } from 'react-native-localize';

import type { Device } from './Device';

const HAPTIC_TYPES = {
  tick: 'selection',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export function createDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getAppVersion: () => `${getVersion()} (${getBuildNumber()})`,
    getTimeZone,
    triggerHaptic: kind => trigger(HAPTIC_TYPES[kind]),
    setKeepAwake: isEnabled =>
      isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
    hideSplashScreen() {
      void BootSplash.hide({ fade: true });
    },
    subscribeToForeground(listener) {
      const subscription = AppState.addEventListener('change', state => {
        // iOS is `inactive` under a system prompt or Control Centre, where recording continues.
        if (state === 'active' || state === 'background') {
          listener(state === 'active');
        }
      });
      return () => subscription.remove();
    },
  };
}
