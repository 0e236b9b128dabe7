import { StyleSheet, View } from 'react-native';

import { PopIn } from 'components/PopIn';
import { Text } from 'components/Text';
import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { useAnnouncement } from 'hooks/useAnnouncement';
import { useThemedStyles } from 'hooks/useTheme';

interface CountdownDigitProps {
  remainingSec: number;
  isOnCamera?: boolean;
}

export function CountdownDigit({
  remainingSec,
  isOnCamera = false,
}: CountdownDigitProps) {
  const styles = useThemedStyles(createStyles);
  useAnnouncement(String(remainingSec));

  return (
    <View style={isOnCamera && styles.backdrop}>
      <PopIn key={remainingSec}>
        <Text variant="figure" allowFontScaling={false} style={styles.digit}>
          {remainingSec}
        </Text>
      </PopIn>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    backdrop: {
      width: 96,
      height: 96,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.overlay,
    },
    digit: { fontSize: 64, lineHeight: 76, letterSpacing: 0 },
  });
