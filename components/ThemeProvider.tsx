import { ApplicationProvider } from '@ui-kitten/components';
import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import evaStyles from 'constants/theme/evaStyles.generated.json';
import { darkPalette, lightPalette } from 'constants/theme/palette';

/** Provides the theme that matches the system's appearance. */
export function ThemeProvider({ children }: PropsWithChildren) {
  const isDark = useColorScheme() === 'dark';
  return (
    <ApplicationProvider
      styles={evaStyles}
      theme={isDark ? darkPalette : lightPalette}
    >
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ApplicationProvider>
  );
}
