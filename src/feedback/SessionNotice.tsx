import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Timer from 'lucide-react-native/icons/timer';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { Button } from 'components/Button';
import type { IconComponent } from 'components/Icon';
import { StateView } from 'components/StateView';
import type { Session } from 'domain/session';
import { ConsentSheet } from 'src/record/ConsentSheet';
import type { SessionPhase } from 'store/sessionPhase';

import { FeedbackLayout } from './FeedbackLayout';
import { RetakeButton } from './RetakeButton';
import { useOpenReplay } from './useOpenReplay';
import { type NoticeKind, useSessionNotice } from './useSessionNotice';

const NOTICE_ICONS: Record<NoticeKind, IconComponent> = {
  offline: CloudOff,
  consent_required: ShieldCheck,
  no_speech: MicOff,
  invalid_media: VolumeX,
  invalid_duration: Timer,
  ai_unavailable: RefreshCw,
  scoring_failed: RefreshCw,
  invalid_date: CalendarClock,
  quota_exceeded: Bookmark,
  limit_reached: Bookmark,
  pro_required: Bookmark,
};

/** Explains why a session has no feedback, and offers the next step. */
export function SessionNotice({
  session,
  phase,
}: {
  session: Session;
  phase: SessionPhase;
}) {
  const { t } = useTranslation('feedback');
  const { kind, primaryAction, isConsentVisible, hideConsent } =
    useSessionNotice(session, phase);
  const { openReplay } = useOpenReplay(session);

  return (
    <FeedbackLayout
      footer={
        <>
          {primaryAction ? (
            <Button {...primaryAction} />
          ) : (
            <RetakeButton session={session} variant="solid" />
          )}
          <Button
            variant="outline"
            label={t('actions.playRecording')}
            onPress={() => openReplay(0)}
          />
          {primaryAction && phase !== 'unscored' && kind !== 'invalid_date' && (
            <RetakeButton session={session} variant="text" />
          )}
        </>
      }
    >
      <StateView
        icon={NOTICE_ICONS[kind]}
        tone={
          phase === 'failed' || phase === 'rejected' ? 'warning' : 'primary'
        }
        title={t(`notices.${kind}.title`)}
        body={t(`notices.${kind}.body`)}
      />
      <ConsentSheet
        isVisible={isConsentVisible}
        onAgree={hideConsent}
        onDecline={hideConsent}
      />
    </FeedbackLayout>
  );
}
