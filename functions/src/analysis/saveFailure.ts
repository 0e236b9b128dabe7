import type { AnalyseResponse } from 'domain/api';
import type { FailureReason, Session } from 'domain/session';

import type { AccountTransaction } from '../firestore/accountTransaction';

/** Stores `session` as failed, which releases any lease on it. */
export function saveFailure(
  account: AccountTransaction,
  session: Session,
  failureReason: FailureReason,
): AnalyseResponse {
  const failedSession: Session = {
    ...session,
    status: 'failed',
    failureReason,
  };
  account.saveSession(failedSession);
  return { status: 'failed', session: failedSession };
}
