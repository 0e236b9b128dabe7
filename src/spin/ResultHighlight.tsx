import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createSegmentPath } from 'components/wheel/wheelGeometry';
import { WHEEL_SEGMENT_COUNT } from 'domain/wheel';
import { useColors } from 'hooks/useTheme';

/** Dims every segment of the stopped wheel except the one under the pointer. */
export function ResultHighlight({ size }: { size: number }) {
  const colors = useColors();
  const radius = size / 2;
  const path = Array.from({ length: WHEEL_SEGMENT_COUNT - 1 }, (_, index) =>
    createSegmentPath(index + 1, radius),
  ).join('');

  return (
    <Animated.View entering={FadeIn} style={styles.highlight}>
      <Svg
        width={size}
        height={size}
        viewBox={`${-radius} ${-radius} ${size} ${size}`}
      >
        <Path d={path} fill={colors.card} fillOpacity={0.72} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  highlight: { position: 'absolute', pointerEvents: 'none' },
});
