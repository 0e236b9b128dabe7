import { createFeedback } from 'dev/seed/createFeedback';
import type { DownloadUrlResponse, FeedbackResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { canReplaySession, redactFeedback } from 'domain/entitlement';
import type { Feedback } from 'domain/feedback';
import { isScoredSession, type ScoredSession } from 'domain/session';

import type { ServerAccount } from './ServerAccount';

/** Returns the feedback without the Pro fields that the user has no right to. */
export function readRedactedFeedback(
  account: ServerAccount,
  session: ScoredSession,
  now: EpochMs,
): Feedback {
  const feedback = account.feedback.get(session.id) ?? createFeedback(session);
  return redactFeedback(feedback, account.user, session, now);
}

export function getFeedback(
  account: ServerAccount,
  sessionId: string,
  now: EpochMs,
): FeedbackResponse {
  const session = account.sessions.get(sessionId);
  return session && isScoredSession(session)
    ? { status: 'found', feedback: readRedactedFeedback(account, session, now) }
    : { status: 'not_found' };
}

export function createDownloadUrl(
  account: ServerAccount,
  sessionId: string,
  now: EpochMs,
): DownloadUrlResponse {
  const session = account.sessions.get(sessionId);
  const kinds = account.media.get(sessionId);
  if (!session || !kinds) {
    return { status: 'not_found' };
  }
  if (!canReplaySession(account.user, session, now)) {
    return { status: 'pro_required' };
  }
  const kind = kinds.has('video') ? 'video' : 'audio';
  return {
    status: 'found',
    url: `https://media.invalid/${sessionId}/${kind}`,
    kind,
  };
}
