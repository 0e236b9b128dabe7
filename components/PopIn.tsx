import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

const INITIAL_SCALE = 0.4;
const SPRING = {
  duration: 300,
  dampingRatio: 0.55,
  reduceMotion: ReduceMotion.System,
};

/** Scales its children up with a spring when it mounts. */
export function PopIn({ style, ...viewProps }: ViewProps) {
  const scale = useSharedValue(INITIAL_SCALE);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
  }, [scale]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
