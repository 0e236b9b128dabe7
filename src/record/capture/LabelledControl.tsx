import { StyleSheet } from 'react-native';

import { Text } from 'components/Text';
import { Touchable, type TouchableProps } from 'components/Touchable';
import { MAX_LARGE_TEXT_FONT_SCALE } from 'constants/theme/typography';

interface LabelledControlProps extends Omit<TouchableProps, 'style'> {
  /** Shown below the children. */
  label: string;
}

export function LabelledControl({
  label,
  children,
  ...touchableProps
}: LabelledControlProps) {
  return (
    <Touchable aria-label={label} style={styles.control} {...touchableProps}>
      {children}
      <Text
        variant="caption"
        weight="medium"
        align="center"
        maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: 6 },
});
