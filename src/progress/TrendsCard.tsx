import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from 'components/Card';
import { ProUpsellCard } from 'components/ProUpsellCard';
import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { useIsPro } from 'hooks/useIsPro';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { AverageLegend } from './AverageLegend';
import { TrendChart } from './TrendChart';
import {
  getMetricValue,
  TREND_METRICS,
  type TrendMetric,
} from './trendMetrics';
import { TrendOption } from './TrendOption';
import { useWeeklyChange } from './useWeeklyChange';

export function TrendsCard() {
  const { t } = useTranslation(['progress', 'common']);
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const weeklyChange = useWeeklyChange();
  const [selectedMetric, setSelectedMetric] = useState<TrendMetric>('overall');

  function getMetricName(metric: TrendMetric): string {
    return metric === 'overall'
      ? t('trends.overall')
      : t(`common:skills.${metric}`);
  }

  if (!isPro) {
    return (
      <ProUpsellCard
        title={t('trends.title')}
        body={t('trends.upsell')}
        actionLabel={t('trends.unlock')}
        actionIcon={TrendingUp}
        onPress={() => navigation.navigate('Paywall', { feature: 'trends' })}
      />
    );
  }

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <SectionLabel>{t('trends.title')}</SectionLabel>
        <AverageLegend />
      </Row>
      <TrendChart
        metric={selectedMetric}
        name={getMetricName(selectedMetric)}
      />
      <Row role="radiogroup" aria-label={t('trends.title')} gap="xs" canWrap>
        {TREND_METRICS.map(metric => (
          <TrendOption
            key={metric}
            name={getMetricName(metric)}
            change={weeklyChange && getMetricValue(weeklyChange, metric)}
            isSelected={metric === selectedMetric}
            onPress={() => setSelectedMetric(metric)}
          />
        ))}
      </Row>
      {!weeklyChange && (
        <Text variant="caption" tone="secondary" align="center">
          {t('trends.firstWeek')}
        </Text>
      )}
    </Card>
  );
}
