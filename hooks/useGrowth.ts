import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const GROWTH_TIMING = {
  duration: 700,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** Animates from 0 to `target` on the UI thread, then to each new `target`. */
export function useGrowth(target: number): SharedValue<number> {
  const value = useSharedValue(0);

  useEffect(() => {
    value.set(withTiming(target, GROWTH_TIMING));
  }, [target, value]);

  return value;
}
