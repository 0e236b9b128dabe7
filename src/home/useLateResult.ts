import { isPendingSession, type Session } from 'domain/session';
import { toCalendarDate } from 'domain/timeZone';
import { useAccountState } from 'hooks/useAccount';
import { selectSessionsNewestFirst } from 'store/selectors';

/**
 * Returns the newest session if it has an earlier date and got its result today, as
 * after an offline day. The Today panel does not show such a session.
 */
export function useLateResult(): Session | undefined {
  const session = useAccountState(state => selectSessionsNewestFirst(state)[0]);
  const today = useAccountState(state => state.today);
  const timeZone = useAccountState(state => state.user.timezone);

  if (
    !session?.receivedAt ||
    session.date >= today ||
    isPendingSession(session)
  ) {
    return undefined;
  }
  return toCalendarDate(session.receivedAt, timeZone) === today
    ? session
    : undefined;
}
