import { useEffect, useReducer, useState } from 'react';

import { useAccountState } from './useAccount';
import { useIsPro } from './useIsPro';
import { useServices } from './useServices';

type Unavailable = { status: 'loading' } | { status: 'not_found' };

/**
 * Runs the memoised `loadResource`, and again when the connection or the plan changes.
 * The previous result stays until the next one arrives.
 */
export function useAccountResource<Result>(
  loadResource: () => Promise<Result>,
) {
  const { crashReporter } = useServices();
  const isConnected = useAccountState(
    state => state.isOnline && !state.isServerUnreachable,
  );
  const isPro = useIsPro();
  const [reloadCount, reloadResource] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const [result, setResult] = useState<Result | Unavailable>({
    status: 'loading',
  });

  useEffect(() => {
    let isCurrent = true;
    void loadResource()
      .catch((error): Unavailable => {
        crashReporter.captureError(error);
        return { status: 'not_found' };
      })
      .then(loadedResult => isCurrent && setResult(loadedResult));
    return () => {
      isCurrent = false;
    };
  }, [crashReporter, isConnected, isPro, loadResource, reloadCount]);

  return { result, reloadResource };
}
