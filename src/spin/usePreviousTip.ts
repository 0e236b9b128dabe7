import type { CalendarDate } from 'domain/calendar';
import type { Tip } from 'domain/feedback';
import { isScoredSession } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useFeedback } from 'hooks/useFeedback';
import { selectSessionsNewestFirst } from 'store/selectors';

/** Returns the tip of the latest scored session before `date`. */
export function usePreviousTip(date: CalendarDate): Tip | undefined {
  const sessionId = useAccountState(
    state =>
      selectSessionsNewestFirst(state).find(
        session => session.date < date && isScoredSession(session),
      )?.id,
  );
  return useFeedback(sessionId).feedback?.tip;
}
