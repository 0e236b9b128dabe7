import { MS_PER_MINUTE } from 'domain/calendar';
import { canReplaySession } from 'domain/entitlement';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import { useNow } from 'hooks/useNow';
import { useAppNavigation } from 'navigation/useAppNavigation';

export function useOpenReplay(session: Session) {
  const navigation = useAppNavigation();
  const user = useAccountState(state => state.user);
  const canReplay = canReplaySession(user, session, useNow(MS_PER_MINUTE));

  /** Opens Replay, through the Paywall when the session needs Pro. */
  function openReplay(startSec?: number): void {
    const params = { sessionId: session.id, startSec };
    if (canReplay) {
      navigation.navigate('Replay', params);
    } else {
      navigation.navigate('Paywall', {
        feature: 'replay',
        destination: { name: 'Replay', params },
      });
    }
  }

  return { canReplay, openReplay };
}
