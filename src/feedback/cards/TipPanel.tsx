import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from 'components/Chip';
import { Panel } from 'components/Panel';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import type { Tip } from 'domain/feedback';
import { formatDuration } from 'i18n/format';

export function TipPanel({
  tip,
  onPlay,
}: {
  tip: Tip;
  onPlay: (startSec: number) => void;
}) {
  const { t } = useTranslation('feedback');
  const { action, evidence, startSec } = tip;

  return (
    <Panel style={styles.panel}>
      <SectionLabel tone="onPrimary">{t('tip.title')}</SectionLabel>
      <Text variant="heading" tone="onPrimary">
        {action}
      </Text>
      <Text tone="onPrimary">{evidence}</Text>
      {startSec !== null && (
        <Chip
          icon={Play}
          isIconFilled
          tone="onPrimary"
          label={t('tip.play', { time: formatDuration(startSec) })}
          onPress={() => onPlay(startSec)}
          style={styles.chip}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, borderRadius: radii.card },
  chip: { marginBottom: -spacing.sm },
});
