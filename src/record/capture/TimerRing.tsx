import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  type ColorFormat,
  useCountdown,
} from 'react-native-countdown-circle-timer';
import Svg, { Circle, Path } from 'react-native-svg';

import type { ColorName } from 'constants/theme/palette';
import { getRecordingCue, type RecordingCue } from 'domain/recordingCue';
import { useColors } from 'hooks/useTheme';

/** The arc grows by about one point in this time. */
const UPDATE_INTERVAL_SEC = 0.1;

const CUE_COLORS: Partial<Record<RecordingCue, ColorName>> = {
  close: 'success',
  targetReached: 'success',
  nearLimit: 'warning',
};

export interface TimerValue {
  /** Whole seconds, as reported by the recorder. */
  elapsedSec: number;
  targetSec: number;
  isRunning: boolean;
}

interface TimerArcProps {
  timer: TimerValue;
  size: number;
  strokeWidth: number;
  color: ColorName;
}

interface TimerRingProps extends TimerArcProps {
  trackColor: ColorName;
  children?: ReactNode;
}

/** Fills towards the target. It has `color` until the answer is a good length. */
export function TimerRing({
  timer,
  size,
  strokeWidth,
  color,
  trackColor,
  children,
}: TimerRingProps) {
  const colors = useColors();
  const cue = getRecordingCue(timer.elapsedSec, timer.targetSec);

  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.drawing}>
        <Svg width={size} height={size}>
          <Circle
            cx={size / 2}
            cy={size / 2}
            r={(size - strokeWidth) / 2}
            fill="none"
            stroke={colors[trackColor]}
            strokeWidth={strokeWidth}
          />
          {/* The key resets the library's clock to the recorder's once a second. */}
          <TimerArc
            key={timer.elapsedSec}
            timer={timer}
            size={size}
            strokeWidth={strokeWidth}
            color={CUE_COLORS[cue] ?? color}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

/** Uses the library's hook, because its component hides a complete arc. */
function TimerArc({ timer, size, strokeWidth, color }: TimerArcProps) {
  const { elapsedTime, path, pathLength, stroke, strokeDashoffset } =
    useCountdown({
      duration: timer.targetSec,
      initialRemainingTime: Math.max(0, timer.targetSec - timer.elapsedSec),
      isPlaying: timer.isRunning,
      updateInterval: UPDATE_INTERVAL_SEC,
      // `rotation` describes a shrinking arc, so this one grows clockwise.
      isGrowing: true,
      rotation: 'counterclockwise',
      colors: useColors()[color] as ColorFormat,
      size,
      strokeWidth,
    });

  if (elapsedTime === 0) {
    return null;
  }
  return (
    <Path
      d={path}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeDasharray={pathLength}
      strokeDashoffset={strokeDashoffset}
    />
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', pointerEvents: 'none' },
});
