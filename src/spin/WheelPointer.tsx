import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { SEGMENT_ANGLE } from 'components/wheel/wheelGeometry';
import { spacing } from 'constants/theme/layout';
import { useColors } from 'hooks/useTheme';

const SIZE = 40;
/** A separator is under the pointer at a fraction of 0.5. */
const SEGMENT_FRACTIONS = [0, 0.42, 0.56, 0.66, 1];
const DEFLECTION_ANGLES = [0, 0, -24, 0, 0];

/** Deflects when a separator of the wheel passes it. */
export function WheelPointer({
  wheelRotation,
}: {
  wheelRotation: SharedValue<number>;
}) {
  const colors = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const segmentFraction = (wheelRotation.get() / SEGMENT_ANGLE) % 1;
    const angle = interpolate(
      segmentFraction,
      SEGMENT_FRACTIONS,
      DEFLECTION_ANGLES,
    );
    return { transform: [{ rotate: `${angle}deg` }] };
  });

  return (
    <Animated.View style={[styles.pointer, animatedStyle]}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 40 40">
        <Path
          d="M5 4h30L20 34Z"
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={4}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pointer: {
    position: 'absolute',
    top: -spacing.md,
    transformOrigin: '50% 20%',
    pointerEvents: 'none',
  },
});
