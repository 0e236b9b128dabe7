import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useGrowth } from 'hooks/useGrowth';
import { useColors } from 'hooks/useTheme';

const MAX_HEIGHT = 54;
const MIN_HEIGHT = 6;

export function SkillColumn({
  score,
  isHighlighted,
}: {
  score: number;
  isHighlighted: boolean;
}) {
  const colors = useColors();
  const height = useGrowth(Math.max(MIN_HEIGHT, (MAX_HEIGHT * score) / 100));
  const animatedStyle = useAnimatedStyle(() => ({ height: height.get() }));
  const backgroundColor = isHighlighted
    ? colors.chartHighlight
    : colors.primary;

  return (
    <View style={styles.track}>
      <Animated.View
        style={[styles.column, { backgroundColor }, animatedStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: MAX_HEIGHT, justifyContent: 'flex-end' },
  column: { width: 12, borderRadius: 4 },
});
