import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { radii } from 'constants/theme/layout';
import type { ColorName } from 'constants/theme/palette';
import { useGrowth } from 'hooks/useGrowth';
import { useColors } from 'hooks/useTheme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'inset',
  style,
}: ProgressBarProps) {
  const colors = useColors();
  const animatedFraction = useGrowth(fraction);
  const animatedStyle = useAnimatedStyle(() => ({
    width: `${animatedFraction.get() * 100}%`,
  }));

  return (
    <View
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors[color] }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
