import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './Connectivity';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe polls a Google host. Without the probe,
  // `isInternetReachable` is always false on iOS, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // iOS sends no event for a change in the background.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    subscribe(listener) {
      let wasOnline: boolean | undefined;
      return NetInfo.addEventListener(({ isConnected, type }) => {
        // An unknown state counts as online: a failed request is retried anyway.
        const isOnline = isConnected !== false || type === 'unknown';
        // NetInfo also emits for details such as signal strength, which must not reset a backoff.
        if (isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
