import { useIsFocused } from '@react-navigation/native';
import { ThemeProvider } from '@ui-kitten/components';
import type { PropsWithChildren } from 'react';
import { StatusBar } from 'react-native';

import { darkPalette } from 'constants/theme/palette';

/**
 * Forces the dark theme on a screen. Each render of this component renders every
 * themed descendant, so state belongs below it.
 */
export function DarkTheme({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <ThemeProvider theme={darkPalette}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeProvider>
  );
}
