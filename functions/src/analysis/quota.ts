import { FieldValue } from 'firebase-admin/firestore';

import type { CalendarDate, EpochMs } from 'domain/calendar';
import { getSessionQuota, isProSession } from 'domain/entitlement';
import type { Session } from 'domain/session';
import { toCalendarDate } from 'domain/timeZone';

import type { AccountTransaction } from '../firestore/accountTransaction';
import type { UsageDocument } from '../firestore/documents';
import { readLeasedSessions } from './lease';

const MAX_TRANSCRIPTIONS_PER_DAY = 40;

type QuotaStatus =
  | 'available'
  /** Running analyses hold the rest of the date's quota, and release it if they fail. */
  | 'reserved'
  /** Stored scores have used the date's quota. */
  | 'exceeded'
  /** The account has no transcription left until the next UTC day. */
  | 'rate_limited';

async function readUsage(
  { transaction, references }: AccountTransaction,
  date: CalendarDate,
  counter: keyof UsageDocument,
): Promise<number> {
  const snapshot = await transaction.get(references.usage.doc(date));
  return snapshot.data()?.[counter] ?? 0;
}

export function addUsage(
  { transaction, references }: AccountTransaction,
  date: CalendarDate,
  counter: keyof UsageDocument,
  amount: 1 | -1,
): void {
  transaction.set(
    references.usage.doc(date),
    { [counter]: FieldValue.increment(amount) },
    { merge: true },
  );
}

export async function readQuotaStatus(
  account: AccountTransaction,
  session: Session,
  now: EpochMs,
): Promise<QuotaStatus> {
  const [scoredCount, transcriptionCount, leasedSessions] = await Promise.all([
    readUsage(account, session.date, 'scoredCount'),
    readUsage(account, toCalendarDate(now, 'UTC'), 'transcriptionCount'),
    readLeasedSessions(account, now),
  ]);

  const quota = getSessionQuota(isProSession(account.user, session, now));
  if (scoredCount >= quota) {
    return 'exceeded';
  }
  if (transcriptionCount >= MAX_TRANSCRIPTIONS_PER_DAY) {
    return 'rate_limited';
  }
  const reservedCount = leasedSessions.filter(
    ({ date }) => date === session.date,
  ).length;
  return scoredCount + reservedCount >= quota ? 'reserved' : 'available';
}
