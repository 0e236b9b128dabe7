import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { getProgressAccessibilityProps } from './progressAccessibility';
import { ProgressBar } from './ProgressBar';

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  /** The accessibility label. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedProgress({
  completedCount,
  totalCount,
  label,
  style,
}: SegmentedProgressProps) {
  return (
    <View
      style={[styles.segments, style]}
      {...getProgressAccessibilityProps(label, completedCount / totalCount)}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <ProgressBar
          key={index}
          fraction={index < completedCount ? 1 : 0}
          style={styles.segment}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  segments: { flexDirection: 'row', gap: 6 },
  segment: { flex: 1 },
});
