import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { TextTone } from 'constants/theme/tones';
import { useThemedStyles } from 'hooks/useTheme';

import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_TONES = {
  solid: 'onPrimary',
  outline: 'primary',
  onPrimary: 'onLight',
  danger: 'onPrimary',
  text: 'primary',
} as const satisfies Record<string, TextTone>;

interface ButtonProps extends Omit<TouchableProps, 'children' | 'isBusy'> {
  label: string;
  variant?: keyof typeof LABEL_TONES;
  icon?: IconComponent;
  /** 44 points high, with a smaller label. */
  isCompact?: boolean;
  isLoading?: boolean;
}

export function Button({
  label,
  variant = 'solid',
  icon,
  isCompact = false,
  isLoading = false,
  style,
  ...touchableProps
}: ButtonProps) {
  const styles = useThemedStyles(createStyles);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={label}
      isBusy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        style,
      ]}
      {...touchableProps}
    >
      {isLoading ? (
        <Spinner tone={tone} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'body' : 'button'}
        weight="semibold"
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.sm,
      minHeight: 52,
      minWidth: MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderRadius: radii.card,
    },
    compact: { minHeight: MIN_TOUCH_SIZE },
    solid: { backgroundColor: colors.primary },
    outline: {
      borderWidth: 1.5,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    onPrimary: { backgroundColor: colors.onPrimary },
    danger: { backgroundColor: colors.dangerFill },
    text: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 0 },
    label: { flexShrink: 1 },
  });
