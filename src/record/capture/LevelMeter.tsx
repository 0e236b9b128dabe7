import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { StoreApi } from 'zustand/vanilla';

import { radii } from 'constants/theme/layout';
import { useColors } from 'hooks/useTheme';
import type { RecordingProgress } from 'services/recorder/Recorder';

const BAR_COUNT = 36;
const BAR_WIDTH = 3;
const METER_HEIGHT = 56;
const SILENT_LEVELS: number[] = new Array(BAR_COUNT).fill(0);
/** Lasts for one progress interval of the recorder. */
const BAR_TIMING = { duration: 100, easing: Easing.linear };

interface LevelMeterProps {
  progressStore: StoreApi<RecordingProgress>;
  isActive: boolean;
}

/** The latest input levels, newest on the right. A new level causes no React render. */
export function LevelMeter({ progressStore, isActive }: LevelMeterProps) {
  const colors = useColors();
  const levels = useSharedValue(SILENT_LEVELS);

  useEffect(() => {
    if (!isActive) {
      levels.set(SILENT_LEVELS);
      return;
    }
    let recentLevels = SILENT_LEVELS;
    return progressStore.subscribe(({ level }) => {
      recentLevels = [...recentLevels.slice(1), level];
      levels.set(recentLevels);
    });
  }, [isActive, levels, progressStore]);

  return (
    <View aria-hidden style={styles.meter}>
      {SILENT_LEVELS.map((_, index) => (
        <LevelBar
          key={index}
          index={index}
          levels={levels}
          color={isActive ? colors.primaryText : colors.controlBorder}
        />
      ))}
    </View>
  );
}

interface LevelBarProps {
  index: number;
  levels: SharedValue<number[]>;
  color: string;
}

function LevelBar({ index, levels, color }: LevelBarProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const level = levels.get()[index] ?? 0;
    return {
      height: withTiming(Math.max(BAR_WIDTH, level * METER_HEIGHT), BAR_TIMING),
    };
  });
  return (
    <Animated.View
      style={[styles.bar, { backgroundColor: color }, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  meter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    height: METER_HEIGHT,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
});
