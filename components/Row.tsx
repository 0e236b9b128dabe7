import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from 'constants/theme/layout';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  justify?: ViewStyle['justifyContent'];
  canWrap?: boolean;
}

/** Lays out its children horizontally, centred on the cross axis. */
export function Row({
  gap = 'sm',
  justify,
  canWrap = false,
  style,
  ...viewProps
}: RowProps) {
  return (
    <View
      style={[
        styles.row,
        { gap: spacing[gap], justifyContent: justify },
        canWrap && styles.wrapping,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
