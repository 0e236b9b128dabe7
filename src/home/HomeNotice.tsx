import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';

import { Banner } from 'components/Banner';
import { useAccountState } from 'hooks/useAccount';
import { formatDuration } from 'i18n/format';
import { useStartRecording } from 'src/record/useStartRecording';
import { selectIsTodayCompleted } from 'store/selectors';

/** Shows the most important of: a kept draft, no connection, a lost streak. */
export function HomeNotice() {
  const { t } = useTranslation('home');
  const startRecording = useStartRecording();
  const draft = useAccountState(state => state.draft);
  const isOnline = useAccountState(state => state.isOnline);
  const streak = useAccountState(state => state.streak);
  const isRecorded = useAccountState(selectIsTodayCompleted);

  if (draft?.durationSec) {
    const { date, challengeId, replacedSessionId } = draft;
    return (
      <Banner
        icon={Mic}
        title={t('draft.title')}
        body={t('draft.body', { duration: formatDuration(draft.durationSec) })}
        action={{
          label: t('draft.action'),
          onPress: () =>
            startRecording({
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
  return null;
}
