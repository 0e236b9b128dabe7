import { useTranslation } from 'react-i18next';

import { LineChart } from 'components/LineChart';
import { BASELINE_MEAN } from 'domain/percentile';

import { TrendBackground } from './TrendBackground';
import type { TrendMetric } from './trendMetrics';
import { useTrendSeries } from './useTrendSeries';

const HEIGHT = 124;
/** In score points. It also keeps the range above 0 when every value equals the baseline. */
const BOTTOM_MARGIN = 2;

export function TrendChart({
  metric,
  name,
}: {
  metric: TrendMetric;
  name: string;
}) {
  const { t } = useTranslation('progress');
  const { interval, values, axisLabels } = useTrendSeries(metric);

  return (
    <LineChart
      values={values}
      minValue={Math.min(BASELINE_MEAN, ...values) - BOTTOM_MARGIN}
      maxValue={Math.max(BASELINE_MEAN, ...values)}
      height={HEIGHT}
      axisLabels={axisLabels}
      label={t(`trends.chartLabel.${interval}`, {
        name,
        values: values.join(', '),
      })}
      renderBackground={layout => (
        <TrendBackground height={HEIGHT} {...layout} />
      )}
    />
  );
}
