import { useCallback, useState } from 'react';

import type { Session } from 'domain/session';
import { useAccountActions } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import { formatChallengeTitle } from 'i18n/format';

export function useSessionDeletion() {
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
    title: session && formatChallengeTitle(session.challengeId),
    isConfirming,
    requestDeletion,
    confirmDeletion,
    cancelDeletion: () => setIsConfirming(false),
  };
}
