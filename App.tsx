import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorScreen } from 'components/ErrorScreen';
import { ThemeProvider } from 'components/ThemeProvider';
import { ToastProvider } from 'components/ToastProvider';
import { AppStoreContext } from 'hooks/useAppStore';
import { ServicesContext } from 'hooks/useServices';
import { i18n } from 'i18n/i18n';
import { RootNavigator } from 'navigation/RootNavigator';
import type { AppServices } from 'services/AppServices';
import { createAppStore } from 'store/createAppStore';

export function App({ services }: { services: AppServices }) {
  const [appStore] = useState(() => createAppStore(services));

  function handleError(error: unknown) {
    services.crashReporter.captureError(error);
    services.device.hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <ErrorBoundary
                FallbackComponent={ErrorScreen}
                onError={handleError}
              >
                <ServicesContext value={services}>
                  <AppStoreContext value={appStore}>
                    <ToastProvider>
                      <RootNavigator />
                    </ToastProvider>
                  </AppStoreContext>
                </ServicesContext>
              </ErrorBoundary>
            </ThemeProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
