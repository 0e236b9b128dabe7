import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FailureReason, Session } from 'domain/session';
import { useAccountActions } from 'hooks/useAccount';
import { useIsPro } from 'hooks/useIsPro';
import { useMutation } from 'hooks/useMutation';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { useReturnToRoot } from 'navigation/useReturnToRoot';
import type { SessionPhase } from 'store/sessionPhase';

export type NoticeKind =
  FailureReason | 'limit_reached' | 'consent_required' | 'offline';

function getNoticeKind(
  { failureReason }: Session,
  phase: SessionPhase,
  isPro: boolean,
): NoticeKind {
  if (failureReason === null) {
    return phase === 'consent_required' ? phase : 'offline';
  }
  return failureReason === 'quota_exceeded' && isPro
    ? 'limit_reached'
    : failureReason;
}

export function useSessionNotice(session: Session, phase: SessionPhase) {
  const { t } = useTranslation(['feedback', 'common']);
  const navigation = useAppNavigation();
  const actions = useAccountActions();
  const isPro = useIsPro();
  const { runMutation } = useMutation();
  const { returnToRoot, returnLabel } = useReturnToRoot();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  /** Returns null when the retake is the primary action. */
  function getPrimaryAction(): { label: string; onPress: () => void } | null {
    if (phase === 'rejected') {
      return null;
    }
    if (phase === 'offline') {
      return { label: returnLabel, onPress: returnToRoot };
    }
    if (phase === 'consent_required') {
      return {
        label: t('actions.allowFeedback'),
        onPress: () => setIsConsentVisible(true),
      };
    }
    if (phase === 'unscored' && !isPro) {
      const feature =
        session.failureReason === 'pro_required'
          ? 'proChallenges'
          : 'extraPractice';
      return {
        label: t('actions.scoreWithPro'),
        onPress: () => navigation.navigate('Paywall', { feature }),
      };
    }
    return {
      label: t('common:actions.retry'),
      onPress: () => runMutation(() => actions.retrySession(session.id)),
    };
  }

  return {
    kind: getNoticeKind(session, phase, isPro),
    primaryAction: getPrimaryAction(),
    isConsentVisible,
    hideConsent: () => setIsConsentVisible(false),
  };
}
