import { useId } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { ColorName } from 'constants/theme/palette';
import { useColors } from 'hooks/useTheme';

interface VerticalGradientProps {
  color: ColorName;
  /** `offset` runs from 0 at the top to 1 at the bottom. */
  stops: readonly { offset: number; stopOpacity: number }[];
  /** Sets the vertical position and the height. */
  style: StyleProp<ViewStyle>;
}

/** An absolutely positioned layer of one colour that spans its parent's width and takes no touches. */
export function VerticalGradient({
  color,
  stops,
  style,
}: VerticalGradientProps) {
  const colors = useColors();
  const gradientId = useId();
  return (
    <View aria-hidden style={[styles.layer, style]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {stops.map(stop => (
              <Stop key={stop.offset} stopColor={colors[color]} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
