import { StyleSheet, View } from 'react-native';

import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

import { Text } from './Text';

/** The decorative number of a step in a list. */
export function NumberBadge({ value }: { value: number }) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.badge}>
      <Text weight="semibold" tone="primary" allowFontScaling={false}>
        {value}
      </Text>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    badge: {
      width: 32,
      height: 32,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.primaryTint,
    },
  });
