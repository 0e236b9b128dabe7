import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen } from 'components/Screen';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import { BASELINE_MEAN } from 'domain/percentile';
import { getUnlockedSnapshot } from 'domain/speakingIndex';
import { useAccountState } from 'hooks/useAccount';

import { LockedIndex } from './LockedIndex';
import { OverviewCard } from './OverviewCard';
import { SkillList } from './SkillList';
import { TrendsCard } from './TrendsCard';

export function IndexScreen() {
  const { t } = useTranslation('progress');
  const snapshot = useAccountState(state =>
    getUnlockedSnapshot(state.speakingIndex),
  );

  return (
    <Screen>
      <Text role="heading" variant="display">
        {t('title')}
      </Text>
      {snapshot ? (
        <>
          <OverviewCard snapshot={snapshot} />
          <TrendsCard />
          <SkillList scores={snapshot.scores} />
          <Text variant="caption" tone="secondary" style={styles.note}>
            {t('baselineNote', { score: BASELINE_MEAN })}
          </Text>
        </>
      ) : (
        <LockedIndex />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg },
});
