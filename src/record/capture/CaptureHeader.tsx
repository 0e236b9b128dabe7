import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from 'components/IconButton';
import { Row } from 'components/Row';
import { Text } from 'components/Text';
import { MIN_TOUCH_SIZE, radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import { MAX_LARGE_TEXT_FONT_SCALE } from 'constants/theme/typography';
import { useThemedStyles } from 'hooks/useTheme';
import { formatDuration } from 'i18n/format';

import type { TimerValue } from './TimerRing';

interface CaptureHeaderProps {
  isVideo: boolean;
  /** The time is shown elsewhere, so the header shows only the status. */
  hasLargeTimer: boolean;
  timer: TimerValue;
  onClose: () => void;
}

export function CaptureHeader({
  isVideo,
  hasLargeTimer,
  timer,
  onClose,
}: CaptureHeaderProps) {
  const { t } = useTranslation(['record', 'common']);
  const styles = useThemedStyles(createStyles);

  return (
    <Row
      justify="space-between"
      style={[styles.header, !isVideo && styles.audioHeader]}
    >
      <IconButton
        icon={X}
        label={t('common:actions.close')}
        tone={isVideo ? 'overlay' : undefined}
        onPress={onClose}
      />
      {!hasLargeTimer && (
        <Row
          accessible
          role="timer"
          style={[styles.timePill, isVideo && styles.translucent]}
        >
          {timer.isRunning && <View style={styles.dot} />}
          <Text
            variant="button"
            maxFontSizeMultiplier={MAX_LARGE_TEXT_FONT_SCALE}
            style={styles.time}
          >
            {t('status.time', {
              elapsed: formatDuration(timer.elapsedSec),
              target: formatDuration(timer.targetSec),
            })}
          </Text>
        </Row>
      )}
      {hasLargeTimer && timer.isRunning && (
        <Row style={styles.statusPill}>
          <View style={styles.dot} />
          <Text variant="caption" weight="semibold">
            {t('status.recording')}
          </Text>
        </Row>
      )}
      <View style={styles.trailingSpace} />
    </Row>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    header: { minHeight: 52 },
    // Aligns the glyph of a close button without a fill to the gutter.
    audioHeader: { marginHorizontal: -spacing.md },
    timePill: {
      paddingHorizontal: spacing.lg,
      paddingVertical: 7,
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    translucent: { backgroundColor: colors.overlay },
    time: { fontVariant: ['tabular-nums'] },
    statusPill: {
      paddingHorizontal: spacing.md,
      paddingVertical: 5,
      borderRadius: radii.pill,
      backgroundColor: colors.inset,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: radii.pill,
      backgroundColor: colors.danger,
    },
    trailingSpace: { width: MIN_TOUCH_SIZE },
  });
