import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from 'components/Card';
import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import {
  type Feedback,
  FLAT_PITCH_SEMITONES,
  isLongPause,
} from 'domain/feedback';
import { useThemedStyles } from 'hooks/useTheme';

export function ConfidenceCard({ feedback }: { feedback: Feedback }) {
  const { t } = useTranslation('feedback');
  const { confidenceNote, pitchSdSemitones, pauses, hedgeCount, wordTimings } =
    feedback;
  const longPauseCount = pauses.filter(isLongPause).length;

  return (
    <Card>
      <SectionLabel>{t('confidence.title')}</SectionLabel>
      <Text>{confidenceNote}</Text>
      <Row gap="xs" canWrap>
        {pitchSdSemitones !== null && (
          <VoiceFigure
            value={t(
              pitchSdSemitones < FLAT_PITCH_SEMITONES
                ? 'confidence.flat'
                : 'confidence.varied',
            )}
            name={t('confidence.pitch')}
          />
        )}
        {wordTimings.length > 0 && (
          <VoiceFigure
            value={longPauseCount}
            name={t('confidence.longPauses', { count: longPauseCount })}
          />
        )}
        <VoiceFigure
          value={hedgeCount}
          name={t('confidence.hedges', { count: hedgeCount })}
        />
      </Row>
      {hedgeCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('confidence.hedgeHint')}
        </Text>
      )}
    </Card>
  );
}

function VoiceFigure({
  value,
  name,
}: {
  value: string | number;
  name: string;
}) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible aria-label={`${name}: ${value}`} style={styles.figure}>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" tone="secondary">
        {name}
      </Text>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    figure: {
      flexGrow: 1,
      paddingHorizontal: spacing.md,
      paddingVertical: 10,
      borderRadius: radii.tile,
      backgroundColor: colors.inset,
    },
  });
