import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from 'components/Button';
import { Card } from 'components/Card';
import { Chip } from 'components/Chip';
import { IconText } from 'components/IconText';
import { Screen } from 'components/Screen';
import { SegmentedProgress } from 'components/SegmentedProgress';
import { calculateOverallScore } from 'domain/scores';
import { isRejectionReason, isScoredSession } from 'domain/session';
import {
  countSessionsUntilUnlock,
  SESSIONS_TO_UNLOCK_INDEX,
} from 'domain/speakingIndex';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import type { AccountState } from 'store/AccountState';
import { selectSessionsNewestFirst } from 'store/selectors';

import { ComparisonCard } from './ComparisonCard';
import { ComparisonHeadline } from './ComparisonHeadline';

function selectFirstScore(state: AccountState): number | null {
  const session = selectSessionsNewestFirst(state)
    .filter(isScoredSession)
    .at(-1);
  return session ? calculateOverallScore(session.scores) : null;
}

function selectHasUsableRecording(state: AccountState): boolean {
  return selectSessionsNewestFirst(state).some(
    ({ failureReason }) => !isRejectionReason(failureReason),
  );
}

export function ComparisonScreen() {
  const { t } = useTranslation('walkthrough');
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const score = useAccountState(selectFirstScore);
  const hasUsableRecording = useAccountState(selectHasUsableRecording);
  const remainingCount = useAccountState(state =>
    countSessionsUntilUnlock(state.speakingIndex),
  );

  return (
    <Screen
      footer={
        <Button
          label={t('comparison.goHome')}
          onPress={() =>
            runMutation(() => actions.updateProfile({ walkthroughDone: true }))
          }
        />
      }
      contentStyle={styles.content}
    >
      <Chip
        icon={Check}
        tone="success"
        label={t('comparison.complete')}
        style={styles.chip}
      />
      <ComparisonHeadline
        score={score}
        hasUsableRecording={hasUsableRecording}
      />
      <ComparisonCard score={score} />
      {remainingCount > 0 && (
        <Card>
          <IconText icon={Lock} weight="semibold">
            {t('comparison.unlock', { count: remainingCount })}
          </IconText>
          <SegmentedProgress
            completedCount={SESSIONS_TO_UNLOCK_INDEX - remainingCount}
            totalCount={SESSIONS_TO_UNLOCK_INDEX}
          />
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  chip: { alignSelf: 'center' },
});
