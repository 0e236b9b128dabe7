import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { spacing } from 'constants/theme/layout';
import type { Feedback } from 'domain/feedback';
import { getPaceBand } from 'domain/pace';

import { FigureHeader } from './FigureHeader';
import { PaceChart } from './PaceChart';

export function PaceCard({
  feedback: { wpm, paceSamples },
  durationSec,
}: {
  feedback: Feedback;
  durationSec: number;
}) {
  const { t } = useTranslation('feedback');
  const band = getPaceBand(wpm);

  return (
    <Card style={styles.card}>
      <FigureHeader
        title={t('pace.title')}
        value={wpm}
        unit={t('pace.unit')}
        trailing={
          <Chip
            tone={band === 'good' ? 'success' : 'warning'}
            label={t(`pace.bands.${band}`)}
          />
        }
      />
      {paceSamples.length > 1 && (
        <PaceChart
          values={paceSamples.map(sample => sample.wpm)}
          durationSec={durationSec}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
