import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useColors } from 'hooks/useTheme';

/** The navigators draw only the background behind a transition; the app draws the rest. */
export function useNavigationTheme(): Theme {
  const { page } = useColors();
  const isDark = useColorScheme() === 'dark';
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: page },
    }),
    [isDark, page],
  );
}
