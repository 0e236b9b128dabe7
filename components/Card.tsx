import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useThemedStyles } from 'hooks/useTheme';

import { Touchable } from './Touchable';

export interface CardProps extends ViewProps {
  /** Makes the whole card one control. */
  onPress?: () => void;
  isDisabled?: boolean;
  /** Draws the blue outline of a selected or current item, without changing the layout. */
  isHighlighted?: boolean;
}

export function Card({
  onPress,
  isDisabled,
  isHighlighted = false,
  style,
  ...viewProps
}: CardProps) {
  const styles = useThemedStyles(createStyles);
  const cardStyle = [styles.card, isHighlighted && styles.highlighted, style];
  return onPress ? (
    <Touchable
      onPress={onPress}
      isDisabled={isDisabled}
      style={cardStyle}
      {...viewProps}
    />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    highlighted: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
  });
