import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Text } from 'components/Text';
import type { IndexSnapshot } from 'domain/speakingIndex';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';

import { AverageLegend } from './AverageLegend';
import { OverallIndex } from './OverallIndex';
import { RadarChart } from './RadarChart';

export function OverviewCard({ snapshot }: { snapshot: IndexSnapshot }) {
  const { t } = useTranslation('progress');
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <Card>
      <View style={!isNarrowLayout && styles.header}>
        <View style={!isNarrowLayout && styles.overall}>
          <OverallIndex score={snapshot.overall} />
        </View>
        <View style={!isNarrowLayout && styles.ranking}>
          <Text weight="semibold">
            {t('percentile', { count: snapshot.percentile, ordinal: true })}
          </Text>
          <AverageLegend />
        </View>
      </View>
      <RadarChart scores={snapshot.scores} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  overall: { flex: 1 },
  ranking: { alignItems: 'flex-end' },
});
