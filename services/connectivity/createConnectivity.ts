import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe polls a Google host. Without the probe,
  // `isInternetReachable` is always false on iOS, so only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // An unknown state counts as online: a failed request is retried anyway.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, type }) =>
        listener(isConnected !== false || type === 'unknown'),
      ),
  };
}
