import type { Device, HapticKind } from 'services/device/Device';

import { createEmitter } from './createEmitter';

export const DEFAULT_TIME_ZONE = 'Europe/London';

interface FakeDevice extends Device {
  /** Every triggered haptic, oldest first. */
  haptics: HapticKind[];
  isKeptAwake(): boolean;
  isSplashScreenVisible(): boolean;
  setTimeZone(timeZone: string): void;
  /** Notifies the foreground listeners, also when the value is unchanged. */
  setForeground(isForeground: boolean): void;
}

export function createFakeDevice(): FakeDevice {
  const foregroundChanges = createEmitter<boolean>();
  const haptics: HapticKind[] = [];
  let timeZone = DEFAULT_TIME_ZONE;
  let isKeptAwake = false;
  let isSplashScreenVisible = true;
  return {
    platform: 'ios',
    getAppVersion: () => '1.0.0',
    getTimeZone: () => timeZone,
    triggerHaptic(kind) {
      haptics.push(kind);
    },
    setKeepAwake(isEnabled) {
      isKeptAwake = isEnabled;
    },
    hideSplashScreen() {
      isSplashScreenVisible = false;
    },
    subscribeToForeground: foregroundChanges.subscribe,

    haptics,
    isKeptAwake: () => isKeptAwake,
    isSplashScreenVisible: () => isSplashScreenVisible,
    setTimeZone(value) {
      timeZone = value;
    },
    setForeground: foregroundChanges.emit,
  };
}
