import Lock from 'lucide-react-native/icons/lock';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { IconText } from 'components/IconText';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { Text } from 'components/Text';
import { spacing } from 'constants/theme/layout';
import {
  countSessionsUntilUnlock,
  getUnlockedSnapshot,
  SESSIONS_TO_UNLOCK_INDEX,
} from 'domain/speakingIndex';
import { useAccountState } from 'hooks/useAccount';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { PendingSessionsNote } from 'src/progress/PendingSessionsNote';
import { selectBiggestOpportunity } from 'store/selectors';

import { IndexSummary } from './IndexSummary';

export function IndexCard() {
  const { t } = useTranslation(['home', 'common', 'progress']);
  const navigation = useAppNavigation();
  const speakingIndex = useAccountState(state => state.speakingIndex);
  const snapshot = getUnlockedSnapshot(speakingIndex);
  const opportunity = useAccountState(selectBiggestOpportunity);

  return (
    <Card onPress={() => navigation.navigate('Tabs', { screen: 'Index' })}>
      {snapshot ? (
        <IndexSummary snapshot={snapshot} highlightedSkill={opportunity} />
      ) : (
        <>
          <Text variant="label" tone="secondary">
            {t('index.title')}
          </Text>
          <IconText icon={Lock} weight="semibold">
            {t('index.unlocksAfter', {
              count: countSessionsUntilUnlock(speakingIndex),
            })}
          </IconText>
          <SegmentedProgress
            completedCount={speakingIndex.countedSessionCount}
            totalCount={SESSIONS_TO_UNLOCK_INDEX}
          />
          <PendingSessionsNote />
        </>
      )}
      {opportunity && (
        <Chip
          icon={Target}
          tone="warning"
          label={t('progress:opportunity.title', {
            skill: t(`common:skills.${opportunity}`),
          })}
          style={styles.chip}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chip: { marginTop: spacing.xs },
});
