import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from 'components/Text';
import { findChallenge } from 'content/catalogue';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import {
  formatChallengeTitle,
  formatDuration,
  formatRelativeDay,
} from 'i18n/format';

export function SessionHeading({ session }: { session: Session }) {
  const { t } = useTranslation();
  const today = useAccountState(state => state.today);
  const challenge = findChallenge(session.challengeId);
  const captionParts = [
    challenge && t(`scenariosShort.${challenge.scenario}`),
    formatDuration(session.durationSec),
    formatRelativeDay(session.date, today),
  ];

  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {formatChallengeTitle(session.challengeId)}
      </Text>
      <Text variant="caption" tone="secondary">
        {captionParts.filter(Boolean).join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginBottom: 6 },
});
