import type { ApiRequest, SyncResponse } from 'domain/api';
import type { CalendarDate, EpochMs } from 'domain/calendar';
import { type DailyDraw, type DrawsByDate, mergeDraws } from 'domain/draw';
import type { Session } from 'domain/session';
import { applyProfileChanges } from 'domain/user';

import { changeUser, removeSessions } from '../account/stateChanges';
import type { AccountState, Outbox, SessionsById } from '../AccountState';

type SyncRequest = ApiRequest<'syncAccount'>;

export function createSyncRequest(
  { syncCursor, outbox, draws }: AccountState,
  drawDates: CalendarDate[],
): SyncRequest {
  return {
    cursor: syncCursor,
    profile: outbox.profile,
    goal: outbox.goal,
    draws: drawDates.flatMap(date => draws[date] ?? []),
  };
}

function omitSentFields<Fields extends object>(
  queued: Partial<Fields>,
  sent: Partial<Fields>,
): Partial<Fields> {
  const remaining = { ...queued };
  for (const field in sent) {
    if (queued[field] === sent[field]) {
      delete remaining[field];
    }
  }
  return remaining;
}

/** Keeps what changed while the request was in flight, and the draws that were refused. */
function acknowledgeChanges(
  { outbox, draws }: AccountState,
  request: SyncRequest,
  response: SyncResponse,
): Outbox {
  const storedDates = request.draws
    .filter(
      draw =>
        draws[draw.date] === draw &&
        !response.refusedDrawDates.includes(draw.date),
    )
    .map(draw => draw.date);
  return {
    ...outbox,
    profile: omitSentFields(outbox.profile, request.profile),
    goal: omitSentFields(outbox.goal, request.goal),
    drawDates: outbox.drawDates.filter(date => !storedDates.includes(date)),
  };
}

function mergeServerDraws(
  draws: DrawsByDate,
  serverDraws: DailyDraw[],
  outbox: Outbox,
): DrawsByDate {
  if (serverDraws.length === 0) {
    return draws;
  }
  const merged = { ...draws };
  for (const serverDraw of serverDraws) {
    const unsentDraw = outbox.drawDates.includes(serverDraw.date)
      ? draws[serverDraw.date]
      : undefined;
    merged[serverDraw.date] = unsentDraw
      ? mergeDraws(unsentDraw, serverDraw)
      : serverDraw;
  }
  return merged;
}

/**
 * A page can be older than the upload queue's latest response, so only a score replaces
 * a queued session. The queue receives any other result from `analyseSession`.
 */
function shouldReplaceSession(
  localSession: Session | undefined,
  serverSession: Session,
): boolean {
  return (
    !localSession ||
    serverSession.status === 'scored' ||
    (serverSession.status === 'failed' && localSession.status === 'failed')
  );
}

function mergeServerSessions(
  sessions: SessionsById,
  serverSessions: Session[],
  outbox: Outbox,
): SessionsById {
  const accepted = serverSessions.filter(
    session =>
      !outbox.deletedSessionIds.includes(session.id) &&
      shouldReplaceSession(sessions[session.id], session),
  );
  if (accepted.length === 0) {
    return sessions;
  }
  return {
    ...sessions,
    ...Object.fromEntries(accepted.map(session => [session.id, session])),
  };
}

export function applySyncResponse(
  state: AccountState,
  request: SyncRequest,
  response: SyncResponse,
  now: EpochMs,
): AccountState {
  const outbox = acknowledgeChanges(state, request, response);
  const next = removeSessions(
    {
      ...state,
      outbox,
      goal: response.goal ? { ...response.goal, ...outbox.goal } : state.goal,
      draws: mergeServerDraws(state.draws, response.draws, outbox),
      sessions: mergeServerSessions(state.sessions, response.sessions, outbox),
      syncCursor: response.cursor,
      isRestored: state.isRestored || !response.hasMore,
      isServerUnreachable: false,
    },
    response.deletedSessionIds,
  );
  return changeUser(
    next,
    applyProfileChanges(response.user, outbox.profile),
    now,
  );
}
