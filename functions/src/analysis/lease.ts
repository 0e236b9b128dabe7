import { randomUUID } from 'node:crypto';

import { ANALYSE_SESSION_TIMEOUT_SEC, type AnalyseResponse } from 'domain/api';
import { type EpochMs, MS_PER_SECOND } from 'domain/calendar';
import type { Session } from 'domain/session';
import { toCalendarDate } from 'domain/timeZone';

import type { AccountTransaction } from '../firestore/accountTransaction';
import { type Lease, toSession } from '../firestore/documents';

/** A lease is longer than the function timeout, so it expires only when the holder has crashed or timed out. */
const LEASE_DURATION_SEC = ANALYSE_SESSION_TIMEOUT_SEC + 30;

/** Most analyses finish long before their lease expires, so the phone polls. */
export const IN_PROGRESS_RESPONSE: AnalyseResponse = {
  status: 'in_progress',
  retryAfterSec: 3,
};

export function createLease(now: EpochMs): Lease {
  return {
    id: randomUUID(),
    expiresAt: now + LEASE_DURATION_SEC * MS_PER_SECOND,
    transcriptionDate: toCalendarDate(now, 'UTC'),
  };
}

export function isLiveLease(lease: Lease | undefined, now: EpochMs): boolean {
  return lease !== undefined && lease.expiresAt > now;
}

async function readSessionsByLeaseExpiry(
  { transaction, references }: AccountTransaction,
  operator: '>' | '<=',
  now: EpochMs,
): Promise<Session[]> {
  const query = references.sessions.where('lease.expiresAt', operator, now);
  return (await transaction.get(query)).docs
    .map(snapshot => snapshot.data())
    .filter(session => session.status !== 'deleted')
    .map(toSession);
}

/** Returns the sessions whose lease is live. */
export function readLeasedSessions(account: AccountTransaction, now: EpochMs) {
  return readSessionsByLeaseExpiry(account, '>', now);
}

/** Returns the sessions that are still `analysing` although their lease has expired. */
export function readAbandonedSessions(
  account: AccountTransaction,
  now: EpochMs,
) {
  return readSessionsByLeaseExpiry(account, '<=', now);
}
