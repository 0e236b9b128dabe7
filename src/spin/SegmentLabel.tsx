import { StyleSheet } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { SCENARIO_ICONS } from 'components/icons';
import { Text } from 'components/Text';
import { ICON_STROKE_WIDTH } from 'constants/theme/layout';
import type { Challenge } from 'domain/challenge';

interface SegmentLabelProps {
  challenge: Challenge;
  color: string;
  scale: number;
  wheelRotation: SharedValue<number>;
}

/** Rotates against the wheel, so that it is upright wherever the wheel stops. */
export function SegmentLabel({
  challenge,
  color,
  scale,
  wheelRotation,
}: SegmentLabelProps) {
  const Glyph = SCENARIO_ICONS[challenge.scenario];
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-wheelRotation.get()}deg` }, { scale }],
  }));

  return (
    <Animated.View style={[styles.label, animatedStyle]}>
      <Glyph size={22} color={color} strokeWidth={ICON_STROKE_WIDTH} />
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        allowFontScaling={false}
        style={[styles.title, { color }]}
      >
        {challenge.title}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: { width: 84, alignItems: 'center', gap: 3 },
  title: { lineHeight: 16 },
});
