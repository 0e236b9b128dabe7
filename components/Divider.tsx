import { Divider as EvaDivider } from '@ui-kitten/components';
import { StyleSheet } from 'react-native';

import { spacing } from 'constants/theme/layout';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  return <EvaDivider style={isInset && styles.inset} />;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: spacing.lg },
});
