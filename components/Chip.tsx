import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from 'constants/theme/layout';
import { SURFACE_TONES, type SurfaceTone } from 'constants/theme/tones';
import { useColors } from 'hooks/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  tone?: SurfaceTone;
  icon?: IconComponent;
  isIconFilled?: boolean;
  isLarge?: boolean;
  /** Centres the lines of a wrapped label. */
  isCentered?: boolean;
  /** Makes the chip a button, centred in a 44-point touch target. */
  onPress?: () => void;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  isIconFilled,
  isLarge = false,
  isCentered = false,
  onPress,
  'aria-label': accessibilityLabel,
  style,
}: ChipProps) {
  const colors = useColors();
  const { fill, textTone } = SURFACE_TONES[tone];

  const pill = (
    <View
      style={[
        styles.pill,
        isLarge && styles.largePill,
        { backgroundColor: colors[fill] },
      ]}
    >
      {icon && (
        <Icon
          icon={icon}
          size={isLarge ? 18 : 14}
          tone={textTone}
          isFilled={isIconFilled}
        />
      )}
      <Text
        variant={isLarge ? 'button' : 'caption'}
        weight="semibold"
        tone={textTone}
        align={isCentered ? 'center' : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );

  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.container, styles.touchTarget, style]}
    >
      {pill}
    </Touchable>
  ) : (
    <View
      accessible
      aria-label={accessibilityLabel}
      style={[styles.container, style]}
    >
      {pill}
    </View>
  );
}

const styles = StyleSheet.create({
  // A row keeps the pill at its content width when the parent stretches its children.
  container: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  touchTarget: {
    alignSelf: 'flex-start',
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    paddingVertical: 2,
  },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.panel,
  },
  largePill: { paddingHorizontal: spacing.md, paddingVertical: 7 },
  label: { flexShrink: 1 },
});
