import { ScrollView, StyleSheet, View } from 'react-native';

import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { radii, spacing } from 'constants/theme/layout';
import type { Palette } from 'constants/theme/palette';
import type { Challenge } from 'domain/challenge';
import { useIsShortScreen } from 'hooks/useIsShortScreen';
import { useThemedStyles } from 'hooks/useTheme';

interface PromptCardProps {
  isVideo: boolean;
  challenge: Challenge;
}

/** Shrinks and scrolls when the text is large, so the controls stay on screen. */
export function PromptCard({ isVideo, challenge }: PromptCardProps) {
  const styles = useThemedStyles(createStyles);
  const isShortScreen = useIsShortScreen();

  return (
    <View style={[styles.card, isVideo ? styles.translucent : styles.opaque]}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        contentContainerStyle={styles.content}
      >
        {!isVideo && <SectionLabel>{challenge.title}</SectionLabel>}
        <Text variant={isShortScreen ? 'body' : 'bodyLarge'} weight="medium">
          {challenge.prompt}
        </Text>
      </ScrollView>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { flexShrink: 1, overflow: 'hidden' },
    opaque: {
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    // The height limit keeps the card above the face.
    translucent: {
      maxHeight: '36%',
      borderRadius: radii.panel,
      backgroundColor: colors.overlay,
    },
    content: { gap: spacing.xs, padding: spacing.lg },
  });
