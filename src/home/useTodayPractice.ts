import { useShallow } from 'zustand/react/shallow';

import type { DailyDraw } from 'domain/draw';
import { isScoredSession, type Session } from 'domain/session';
import { useAccountState } from 'hooks/useAccount';
import type { AccountState } from 'store/AccountState';
import {
  selectSessionPhase,
  selectSessionsOfDate,
  type SessionPhase,
} from 'store/selectors';

export interface TodayPractice {
  /** `deleted`: the draw is completed, and its sessions were deleted. */
  phase: 'not_spun' | 'spun' | 'deleted' | SessionPhase;
  draw: DailyDraw | undefined;
  /** The counted session, or else the newest. */
  session: Session | undefined;
}

function selectTodayPractice(state: AccountState): TodayPractice {
  const draw = state.draws[state.today];
  const sessions = selectSessionsOfDate(state, state.today);
  const session = sessions.filter(isScoredSession).at(-1) ?? sessions[0];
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
