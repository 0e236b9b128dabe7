import { type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { fonts, MAX_FONT_SCALE } from 'constants/theme/typography';
import { useColors, useThemedStyles } from 'hooks/useTheme';

import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface TextFieldProps extends Omit<
  TextInputProps,
  'onBlur' | 'onFocus' | 'style'
> {
  ref?: Ref<TextInput>;
  label: string;
  icon: IconComponent;
  errorMessage?: string;
}

export function TextField({
  label,
  icon,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="caption" weight="semibold">
        {label}
      </Text>
      <View style={styles.control}>
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.secondaryText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            hasError && styles.invalid,
          ]}
          {...inputProps}
        />
        <View style={styles.icon}>
          <Icon icon={icon} tone="secondary" />
        </View>
      </View>
      {hasError && <FieldError message={errorMessage} />}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    field: { gap: spacing.sm },
    control: { justifyContent: 'center' },
    input: {
      ...fonts.regular,
      fontSize: 16,
      minHeight: 56,
      paddingLeft: 46,
      paddingRight: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
      color: colors.text,
    },
    focused: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalid: { borderColor: colors.danger, outlineColor: colors.danger },
    icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  });
