import { findChallenge } from 'content/catalogue';
import { createFeedback } from 'dev/seed/createFeedback';
import { createScoredSession } from 'dev/seed/sessions';
import type { AnalyseResponse, ApiRequest } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { addRejectedSession } from 'domain/draw';
import { getSessionQuota, isProSession } from 'domain/entitlement';
import type { Feedback } from 'domain/feedback';
import { findRefusalReason } from 'domain/refusalReason';
import {
  createRecordedSession,
  type FailureReason,
  isRejectionReason,
  isScoredSession,
  type Session,
} from 'domain/session';

import { readRedactedFeedback } from './readResults';
import { type ServerAccount, storeDraw, storeSession } from './ServerAccount';

/** A failure, or the fields that replace those of the generated feedback. */
export type AnalysisOutcome = FailureReason | Partial<Feedback>;

function findRefusal(
  { user, scoredCounts }: ServerAccount,
  session: Session,
  now: EpochMs,
): FailureReason | null {
  const challenge = findChallenge(session.challengeId) ?? { proOnly: false };
  const quota = getSessionQuota(isProSession(user, session, now));
  const isOverQuota = (scoredCounts.get(session.date) ?? 0) >= quota;
  return (
    findRefusalReason(user, session, challenge, now) ??
    (isOverQuota ? 'quota_exceeded' : null)
  );
}

function storeFailure(
  account: ServerAccount,
  session: Session,
  failureReason: FailureReason,
): Session {
  const failedSession: Session = {
    ...session,
    status: 'failed',
    failureReason,
  };
  storeSession(account, failedSession);
  const draw = account.draws.get(session.date);
  if (draw && isRejectionReason(failureReason)) {
    storeDraw(account, addRejectedSession(draw, session.id));
  }
  return failedSession;
}

function storeScore(
  account: ServerAccount,
  session: Session,
  overrides: Partial<Feedback>,
): Session {
  const scoredSession = createScoredSession({
    ...session,
    scores: overrides.scores,
    fillerTotal: overrides.fillerTotal,
  });
  storeSession(account, scoredSession);
  account.feedback.set(
    session.id,
    createFeedback(scoredSession, { ...overrides, sessionId: session.id }),
  );
  return scoredSession;
}

function createResponse(
  account: ServerAccount,
  session: Session,
  now: EpochMs,
): AnalyseResponse {
  return isScoredSession(session)
    ? {
        status: 'scored',
        session,
        feedback: readRedactedFeedback(account, session, now),
      }
    : { status: 'failed', session };
}

export function analyseSession(
  account: ServerAccount,
  { session: metadata, sourceKind }: ApiRequest<'analyseSession'>,
  now: EpochMs,
  configuredOutcome: AnalysisOutcome,
): AnalyseResponse {
  const stored = account.sessions.get(metadata.id);
  if (account.deletedSessionIds.has(metadata.id)) {
    return { status: 'deleted' };
  }
  if (
    stored &&
    (isScoredSession(stored) || isRejectionReason(stored.failureReason))
  ) {
    return createResponse(account, stored, now);
  }
  if (account.user.aiConsentAt === null) {
    return { status: 'consent_required' };
  }
  if (!account.media.get(metadata.id)?.has(sourceKind)) {
    return { status: 'media_missing' };
  }

  const session = {
    ...createRecordedSession(metadata),
    receivedAt: stored?.receivedAt ?? now,
  };
  const outcome = findRefusal(account, session, now) ?? configuredOutcome;
  const result =
    typeof outcome === 'string'
      ? storeFailure(account, session, outcome)
      : storeScore(account, session, outcome);
  return createResponse(account, result, now);
}
