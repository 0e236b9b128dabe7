import { HttpsError } from 'firebase-functions/https';

import { findChallenge } from 'content/catalogue';
import type { AnalyseResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import type { Challenge } from 'domain/challenge';
import { findRefusalReason } from 'domain/refusalReason';
import {
  createRecordedSession,
  isRejectionReason,
  type Session,
  type SessionMetadata,
} from 'domain/session';

import type { AccountTransaction } from '../firestore/accountTransaction';
import {
  type Lease,
  type StoredSession,
  toSession,
} from '../firestore/documents';
import { readRedactedFeedback } from './getFeedback';
import { createLease, IN_PROGRESS_RESPONSE, isLiveLease } from './lease';
import { addUsage, readQuotaStatus } from './quota';
import { saveFailure } from './saveFailure';

export interface LeasedAnalysis {
  status: 'leased';
  lease: Lease;
  session: Session;
  challenge: Challenge;
}

/** Returns the response to a repeated call, or null when the session can be analysed again. */
async function readStoredResponse(
  account: AccountTransaction,
  storedSession: StoredSession,
  now: EpochMs,
): Promise<AnalyseResponse | null> {
  const session = toSession(storedSession);
  if (session.status === 'scored') {
    const feedback = await readRedactedFeedback(account, session, now);
    return { status: 'scored', session, feedback };
  }
  if (isRejectionReason(session.failureReason)) {
    return { status: 'failed', session };
  }
  return isLiveLease(storedSession.lease, now) ? IN_PROGRESS_RESPONSE : null;
}

function getChallenge(challengeId: string): Challenge {
  const challenge = findChallenge(challengeId);
  if (!challenge) {
    throw new HttpsError(
      'invalid-argument',
      'request.session.challengeId is not in the catalogue',
    );
  }
  return challenge;
}

/** Takes the lease and reserves the quota, or returns the response that ends the call. */
export async function acquireLease(
  account: AccountTransaction,
  metadata: SessionMetadata,
  isUploaded: boolean,
  now: EpochMs,
): Promise<LeasedAnalysis | AnalyseResponse> {
  const { transaction, references, user } = account;
  const storedSession = await account.readSession(metadata.id);
  if (storedSession?.status === 'deleted') {
    return { status: 'deleted' };
  }
  const storedResponse =
    storedSession && (await readStoredResponse(account, storedSession, now));
  if (storedResponse) {
    return storedResponse;
  }
  if (user.aiConsentAt === null) {
    return { status: 'consent_required' };
  }
  if (!isUploaded) {
    return { status: 'media_missing' };
  }

  // The first call fixes the metadata, on which the quota and the Pro rules depend.
  const session = storedSession
    ? toSession(storedSession)
    : { ...createRecordedSession(metadata), receivedAt: now };
  const challenge = getChallenge(session.challengeId);
  const quotaStatus = await readQuotaStatus(account, session, now);
  if (quotaStatus === 'reserved') {
    return IN_PROGRESS_RESPONSE;
  }

  // Every remaining path stores the session, so its media is no longer an orphan.
  transaction.delete(references.mediaCleanups.doc(session.id));
  const refusalReason = findRefusalReason(user, session, challenge, now);
  if (refusalReason) {
    return saveFailure(account, session, refusalReason);
  }
  if (quotaStatus === 'exceeded') {
    return saveFailure(account, session, 'quota_exceeded');
  }
  if (quotaStatus === 'rate_limited') {
    // Retries in a scoring outage can reach this limit, so phones must keep retrying.
    return saveFailure(account, session, 'ai_unavailable');
  }

  const lease = createLease(now);
  addUsage(account, lease.transcriptionDate, 'transcriptionCount', 1);
  account.saveSession({
    ...session,
    status: 'analysing',
    failureReason: null,
    lease,
  });
  return { status: 'leased', lease, session, challenge };
}
