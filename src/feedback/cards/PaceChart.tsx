import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { type ChartLayout, LineChart } from 'components/LineChart';
import { getPaceBand, GOOD_PACE_WPM } from 'domain/pace';
import { useColors } from 'hooks/useTheme';
import { formatDuration } from 'i18n/format';

export function PaceChart({
  values,
  durationSec,
}: {
  values: number[];
  durationSec: number;
}) {
  const { t } = useTranslation('feedback');
  const colors = useColors();
  const min = Math.min(...values);
  const max = Math.max(...values);

  function renderGoodRange({ width, getY }: ChartLayout) {
    const top = getY(GOOD_PACE_WPM.max);
    return (
      <Rect
        y={top}
        width={width}
        height={getY(GOOD_PACE_WPM.min) - top}
        rx={6}
        fill={colors.successTint}
      />
    );
  }

  return (
    <LineChart
      values={values}
      minValue={Math.min(min, GOOD_PACE_WPM.min)}
      maxValue={Math.max(max, GOOD_PACE_WPM.max)}
      height={108}
      axisLabels={[
        formatDuration(0),
        t('pace.goodRange', GOOD_PACE_WPM),
        formatDuration(durationSec),
      ]}
      label={t('pace.chartLabel', { min, max })}
      isHighlighted={wpm => getPaceBand(wpm) !== 'good'}
      renderBackground={renderGoodRange}
    />
  );
}
