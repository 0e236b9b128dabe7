import { useEffect, useReducer } from 'react';

import type { EpochMs } from 'domain/calendar';

import { useServices } from './useServices';

/** Returns the current time, and renders the component again every `intervalMs`. */
export function useNow(intervalMs: number): EpochMs {
  const { clock } = useServices();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const interval = setInterval(requestRender, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return clock.now();
}
