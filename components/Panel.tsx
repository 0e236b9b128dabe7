import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

/** The blue panel. Its text, buttons and chips use the `onPrimary` tone. */
export function Panel({ style, ...viewProps }: ViewProps) {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.panel, style]} {...viewProps} />;
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    panel: {
      gap: spacing.md,
      padding: spacing.xl,
      borderRadius: radii.panel,
      backgroundColor: colors.primary,
      overflow: 'hidden',
    },
  });
