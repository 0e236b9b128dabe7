import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CalendarDate } from 'domain/calendar';
import { isScoredSession, type Session } from 'domain/session';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useIsPro } from 'hooks/useIsPro';
import { useMutation } from 'hooks/useMutation';
import { formatChallengeTitle } from 'i18n/format';

function getBodyKey(session: Session, today: CalendarDate, isPro: boolean) {
  if (!isScoredSession(session)) {
    return 'delete.unscoredBody';
  }
  // Deleting refunds no quota, so a free user cannot record the day's answer again.
  return session.date === today && !isPro
    ? 'delete.usedQuotaBody'
    : 'delete.body';
}

export function useSessionDeletion() {
  const { t } = useTranslation('history');
  const today = useAccountState(state => state.today);
  const isPro = useIsPro();
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  // The session outlasts `isConfirming`, so the sheet keeps its text while it closes.
  const [session, setSession] = useState<Session | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);

  const requestDeletion = useCallback((selectedSession: Session) => {
    setSession(selectedSession);
    setIsConfirming(true);
  }, []);

  function confirmDeletion() {
    setIsConfirming(false);
    if (session) {
      void runMutation(() => actions.deleteSession(session.id));
    }
  }

  return {
    confirmationBody: session
      ? t(getBodyKey(session, today, isPro), {
          title: formatChallengeTitle(session.challengeId),
        })
      : '',
    isConfirming,
    requestDeletion,
    confirmDeletion,
    cancelDeletion: () => setIsConfirming(false),
  };
}
