import { useTranslation } from 'react-i18next';
import { Line, Text as SvgText } from 'react-native-svg';

import { type ChartScale, LineChart } from 'components/LineChart';
import { fonts } from 'constants/theme/typography';
import { BASELINE_MEAN } from 'domain/percentile';
import { listWeeklySnapshots } from 'domain/weeklyTrend';
import { useAccountState } from 'hooks/useAccount';
import { useColors } from 'hooks/useTheme';
import { formatShortDate } from 'i18n/format';

import { getMetricValue, type TrendMetric } from './trendMetrics';

const WEEK_COUNT = 12;
/** The fraction of the value range that is added on each side, for the baseline's label. */
const RANGE_MARGIN_RATIO = 0.15;

export function TrendChart({
  metric,
  name,
}: {
  metric: TrendMetric;
  name: string;
}) {
  const { t } = useTranslation('progress');
  const colors = useColors();
  const snapshots = useAccountState(state => state.speakingIndex.snapshots);
  const today = useAccountState(state => state.today);
  const weeks = listWeeklySnapshots(snapshots, today, WEEK_COUNT);
  const values = weeks.map(week => getMetricValue(week, metric));
  const minValue = Math.min(BASELINE_MEAN, ...values);
  const maxValue = Math.max(BASELINE_MEAN, ...values);
  const margin = Math.max(1, (maxValue - minValue) * RANGE_MARGIN_RATIO);
  const firstWeekLabels =
    weeks[0] && weeks.length > 1
      ? [formatShortDate(weeks[0].weekStart, today)]
      : [];

  function renderBaseline({ width, getY }: ChartScale) {
    const y = getY(BASELINE_MEAN);
    // The label takes the side of the baseline that the end of the line does not.
    const labelY = (values.at(-1) ?? 0) >= BASELINE_MEAN ? y + 16 : y - 8;
    return (
      <>
        <Line
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.controlBorder}
          strokeDasharray="4 4"
        />
        <SvgText
          x={width}
          y={labelY}
          textAnchor="end"
          fontSize={11}
          fill={colors.secondaryText}
          {...fonts.medium}
        >
          {t('trends.average')}
        </SvgText>
      </>
    );
  }

  return (
    <LineChart
      values={values}
      minValue={minValue - margin}
      maxValue={maxValue + margin}
      height={130}
      axisLabels={[...firstWeekLabels, t('trends.thisWeek')]}
      label={t('trends.chartLabel', { name, values: values.join(', ') })}
      renderBackground={renderBaseline}
    />
  );
}
