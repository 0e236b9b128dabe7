import Pause from 'lucide-react-native/icons/pause';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import { Chip } from 'components/Chip';
import type { Palette } from 'constants/theme/palette';
import { fonts, MAX_FONT_SCALE, typography } from 'constants/theme/typography';
import { useThemedStyles } from 'hooks/useTheme';

import type { TranscriptWord } from './transcriptRows';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

interface TranscriptRowProps {
  words: TranscriptWord[];
  /** Null unless this row contains the playback position, so that other rows do not render. */
  activeWordIndex: number | null;
  onPlay: (startSec: number) => void;
}

/** One sentence. A screen reader treats it as one button that plays from its first word. */
export const TranscriptRow = memo(function TranscriptRowContent({
  words,
  activeWordIndex,
  onPlay,
}: TranscriptRowProps) {
  const { t } = useTranslation('replay');
  const styles = useThemedStyles(createStyles);

  function playWord(word: TranscriptWord | undefined) {
    if (word?.startSec !== undefined) {
      onPlay(word.startSec);
    }
  }

  return (
    <View
      accessible
      role="button"
      aria-label={words.map(({ text }) => text).join(' ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={() => playWord(words[0])}
      style={styles.row}
    >
      {words.map(word => (
        <Fragment key={word.index}>
          {word.pauseSec !== undefined && (
            <Chip
              icon={Pause}
              label={t('pauseLength', { seconds: word.pauseSec.toFixed(1) })}
              style={styles.pause}
            />
          )}
          <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            suppressHighlighting
            onPress={() => playWord(word)}
            style={[
              styles.word,
              word.isInStrongestLine && styles.strongestLine,
              word.isFiller && styles.filler,
              word.index === activeWordIndex && styles.active,
            ]}
          >
            {word.text}
          </Text>
        </Fragment>
      ))}
    </View>
  );
});

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      rowGap: 4,
    },
    pause: { marginHorizontal: 2.5 },
    word: {
      ...typography.bodyLarge,
      paddingHorizontal: 2.5,
      color: colors.text,
      overflow: 'hidden',
    },
    strongestLine: { ...fonts.medium, backgroundColor: colors.successTint },
    filler: {
      ...fonts.semibold,
      borderRadius: 6,
      color: colors.warning,
      backgroundColor: colors.warningTint,
    },
    active: {
      borderRadius: 6,
      color: colors.onPrimary,
      backgroundColor: colors.primary,
    },
  });
