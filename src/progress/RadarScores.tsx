import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Polygon } from 'react-native-svg';

import { BASELINE_MEAN } from 'domain/percentile';
import type { Scores } from 'domain/scores';
import { useGrowth } from 'hooks/useGrowth';
import { useColors } from 'hooks/useTheme';

import {
  createPolygonPoints,
  RADAR_CENTER_TOP,
  RADAR_VIEW_BOX,
} from './radarGeometry';

/** The layer of the radar chart with the user's scores and the average speaker. */
export function RadarScores({ scores }: { scores: Scores }) {
  const colors = useColors();
  const scale = useGrowth(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View
      style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}
    >
      <Svg width="100%" height="100%" viewBox={RADAR_VIEW_BOX}>
        <Polygon
          points={createPolygonPoints(skill => scores[skill])}
          fill={colors.primary}
          fillOpacity={0.2}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Polygon
          points={createPolygonPoints(() => BASELINE_MEAN)}
          fill="none"
          stroke={colors.secondaryText}
          strokeWidth={1.25}
          strokeDasharray="4 4"
        />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { transformOrigin: `50% ${RADAR_CENTER_TOP}` },
});
