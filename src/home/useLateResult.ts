import { useState } from 'react';

import { isPendingSession, type Session } from 'domain/session';
import { toCalendarDate } from 'domain/timeZone';
import { useAccountState } from 'hooks/useAccount';
import { useAppNavigation } from 'navigation/useAppNavigation';
import type { AccountState } from 'store/AccountState';
import { selectSessionsNewestFirst } from 'store/selectors';

/** Returns the newest session if it was saved on an earlier day and got its result today. */
function selectLateSession(state: AccountState): Session | undefined {
  const { today, user } = state;
  const [session] = selectSessionsNewestFirst(state);
  if (!session?.receivedAt || isPendingSession(session)) {
    return undefined;
  }
  const isLate =
    toCalendarDate(session.createdAt, user.timezone) < today &&
    toCalendarDate(session.receivedAt, user.timezone) === today;
  return isLate ? session : undefined;
}

/** Offers a result that the Today panel does not show, until the user opens it. */
export function useLateResult() {
  const navigation = useAppNavigation();
  const session = useAccountState(selectLateSession);
  const [openedSessionId, setOpenedSessionId] = useState<string>();

  if (!session || session.id === openedSessionId) {
    return null;
  }
  return {
    session,
    openResult() {
      setOpenedSessionId(session.id);
      navigation.navigate('Feedback', { sessionId: session.id });
    },
  };
}
