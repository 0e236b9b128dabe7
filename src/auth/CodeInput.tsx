import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { CODE_LENGTH } from 'domain/signIn';
import { useThemedStyles } from 'hooks/useTheme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
}

/** One invisible input covers the digit boxes, so that autofill and paste enter the whole code. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const styles = useThemedStyles(createStyles);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isFocused && index === code.length && styles.currentBox,
              isInvalid && styles.invalidBox,
            ]}
          >
            <Text variant="title">{code[index]}</Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label={t('code.label')}
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.input}
      />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    box: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      height: 62,
      borderRadius: radii.tile,
      borderWidth: 1,
      borderColor: colors.controlBorder,
      backgroundColor: colors.card,
    },
    currentBox: {
      borderColor: colors.primary,
      outlineColor: colors.primary,
      outlineStyle: 'solid',
      outlineWidth: 1,
    },
    invalidBox: { borderColor: colors.danger, outlineColor: colors.danger },
    input: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      // iOS delivers no touches to a view whose opacity is 0.01 or less.
      opacity: 0.02,
      // With text this narrow, a tap anywhere puts the caret after the last digit.
      fontSize: 1,
    },
  });
