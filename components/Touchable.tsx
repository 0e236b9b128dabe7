import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.7;
const PRESSED_SCALE = 0.98;
const DISABLED_OPACITY = 0.45;

export interface TouchableProps extends Omit<
  PressableProps,
  'children' | 'disabled' | 'onPressIn' | 'onPressOut' | 'style'
> {
  /** Ignores presses and is dimmed. */
  isDisabled?: boolean;
  /** Ignores presses without being dimmed. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button, unless `role` is set, that fades and shrinks while pressed. */
export function Touchable({
  isDisabled = false,
  isBusy = false,
  style,
  ...pressableProps
}: TouchableProps) {
  const pressProgress = useSharedValue(0);
  const pressedScale = useReducedMotion() ? 1 : PRESSED_SCALE;
  const restingOpacity = isDisabled ? DISABLED_OPACITY : 1;

  const animatedStyle = useAnimatedStyle(() => {
    const progress = pressProgress.get();
    return {
      opacity: interpolate(progress, [0, 1], [restingOpacity, PRESSED_OPACITY]),
      transform: [{ scale: interpolate(progress, [0, 1], [1, pressedScale]) }],
    };
  });

  return (
    <AnimatedPressable
      role="button"
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: 60 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: 160 }))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
