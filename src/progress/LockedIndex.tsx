import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { IconTile } from 'components/IconTile';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import {
  countSessionsUntilUnlock,
  SESSIONS_TO_UNLOCK_INDEX,
} from 'domain/speakingIndex';
import { useAccountState } from 'hooks/useAccount';
import { useAppNavigation } from 'navigation/useAppNavigation';

import { PendingSessionsNote } from './PendingSessionsNote';
import { RadarChart } from './RadarChart';

/** On a shorter screen the chart would push the button behind the tab bar. */
const MIN_CHART_SCREEN_HEIGHT = 660;

export function LockedIndex() {
  const { t } = useTranslation('progress');
  const { height, fontScale } = useWindowDimensions();
  const navigation = useAppNavigation();
  const count = useAccountState(state =>
    countSessionsUntilUnlock(state.speakingIndex),
  );
  const draw = useAccountState(state => state.draws[state.today]);

  return (
    <>
      <Card style={styles.card}>
        {height / fontScale < MIN_CHART_SCREEN_HEIGHT ? (
          <IconTile icon={Lock} tone="primary" size={72} isRound />
        ) : (
          <RadarChart scores={null} />
        )}
        <Text role="heading" variant="title" align="center">
          {t('locked.title', { count })}
        </Text>
        <Text tone="secondary" align="center">
          {t('locked.body')}
        </Text>
        <SegmentedProgress
          completedCount={SESSIONS_TO_UNLOCK_INDEX - count}
          totalCount={SESSIONS_TO_UNLOCK_INDEX}
          style={styles.progress}
        />
        <PendingSessionsNote align="center" />
      </Card>
      {draw?.completed ? (
        <Text tone="secondary" align="center">
          {t('locked.tomorrow')}
        </Text>
      ) : (
        <Button
          label={t(draw ? 'locked.open' : 'locked.spin')}
          onPress={() => navigation.navigate('Spin')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  progress: { width: 160, marginVertical: spacing.sm },
});
