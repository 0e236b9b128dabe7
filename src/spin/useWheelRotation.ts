import { useCallback, useEffect, useState } from 'react';
import {
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getSegmentAngle, SEGMENT_ANGLE } from 'components/wheel/wheelGeometry';
import { useServices } from 'hooks/useServices';

const TURN_COUNT = 4;
const SPIN_TIMING = {
  duration: 3500,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};
/** How long the stopped wheel shows its result. */
const REVEAL_DELAY_MS = 900;

/** Rotates the wheel on the UI thread; no frame renders a component. */
export function useWheelRotation(onReveal: () => void) {
  const { device } = useServices();
  const rotation = useSharedValue(0);
  const [hasStopped, setHasStopped] = useState(false);

  const handleSegmentChange = useCallback(
    () => device.triggerHaptic('tick'),
    [device],
  );

  useAnimatedReaction(
    () => Math.round(rotation.get() / SEGMENT_ANGLE),
    (segmentCount, previousCount) => {
      if (previousCount !== null && segmentCount !== previousCount) {
        scheduleOnRN(handleSegmentChange);
      }
    },
  );

  useEffect(() => {
    if (!hasStopped) {
      return;
    }
    const timer = setTimeout(onReveal, REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [hasStopped, onReveal]);

  function handleStop() {
    device.triggerHaptic('success');
    setHasStopped(true);
  }

  function rotateToSegment(segmentIndex: number) {
    setHasStopped(false);
    rotation.set(0);
    rotation.set(
      withTiming(
        TURN_COUNT * 360 - getSegmentAngle(segmentIndex),
        SPIN_TIMING,
        isFinished => {
          if (isFinished) {
            scheduleOnRN(handleStop);
          }
        },
      ),
    );
  }

  return { rotation, hasStopped, rotateToSegment };
}
