import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { BASELINE_MEAN } from 'domain/percentile';

import { BaselineCurve } from './BaselineCurve';

export function ComparisonCard({ score }: { score: number | null }) {
  const { t } = useTranslation('walkthrough');

  return (
    <Card style={styles.card}>
      <BaselineCurve score={score} />
      <Row>
        <View accessible style={styles.figure}>
          <Text variant="figure" tone="secondary">
            {BASELINE_MEAN}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t('comparison.average')}
          </Text>
        </View>
        <View accessible style={styles.figure}>
          <Text variant="figure" tone="primary">
            {score ?? '–'}
          </Text>
          <Text variant="caption" tone="secondary" align="center">
            {t('comparison.firstScore')}
          </Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  figure: { flex: 1, alignItems: 'center' },
});
