import { addDays, type EpochMs } from 'domain/calendar';
import type { DailyDraw } from 'domain/draw';
import { isProActive } from 'domain/entitlement';
import type { Goal } from 'domain/goal';
import { isUnscoredReason, type Session } from 'domain/session';
import { applyProfileChanges, type Profile, type User } from 'domain/user';

import type { AccountState, LocalRecording } from '../AccountState';

export function omitKeys<Value>(
  record: Readonly<Record<string, Value>>,
  keys: string[],
): Record<string, Value> {
  const copy = { ...record };
  keys.forEach(key => delete copy[key]);
  return copy;
}

/** Applies `changes` and queues them for the server. */
export function changeProfile(
  state: AccountState,
  changes: Partial<Profile>,
): AccountState {
  const { user, outbox } = state;
  const changedUser = applyProfileChanges(user, changes);
  // The queued values come from the merged user, whose walkthrough progress never decreases.
  const fields = Object.keys(changes) as (keyof Profile)[];
  const profile = {
    ...outbox.profile,
    ...Object.fromEntries(fields.map(field => [field, changedUser[field]])),
  };
  return { ...state, user: changedUser, outbox: { ...outbox, profile } };
}

/** Stores `goal` and queues its changed fields for the server. */
export function changeGoal(state: AccountState, goal: Goal): AccountState {
  const changes = { ...state.outbox.goal };
  if (goal.scenarios.join() !== state.goal?.scenarios.join()) {
    changes.scenarios = goal.scenarios;
  }
  if (goal.focusSkill !== state.goal?.focusSkill) {
    changes.focusSkill = goal.focusSkill;
  }
  return { ...state, goal, outbox: { ...state.outbox, goal: changes } };
}

/** Stores `draw` and queues it for the server. */
export function changeDraw(state: AccountState, draw: DailyDraw): AccountState {
  const drawDates = [...new Set([...state.outbox.drawDates, draw.date])];
  return {
    ...state,
    draws: { ...state.draws, [draw.date]: draw },
    outbox: { ...state.outbox, drawDates },
  };
}

/** Changes a session that still exists and is not scored; a score is final. */
export function changeSession(
  state: AccountState,
  sessionId: string,
  changes: Partial<Session>,
): AccountState {
  const session = state.sessions[sessionId];
  if (!session || session.status === 'scored') {
    return state;
  }
  return {
    ...state,
    sessions: { ...state.sessions, [sessionId]: { ...session, ...changes } },
  };
}

export function requeueSession(
  state: AccountState,
  sessionId: string,
): AccountState {
  return changeSession(state, sessionId, {
    status: 'recorded',
    failureReason: null,
  });
}

/** Stores `user` from the server. An upgrade also queues the sessions that the free plan did not cover. */
export function changeUser(
  state: AccountState,
  user: User,
  now: EpochMs,
): AccountState {
  const next = { ...state, user };
  if (isProActive(state.user, now) || !isProActive(user, now)) {
    return next;
  }
  return Object.values(state.sessions)
    .filter(({ failureReason }) => isUnscoredReason(failureReason))
    .reduce((result, { id }) => requeueSession(result, id), next);
}

export function changeRecording(
  state: AccountState,
  sessionId: string,
  changes: Partial<LocalRecording>,
): AccountState {
  const recording = state.recordings[sessionId];
  if (!recording) {
    return state;
  }
  return {
    ...state,
    recordings: {
      ...state.recordings,
      [sessionId]: { ...recording, ...changes },
    },
  };
}

/** Removes sessions from this phone only. */
export function removeSessions(
  state: AccountState,
  sessionIds: string[],
): AccountState {
  const removedSessions = sessionIds.flatMap(id => state.sessions[id] ?? []);
  if (removedSessions.length === 0) {
    return state;
  }
  const scoreDates = removedSessions
    .filter(({ status }) => status === 'scored')
    .map(({ date }) => date);
  const yesterday = addDays(state.today, -1);
  return {
    ...state,
    sessions: omitKeys(state.sessions, sessionIds),
    recordings: omitKeys(state.recordings, sessionIds),
    deletedScoreDates: [...state.deletedScoreDates, ...scoreDates].filter(
      date => date >= yesterday,
    ),
  };
}

/** Removes a session from this phone and queues its deletion for the server. */
export function queueSessionDeletion(
  state: AccountState,
  sessionId: string,
): AccountState {
  const deletedSessionIds = [
    ...new Set([...state.outbox.deletedSessionIds, sessionId]),
  ];
  return {
    ...removeSessions(state, [sessionId]),
    outbox: { ...state.outbox, deletedSessionIds },
  };
}
