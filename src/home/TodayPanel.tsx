import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'components/Button';
import { Panel } from 'components/Panel';
import { Row } from 'components/Row';
import { SectionLabel } from 'components/SectionLabel';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { findChallenge } from 'content/catalogue';
import { useIsNarrowLayout } from 'hooks/useIsNarrowLayout';
import { formatChallengeTitle } from 'i18n/format';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { TodayIllustration } from './TodayIllustration';
import { useNextSpinText } from './useNextSpinText';
import { useTodayPractice } from './useTodayPractice';

export function TodayPanel() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const nextSpinText = useNextSpinText();
  const { phase, draw, session } = useTodayPractice();
  const challengeId = (session ?? draw)?.challengeId;
  const challenge = challengeId ? findChallenge(challengeId) : undefined;

  function handlePress() {
    if (session) {
      navigation.navigate('Feedback', { sessionId: session.id });
    } else {
      navigation.navigate('Spin');
    }
  }

  return (
    <Panel style={styles.panel}>
      <Row gap="md">
        <View style={styles.texts}>
          <SectionLabel tone="onPrimary">
            {t(`today.${phase}.label`)}
          </SectionLabel>
          <Text variant="title" tone="onPrimary">
            {challengeId
              ? formatChallengeTitle(challengeId)
              : t('today.not_spun.title')}
          </Text>
          <Text tone="onPrimary">
            {phase === 'scored' ? nextSpinText : t(`today.${phase}.body`)}
          </Text>
        </View>
        {!isNarrowLayout && (
          <TodayIllustration
            phase={phase}
            scenario={challenge?.scenario}
            scores={session?.scores}
          />
        )}
      </Row>
      <Button
        variant="onPrimary"
        label={t(`today.${phase}.action`)}
        onPress={handlePress}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.lg },
  texts: { flex: 1, gap: 6 },
});
