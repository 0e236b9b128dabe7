import type Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { ICON_STROKE_WIDTH } from 'constants/theme/layout';
import { TEXT_TONES, type TextTone } from 'constants/theme/tones';
import { useColors } from 'hooks/useTheme';

/** The default export of any `lucide-react-native/icons/<name>`. */
export type IconComponent = typeof Check;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: TextTone;
  isFilled?: boolean;
}

/** A decorative icon. The surrounding control carries the accessibility label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'basic',
  isFilled = false,
}: IconProps) {
  const color = useColors()[TEXT_TONES[tone]];
  return (
    <View aria-hidden style={styles.icon}>
      <Glyph
        size={size}
        color={color}
        fill={isFilled ? color : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { pointerEvents: 'none' },
});
