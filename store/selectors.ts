import { CHALLENGES } from 'content/catalogue';
import type { CalendarDate } from 'domain/calendar';
import type { Challenge } from 'domain/challenge';
import type { Skill } from 'domain/goal';
import {
  getRecordingAccess,
  type RecordingAccess,
} from 'domain/recordingAccess';
import {
  compareSessions,
  isPendingSession,
  isScoredSession,
  type Session,
} from 'domain/session';
import { findBiggestOpportunity, findTargetSkill } from 'domain/speakingIndex';
import { selectWheelChallenges } from 'domain/wheel';

import type { AccountState, SessionsById } from './AccountState';

const sortedSessionsCache = new WeakMap<SessionsById, Session[]>();

/** Returns the same array until the sessions change. */
export function selectSessionsNewestFirst({
  sessions,
}: Pick<AccountState, 'sessions'>): readonly Session[] {
  const sorted =
    sortedSessionsCache.get(sessions) ??
    Object.values(sessions).sort(compareSessions).reverse();
  sortedSessionsCache.set(sessions, sorted);
  return sorted;
}

/** Returns a new array, newest first. It reads no session older than `date`. */
export function selectSessionsOfDate(
  state: Pick<AccountState, 'sessions'>,
  date: CalendarDate,
): Session[] {
  const sessions = selectSessionsNewestFirst(state);
  const olderIndex = sessions.findIndex(session => session.date < date);
  return sessions
    .slice(0, olderIndex < 0 ? undefined : olderIndex)
    .filter(session => session.date === date);
}

/** Returns the earliest scored session of `date`. */
export function selectCountedSession(
  state: Pick<AccountState, 'sessions'>,
  date: CalendarDate,
): Session | undefined {
  return selectSessionsOfDate(state, date).filter(isScoredSession).at(-1);
}

export function selectHasConsent({ user }: AccountState): boolean {
  return user.aiConsentAt !== null;
}

export function selectIsTodayCompleted({
  draws,
  today,
}: AccountState): boolean {
  return draws[today]?.completed ?? false;
}

/**
 * Whether the server has scored `session` or can be scoring it, as after a lost
 * response. A retake would then delete that score and find the date's quota used.
 */
export function selectIsRetakeUnavailable(
  { recordings }: AccountState,
  { id, status }: Session,
): boolean {
  const isUploaded = recordings[id]?.uploadedKinds.length !== 0;
  return status !== 'failed' && isUploaded;
}

export function selectBiggestOpportunity({
  goal,
  speakingIndex,
}: AccountState): Skill | undefined {
  return goal
    ? findBiggestOpportunity(speakingIndex, goal.focusSkill)
    : undefined;
}

/** Returns a new array with today's six segments; empty without a goal. */
export function selectWheelSegments(
  { user, goal, draws, speakingIndex, today }: AccountState,
  isPro: boolean,
): Challenge[] {
  if (!goal) {
    return [];
  }
  return selectWheelChallenges(CHALLENGES, {
    scenarios: goal.scenarios,
    isPro,
    targetSkill: findTargetSkill(speakingIndex, goal.focusSkill),
    difficulty: speakingIndex.difficulty,
    previousDraws: Object.values(draws).filter(draw => draw.date < today),
    seed: `${user.id}/${today}`,
  });
}

export function selectRecordingAccess(
  state: AccountState,
  {
    date,
    isPro,
    replacedSessionId,
  }: { date: CalendarDate; isPro: boolean; replacedSessionId?: string },
): RecordingAccess {
  return getRecordingAccess({
    isPro,
    replacedSessionId,
    sessions: selectSessionsOfDate(state, date),
    deletedScoreCount: state.deletedScoreDates.filter(
      deletedDate => deletedDate === date,
    ).length,
  });
}

/** Counts the recordings of this phone that are not fully uploaded or not yet analysed. */
export function selectPendingUploadCount({
  recordings,
  sessions,
}: AccountState): number {
  return Object.entries(recordings).filter(
    ([sessionId, { file, uploadedKinds }]) => {
      const session = sessions[sessionId];
      const isVideoPending =
        uploadedKinds.length > 0 && !uploadedKinds.includes(file.kind);
      return (
        isVideoPending || (session !== undefined && isPendingSession(session))
      );
    },
  ).length;
}

export function selectHasUnsentChanges({ outbox }: AccountState): boolean {
  return Object.values(outbox).some(changes => Object.keys(changes).length > 0);
}

/** Whether this phone holds a recording or a change that the server lacks. */
export function selectHasPendingWork(state: AccountState): boolean {
  return (
    state.draft !== null ||
    selectPendingUploadCount(state) > 0 ||
    selectHasUnsentChanges(state)
  );
}
