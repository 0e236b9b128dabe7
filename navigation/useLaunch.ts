import { useEffect, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { useAppActions, useAppState } from 'hooks/useAppStore';
import { useServices } from 'hooks/useServices';

/** Loads the stored account. `completeLaunch` hides the splash screen and starts background work. */
export function useLaunch() {
  const { device } = useServices();
  const actions = useAppActions();
  const appState = useAppState();
  const { showBoundary } = useErrorBoundary();
  const [isLaunched, setIsLaunched] = useState(false);

  useEffect(() => {
    if (appState.status === 'loading') {
      actions.loadAccount().catch(showBoundary);
    }
  }, [actions, appState.status, showBoundary]);

  useEffect(() => {
    if (isLaunched) {
      device.hideSplashScreen();
      return actions.startBackgroundWork();
    }
  }, [actions, device, isLaunched]);

  return { appState, completeLaunch: () => setIsLaunched(true) };
}
