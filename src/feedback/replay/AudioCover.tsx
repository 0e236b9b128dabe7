import AudioLines from 'lucide-react-native/icons/audio-lines';
import { ScrollView, StyleSheet } from 'react-native';

import { IconTile } from 'components/IconTile';
import { Panel } from 'components/Panel';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { findChallenge } from 'content/catalogue';
import { useIsShortScreen } from 'hooks/useIsShortScreen';
import { formatChallengeTitle } from 'i18n/format';

/** Shows the challenge while an audio recording without a transcript plays. */
export function AudioCover({ challengeId }: { challengeId: string }) {
  const isShortScreen = useIsShortScreen();

  return (
    <Panel style={styles.panel}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <IconTile
          icon={AudioLines}
          tone="primaryShade"
          size={isShortScreen ? 64 : 112}
          isRound
        />
        <Text
          role="heading"
          variant={isShortScreen ? 'title' : 'display'}
          tone="onPrimary"
          align="center"
        >
          {formatChallengeTitle(challengeId)}
        </Text>
        <Text
          variant={isShortScreen ? 'body' : 'bodyLarge'}
          tone="onPrimary"
          align="center"
        >
          {findChallenge(challengeId)?.prompt}
        </Text>
      </ScrollView>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: 0 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
