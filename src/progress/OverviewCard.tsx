import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Card } from 'components/Card';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { BASELINE_MEAN } from 'domain/percentile';
import type { IndexSnapshot } from 'domain/speakingIndex';
import { useColors } from 'hooks/useTheme';

import { OverallIndex } from './OverallIndex';
import { RadarChart } from './RadarChart';

export function OverviewCard({ snapshot }: { snapshot: IndexSnapshot }) {
  const { t } = useTranslation('progress');
  const colors = useColors();

  return (
    <Card>
      <Row style={styles.header}>
        <View style={styles.overall}>
          <OverallIndex score={snapshot.overall} />
        </View>
        <View style={styles.ranking}>
          <Text weight="semibold" align="right">
            {t('percentile', { count: snapshot.percentile, ordinal: true })}
          </Text>
          <Row gap="xs">
            <Svg width={15} height={2}>
              <Line
                x2={15}
                y1={1}
                y2={1}
                stroke={colors.secondaryText}
                strokeWidth={1.5}
                strokeDasharray="3 3"
              />
            </Svg>
            <Text variant="caption" tone="secondary">
              {t('averageLegend', { score: BASELINE_MEAN })}
            </Text>
          </Row>
        </View>
      </Row>
      <RadarChart scores={snapshot.scores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'flex-start' },
  overall: { flex: 1 },
  ranking: { alignItems: 'flex-end', maxWidth: '60%' },
});
