import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { ProgressBar } from './ProgressBar';

interface SegmentedProgressProps {
  completedCount: number;
  totalCount: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it states the value. */
export function SegmentedProgress({
  completedCount,
  totalCount,
  style,
}: SegmentedProgressProps) {
  return (
    <View style={[styles.segments, style]}>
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
