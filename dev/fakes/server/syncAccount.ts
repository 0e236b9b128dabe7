import type { ApiRequest, SyncResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { isValidPracticeDate } from 'domain/dateValidity';
import { goalSchema } from 'domain/goal';
import { applyProfileChanges } from 'domain/user';

import { type ServerAccount, storeDraw } from './ServerAccount';

const PAGE_SIZE = 500;

export function syncAccount(
  account: ServerAccount,
  request: ApiRequest<'syncAccount'>,
  now: EpochMs,
): SyncResponse {
  account.user = applyProfileChanges(account.user, request.profile);
  account.goal =
    goalSchema.safeParse({ ...account.goal, ...request.goal }).data ?? null;

  const refusedDrawDates = [];
  for (const draw of request.draws) {
    if (isValidPracticeDate(draw.date, account.user.createdAt, now)) {
      storeDraw(account, draw);
    } else {
      refusedDrawDates.push(draw.date);
    }
  }

  const { changeLog } = account;
  const startIndex = Number(request.cursor ?? 0);
  const endIndex = Math.min(startIndex + PAGE_SIZE, changeLog.length);
  const keys = [...new Set(changeLog.slice(startIndex, endIndex))];
  return {
    user: account.user,
    goal: account.goal,
    draws: keys.flatMap(key => account.draws.get(key) ?? []),
    sessions: keys.flatMap(key => account.sessions.get(key) ?? []),
    deletedSessionIds: keys.filter(key => account.deletedSessionIds.has(key)),
    refusedDrawDates,
    cursor: String(endIndex),
    hasMore: endIndex < changeLog.length,
  };
}
