import Lock from 'lucide-react-native/icons/lock';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Text as SvgText } from 'react-native-svg';

import { IconTile } from 'components/IconTile';
import { fonts } from 'constants/theme/typography';
import { SKILLS } from 'domain/goal';
import type { Scores } from 'domain/scores';
import { useColors } from 'hooks/useTheme';

import {
  createPolygonPoints,
  LABEL_POSITIONS,
  RADAR_ASPECT_RATIO,
  RADAR_CENTER_TOP,
  RADAR_VIEW_BOX,
} from './radarGeometry';
import { RadarScores } from './RadarScores';

const GRID_SCORES = [25, 50, 75, 100];
const LOCK_SIZE = 60;

/** `scores` is null while the index is locked. */
export function RadarChart({ scores }: { scores: Scores | null }) {
  const { t } = useTranslation(['progress', 'common']);
  const colors = useColors();
  const label = scores
    ? SKILLS.map(
        skill => `${t(`common:skills.${skill}`)} ${scores[skill]}`,
      ).join(', ')
    : t('locked.chartLabel');

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Svg width="100%" height="100%" viewBox={RADAR_VIEW_BOX}>
        {GRID_SCORES.map(score => (
          <Polygon
            key={score}
            points={createPolygonPoints(() => score)}
            fill="none"
            stroke={colors.border}
          />
        ))}
        {SKILLS.map(skill => {
          const { x, y } = LABEL_POSITIONS[skill];
          return (
            <Fragment key={skill}>
              <SvgText
                x={x}
                y={y}
                textAnchor="middle"
                fontSize={13}
                fill={colors.secondaryText}
                {...fonts.regular}
              >
                {t(`common:skills.${skill}`)}
              </SvgText>
              <SvgText
                x={x}
                y={y + 19}
                textAnchor="middle"
                fontSize={17}
                fill={colors.text}
                {...fonts.bold}
              >
                {scores?.[skill] ?? '–'}
              </SvgText>
            </Fragment>
          );
        })}
      </Svg>
      {scores ? (
        <RadarScores scores={scores} />
      ) : (
        <View style={styles.lock}>
          <IconTile icon={Lock} tone="primary" size={LOCK_SIZE} isRound />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
    aspectRatio: RADAR_ASPECT_RATIO,
  },
  lock: {
    position: 'absolute',
    alignSelf: 'center',
    top: RADAR_CENTER_TOP,
    marginTop: -LOCK_SIZE / 2,
  },
});
