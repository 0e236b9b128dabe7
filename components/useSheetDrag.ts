import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const SLIDE_TIMING = { duration: 320, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

/** Slides a sheet in and out, and calls `onClose` when it is dragged down. */
export function useSheetDrag(isVisible: boolean, onClose: () => void) {
  const { height } = useWindowDimensions();
  const offset = useSharedValue(height);

  useEffect(() => {
    offset.set(withTiming(isVisible ? 0 : height, SLIDE_TIMING));
  }, [height, isVisible, offset]);

  const gesture = usePanGesture({
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      offset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      // The sheet returns to its open position unless `onClose` clears `isVisible`.
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: offset.get() }],
  }));

  return { gesture, animatedStyle };
}
