import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from 'constants/theme/layout';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';

interface SplitRowProps extends Omit<ViewProps, 'style'> {
  trailing: ReactNode;
}

/** Places `trailing` after its children, or below them with very large text. */
export function SplitRow({ trailing, children, ...viewProps }: SplitRowProps) {
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <View style={isNarrowLayout ? styles.column : styles.row} {...viewProps}>
      <View style={!isNarrowLayout && styles.filling}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  column: { gap: spacing.xs },
  filling: { flex: 1 },
});
