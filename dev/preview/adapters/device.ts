import type { Device } from 'services/device/Device';
import type { Permissions } from 'services/permissions/Permissions';

import { version } from '../../../package.json';
import { getSettings, useSettings } from '../settings';

/** A phone's clock and permissions are changed in the system settings, from which the user returns to the app. */
const FOREGROUND_TRIGGERS = [
  'isForeground',
  'clockOffsetMs',
  'cameraPermission',
  'microphonePermission',
  'notificationsPermission',
] as const;

export const device: Device = {
  get platform() {
    return getSettings().platform;
  },
  getAppVersion: () => version,
  getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
  triggerHaptic() {},
  setKeepAwake() {},
  hideSplashScreen() {},
  subscribeToForeground: listener =>
    useSettings.subscribe((settings, previousSettings) => {
      if (
        FOREGROUND_TRIGGERS.some(
          name => settings[name] !== previousSettings[name],
        )
      ) {
        listener(settings.isForeground);
      }
    }),
};

export const permissions: Permissions = {
  getStatus: async name => getSettings()[`${name}Permission`],
  async request(name) {
    const status =
      getSettings()[`${name}Permission`] === 'denied' ? 'denied' : 'granted';
    useSettings.setState({ [`${name}Permission`]: status });
    return status;
  },
  /** Acts as a user who grants every permission in the system settings and returns. */
  async openSettings() {
    useSettings.setState({
      cameraPermission: 'granted',
      microphonePermission: 'granted',
      notificationsPermission: 'granted',
    });
  },
};
