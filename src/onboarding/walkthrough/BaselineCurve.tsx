import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Polygon, Rect, Text as SvgText } from 'react-native-svg';

import { fonts } from 'constants/theme/typography';
import { BASELINE_MEAN, BASELINE_STANDARD_DEVIATION } from 'domain/percentile';
import { useColors } from 'hooks/useTheme';

// Lengths are in viewBox units.
const WIDTH = 320;
const HEIGHT = 150;
const AXIS_Y = 130;
const CURVE_HEIGHT = 92;
const MARKER = { width: 68, height: 26 };

const MIN_SCORE = BASELINE_MEAN - 3 * BASELINE_STANDARD_DEVIATION;
const SCORE_RANGE = 6 * BASELINE_STANDARD_DEVIATION;

function getScoreX(score: number): number {
  return (Math.max(0, score - MIN_SCORE) / SCORE_RANGE) * WIDTH;
}

const CURVE_POINTS = Array.from({ length: SCORE_RANGE + 1 }, (_, index) => {
  const score = MIN_SCORE + index;
  const zScore = (score - BASELINE_MEAN) / BASELINE_STANDARD_DEVIATION;
  return `${getScoreX(score)},${AXIS_Y - CURVE_HEIGHT * Math.exp(-(zScore ** 2) / 2)}`;
}).join(' ');

/** The baseline distribution with `score` marked. Decorative: the card states both values as text. */
export function BaselineCurve({ score }: { score: number | null }) {
  const { t } = useTranslation('walkthrough');
  const colors = useColors();
  const meanX = getScoreX(BASELINE_MEAN);

  return (
    <View aria-hidden style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon
          points={`0,${AXIS_Y} ${CURVE_POINTS} ${WIDTH},${AXIS_Y}`}
          fill={colors.primaryTint}
        />
        <Line
          x1={meanX}
          x2={meanX}
          y1={AXIS_Y - CURVE_HEIGHT}
          y2={AXIS_Y}
          stroke={colors.secondaryText}
          strokeDasharray="4 4"
        />
        <SvgText
          x={meanX}
          y={HEIGHT - 4}
          textAnchor="middle"
          fontSize={12}
          fill={colors.secondaryText}
          {...fonts.regular}
        >
          {t('comparison.averageMarker', { score: BASELINE_MEAN })}
        </SvgText>
        {score !== null && <ScoreMarker score={score} />}
      </Svg>
    </View>
  );
}

function ScoreMarker({ score }: { score: number }) {
  const { t } = useTranslation('walkthrough');
  const colors = useColors();
  const scoreX = getScoreX(score);
  const markerX = Math.min(
    WIDTH - MARKER.width,
    Math.max(0, scoreX - MARKER.width / 2),
  );

  return (
    <>
      <Line
        x1={scoreX}
        x2={scoreX}
        y1={MARKER.height / 2}
        y2={AXIS_Y}
        stroke={colors.primary}
        strokeWidth={3}
      />
      <Rect
        x={markerX}
        y={0}
        rx={MARKER.height / 2}
        fill={colors.primary}
        {...MARKER}
      />
      <SvgText
        x={markerX + MARKER.width / 2}
        y={17.5}
        textAnchor="middle"
        fontSize={13}
        fill={colors.onPrimary}
        {...fonts.semibold}
      >
        {t('comparison.scoreMarker', { score })}
      </SvgText>
    </>
  );
}

const styles = StyleSheet.create({
  chart: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});
