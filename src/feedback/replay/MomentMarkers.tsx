import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Moments } from 'domain/moments';
import { useThemedStyles } from 'hooks/useTheme';

const MARKER_SIZE = 8;

interface MomentMarkersProps {
  moments: Moments;
  durationSec: number;
}

/** A line for a strongest line, a ring for a long pause and a dot for a filler. */
export const MomentMarkers = memo(function MomentMarkersContent({
  moments,
  durationSec,
}: MomentMarkersProps) {
  const styles = useThemedStyles(createStyles);
  const toPercentage = (timeSec: number) =>
    `${(100 * timeSec) / durationSec}%` as const;

  return (
    <View style={styles.markers}>
      {moments.strongestLines.map(({ startSec, endSec }, index) => (
        <View
          key={index}
          style={[
            styles.line,
            {
              left: toPercentage(startSec),
              width: toPercentage(endSec - startSec),
            },
          ]}
        />
      ))}
      {(['longPauses', 'fillers'] as const).flatMap(kind =>
        moments[kind].map(({ startSec, endSec }, index) => (
          <View
            key={`${kind}-${index}`}
            style={[
              styles.circle,
              styles[kind],
              { left: toPercentage((startSec + endSec) / 2) },
            ]}
          />
        )),
      )}
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    markers: { justifyContent: 'center', height: MARKER_SIZE },
    line: {
      position: 'absolute',
      height: 4,
      borderRadius: radii.pill,
      backgroundColor: colors.success,
    },
    circle: {
      position: 'absolute',
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      marginLeft: -MARKER_SIZE / 2,
      borderRadius: radii.pill,
    },
    longPauses: {
      borderWidth: 1.5,
      borderColor: colors.secondaryText,
      backgroundColor: colors.card,
    },
    fillers: { backgroundColor: colors.chartHighlight },
  });
