import { useShallow } from 'zustand/react/shallow';

import type { DailyDraw } from 'domain/draw';
import type { Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import type { AccountState } from 'store/AccountState';
import { selectCountedSession, selectSessionsOfDate } from 'store/selectors';
import { selectSessionPhase, type SessionPhase } from 'store/sessionPhase';

export interface TodayPractice {
  /** `deleted`: the draw is completed, and its sessions were deleted. */
  phase: 'not_spun' | 'spun' | 'deleted' | SessionPhase;
  draw: DailyDraw | undefined;
  /** The counted session, or else the newest. */
  session: Session | undefined;
}

function selectTodayPractice(state: AccountState): TodayPractice {
  const draw = state.draws[state.today];
  const session =
    selectCountedSession(state, state.today) ??
    selectSessionsOfDate(state, state.today)[0];
  if (session) {
    return { phase: selectSessionPhase(state, session), draw, session };
  }
  if (draw) {
    return { phase: draw.completed ? 'deleted' : 'spun', draw, session };
  }
  return { phase: 'not_spun', draw, session };
}

export function useTodayPractice(): TodayPractice {
  return useAccountState(useShallow(selectTodayPractice));
}
