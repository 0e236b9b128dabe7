import { useTranslation } from 'react-i18next';

import { ChangeChip } from 'components/ChangeChip';
import { Row } from 'components/Row';
import { Text } from 'components/Text';

import { useWeeklyChange } from './useWeeklyChange';

export function OverallIndex({ score }: { score: number }) {
  const { t } = useTranslation('progress');
  const weeklyChange = useWeeklyChange();

  return (
    <Row canWrap>
      <Text variant="figure" aria-label={t('overallLabel', { score })}>
        {score}
      </Text>
      {weeklyChange && (
        <ChangeChip
          change={weeklyChange.overall}
          formatLabel={change => t('weeklyChange', { change })}
        />
      )}
    </Row>
  );
}
