import { useTheme } from '@ui-kitten/components';
import { useMemo } from 'react';

import type { Palette } from 'constants/theme/palette';

/** Returns the nearest Eva theme, which is always one of the two palettes. */
export function useColors(): Palette {
  return useTheme() as Palette;
}

/** `createStyles` must be defined at module scope. */
export function useThemedStyles<Styles>(
  createStyles: (colors: Palette) => Styles,
): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [colors, createStyles]);
}
