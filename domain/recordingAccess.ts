import { getSessionQuota } from './entitlement';
import type { Session } from './session';

export type RecordingAccess = 'allowed' | 'pro_required' | 'limit_reached';

interface RecordingRequest {
  isPro: boolean;
  /** The sessions of the recording's date. */
  sessions: readonly Session[];
  /** Scored sessions of that date that were deleted; deleting refunds no quota. */
  deletedScoreCount: number;
  /** For a retake: the queued or failed session that the recording replaces. */
  replacedSessionId?: string;
}

/** Predicts the server's quota decision, so that the user learns it before recording. */
export function getRecordingAccess({
  isPro,
  sessions,
  deletedScoreCount,
  replacedSessionId,
}: RecordingRequest): RecordingAccess {
  const quotaSessions = sessions.filter(
    ({ id, status }) =>
      status === 'scored' || (status !== 'failed' && id !== replacedSessionId),
  );
  if (quotaSessions.length + deletedScoreCount < getSessionQuota(isPro)) {
    return 'allowed';
  }
  return isPro ? 'limit_reached' : 'pro_required';
}
