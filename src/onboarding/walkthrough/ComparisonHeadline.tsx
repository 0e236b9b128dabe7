import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { BASELINE_MEAN } from 'domain/percentile';

interface ComparisonHeadlineProps {
  score: number | null;
  /** Whether a recording exists that can still be scored. */
  hasUsableRecording: boolean;
}

function getHeadline(
  t: TFunction<'walkthrough'>,
  { score, hasUsableRecording }: ComparisonHeadlineProps,
): { title: string; body?: string } {
  if (score === null) {
    return {
      title: t('comparison.pending'),
      body: t(
        hasUsableRecording
          ? 'comparison.pendingBody'
          : 'comparison.noRecordingBody',
      ),
    };
  }
  const count = Math.abs(score - BASELINE_MEAN);
  if (score < BASELINE_MEAN) {
    return {
      title: t('comparison.below'),
      body: t('comparison.belowBody', { count }),
    };
  }
  return {
    title:
      count === 0 ? t('comparison.level') : t('comparison.above', { count }),
  };
}

export function ComparisonHeadline(props: ComparisonHeadlineProps) {
  const { t } = useTranslation('walkthrough');
  const { title, body } = getHeadline(t, props);

  return (
    <View style={styles.headline}>
      <Text role="heading" variant="display" align="center">
        {title}
      </Text>
      {body && (
        <Text tone="secondary" align="center">
          {body}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.sm, marginBottom: spacing.sm },
});
