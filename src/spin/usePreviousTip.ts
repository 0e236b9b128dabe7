import { useEffect, useState } from 'react';

import type { CalendarDate } from 'domain/calendar';
import type { Feedback, Tip } from 'domain/feedback';
import { isScoredSession } from 'domain/session';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import { selectSessionsNewestFirst } from 'store/selectors';

/** Returns the tip of the latest scored session before `date`, or null while it is unavailable. */
export function usePreviousTip(date: CalendarDate): Tip | null {
  const { crashReporter } = useServices();
  const actions = useAccountActions();
  const sessionId = useAccountState(
    state =>
      selectSessionsNewestFirst(state).find(
        session => session.date < date && isScoredSession(session),
      )?.id,
  );
  const [feedback, setFeedback] = useState<Feedback | null>(null);

  useEffect(() => {
    if (sessionId) {
      actions
        .loadFeedback(sessionId)
        .then(
          result => result.status === 'found' && setFeedback(result.feedback),
        )
        .catch(error => crashReporter.captureError(error));
    }
  }, [actions, crashReporter, sessionId]);

  return feedback && feedback.sessionId === sessionId ? feedback.tip : null;
}
