import type { CalendarDate } from 'domain/calendar';
import { isScoredSession } from 'domain/session';
import { calculateSpeakingIndex } from 'domain/speakingIndex';
import { calculateStreak } from 'domain/streak';
import type { User } from 'domain/user';

import type { AccountData, AccountState, SessionsById } from '../AccountState';

export function createAccountData(
  user: User,
  isRestored: boolean,
): AccountData {
  return {
    user,
    goal: null,
    draws: {},
    sessions: {},
    deletedScoreDates: [],
    streak: { current: 0, longest: 0, lastDate: null },
    speakingIndex: calculateSpeakingIndex([]),
    draft: null,
    recordings: {},
    preferredMediaKind: 'video',
    outbox: { profile: {}, goal: {}, drawDates: [], deletedSessionIds: [] },
    syncCursor: null,
    isRestored,
  };
}

function haveScoresChanged(
  previous: SessionsById,
  next: SessionsById,
): boolean {
  if (previous === next) {
    return false;
  }
  const scoredSessions = Object.values(next).filter(isScoredSession);
  return (
    scoredSessions.length !==
      Object.values(previous).filter(isScoredSession).length ||
    scoredSessions.some(session => previous[session.id] !== session)
  );
}

/** Applies `changes`, and recomputes the streak and the index when their inputs changed. */
export function applyChanges(
  state: AccountState,
  changes: Partial<AccountState>,
  today: CalendarDate,
): AccountState {
  const next = { ...state, ...changes, today };
  if (next.draws !== state.draws || today !== state.today) {
    next.streak = calculateStreak(Object.values(next.draws), today);
  }
  if (haveScoresChanged(state.sessions, next.sessions)) {
    next.speakingIndex = calculateSpeakingIndex(Object.values(next.sessions));
  }
  return next;
}
