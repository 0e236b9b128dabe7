import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { ProUpsellCard } from 'components/ProUpsellCard';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { Touchable } from 'components/Touchable';
import { spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Feedback } from 'domain/feedback';
import { getTimeRange } from 'domain/moments';
import { useIsPro } from 'hooks/useIsPro';
import { useThemedStyles } from 'hooks/useTheme';
import { formatDuration } from 'i18n/format';
import { useAppNavigation } from 'navigation/useAppNavigation';

export function StrongestLinesCard({
  feedback,
  onPlay,
}: {
  feedback: Feedback;
  onPlay: (startSec: number) => void;
}) {
  const { t } = useTranslation('feedback');
  const styles = useThemedStyles(createStyles);
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  const {
    strongestLines,
    strongestLineRanges,
    strongestLineCount: count,
  } = feedback;

  if (!strongestLines && !isPro) {
    return (
      <ProUpsellCard
        title={t('strongestLines.found', { count })}
        body={t('strongestLines.upsell')}
        actionLabel={t('strongestLines.unlock')}
        onPress={() =>
          navigation.navigate('Paywall', { feature: 'feedbackDetail' })
        }
      />
    );
  }

  function renderLine(line: string, index: number) {
    const wordRange = strongestLineRanges?.[index];
    const timeRange = wordRange && getTimeRange(feedback, wordRange);
    const quotation = (
      <Text variant="heading">{t('strongestLines.quotation', { line })}</Text>
    );
    return timeRange ? (
      <Touchable
        key={index}
        onPress={() => onPlay(timeRange.startSec)}
        style={styles.line}
      >
        {quotation}
        <Chip
          icon={Play}
          isIconFilled
          tone="primary"
          label={formatDuration(timeRange.startSec)}
        />
      </Touchable>
    ) : (
      <View key={index} style={styles.line}>
        {quotation}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <SectionLabel>{t('strongestLines.title', { count })}</SectionLabel>
      {strongestLines?.map(renderLine) ?? (
        <Text tone="secondary">{t('strongestLines.pending')}</Text>
      )}
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md },
    line: {
      gap: spacing.sm,
      paddingLeft: spacing.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.success,
    },
  });
