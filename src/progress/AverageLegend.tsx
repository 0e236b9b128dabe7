import { useTranslation } from 'react-i18next';
import Svg, { Line } from 'react-native-svg';

import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { BASELINE_MEAN } from 'domain/percentile';
import { useColors } from 'hooks/useTheme';

/** Names the dashed line of the radar chart and the trend chart. */
export function AverageLegend() {
  const { t } = useTranslation('progress');
  const colors = useColors();

  return (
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
  );
}
