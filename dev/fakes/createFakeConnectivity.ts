import type { Connectivity } from 'services/connectivity/Connectivity';

import { createEmitter } from './createEmitter';

export interface FakeConnectivity extends Connectivity {
  isOnline(): boolean;
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    subscribe(listener) {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(value);
      }
    },
  };
}
