import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { useAccountState } from 'hooks/useAccount';
import { formatChallengeTitle, formatDuration } from 'i18n/format';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { selectIsTodayCompleted } from 'store/selectors';

import { useLateResult } from './useLateResult';

/** Shows the most important of: a kept draft, no connection, a late result, a lost streak, the reminder offer. */
export function HomeNotice() {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  const draft = useAccountState(state => state.draft);
  const isOnline = useAccountState(state => state.isOnline);
  const streak = useAccountState(state => state.streak);
  const isRecorded = useAccountState(selectIsTodayCompleted);
  const hasReminder = useAccountState(
    state => state.user.reminderTime !== null,
  );
  const isFirstScore = useAccountState(
    state => state.speakingIndex.countedSessionCount === 1,
  );
  const lateResult = useLateResult();

  if (draft?.durationSec) {
    const { date, challengeId, replacedSessionId } = draft;
    return (
      <Banner
        icon={Mic}
        title={t('draft.title')}
        body={t('draft.body', { duration: formatDuration(draft.durationSec) })}
        action={{
          label: t('draft.action'),
          // No Paywall precedes Record here, because only Record can discard the draft.
          onPress: () =>
            navigation.navigate('Record', {
              date,
              challengeId,
              replacedSessionId: replacedSessionId ?? undefined,
            }),
        }}
      />
    );
  }
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        tone="card"
        title={t('offline.title')}
        body={t(isRecorded ? 'offline.recordedBody' : 'offline.body')}
      />
    );
  }
  if (lateResult) {
    const { challengeId, status } = lateResult.session;
    const outcome = status === 'scored' ? 'scored' : 'failed';
    return (
      <Banner
        icon={outcome === 'scored' ? Sparkles : Mic}
        title={t(`lateResult.${outcome}.title`)}
        body={t(`lateResult.${outcome}.body`, {
          title: formatChallengeTitle(challengeId),
        })}
        action={{
          label: t(`lateResult.${outcome}.action`),
          onPress: lateResult.openResult,
        }}
      />
    );
  }
  if (streak.current === 0 && streak.longest > 0) {
    return (
      <Banner
        icon={Sunrise}
        tone="warning"
        title={t('streakLost.title')}
        body={t('streakLost.body', { count: streak.longest })}
      />
    );
  }
  if (isRecorded && isFirstScore && !hasReminder) {
    return (
      <Banner
        icon={Bell}
        title={t('reminderOffer.title')}
        body={t('reminderOffer.body')}
        action={{
          label: t('reminderOffer.action'),
          onPress: () => navigation.navigate('ReminderSettings'),
        }}
      />
    );
  }
  return null;
}
