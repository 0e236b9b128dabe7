import { z } from 'zod';

import { calendarDateSchema, type EpochMs, epochMsSchema } from './calendar';
import { challengeIdSchema } from './challenge';
import { MEDIA_KINDS } from './media';
import type { Scores } from './scores';

export const sessionIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

/** The fields that the phone sets when it saves a recording. */
export const sessionMetadataSchema = z.object({
  id: sessionIdSchema,
  challengeId: challengeIdSchema,
  /** The date of the draw, which can precede the date of `createdAt`. */
  date: calendarDateSchema,
  mediaKind: z.enum(MEDIA_KINDS),
  durationSec: z.number().min(0).max(3600),
  createdAt: epochMsSchema,
});
export type SessionMetadata = z.infer<typeof sessionMetadataSchema>;

export type SessionStatus =
  'recorded' | 'uploading' | 'analysing' | 'scored' | 'failed';

const REJECTION_REASONS = [
  'no_speech',
  'invalid_media',
  'invalid_duration',
] as const;

/** The recording itself is unusable, so a retry cannot succeed. */
export type RejectionReason = (typeof REJECTION_REASONS)[number];

export type FailureReason =
  | RejectionReason
  /** An AI outage (HTTP 429, 5xx, timeout) or the daily transcription limit. The queue retries it. */
  | 'ai_unavailable'
  /** A refusal or invalid output from the AI service, or an unexpected server error. */
  | 'scoring_failed'
  /** The scored sessions of the date are at their limit. */
  | 'quota_exceeded'
  /** The challenge is `proOnly` and the session is not covered by a subscription. */
  | 'pro_required'
  /** `date` is outside the range that the server accepts. */
  | 'invalid_date';

export interface Session extends SessionMetadata {
  status: SessionStatus;
  /** Server time of the first analysis request; null until then. */
  receivedAt: EpochMs | null;
  /** Set when `status` is `failed`. */
  failureReason: FailureReason | null;
  /** Set when `status` is `scored`. */
  scores: Scores | null;
  /** Set when `status` is `scored`. */
  fillerTotal: number | null;
}

export interface ScoredSession extends Session {
  status: 'scored';
  scores: Scores;
  fillerTotal: number;
}

export function createRecordedSession(metadata: SessionMetadata): Session {
  return {
    ...metadata,
    status: 'recorded',
    receivedAt: null,
    failureReason: null,
    scores: null,
    fillerTotal: null,
  };
}

export function isScoredSession(session: Session): session is ScoredSession {
  return session.status === 'scored';
}

export function isRejectionReason(
  reason: FailureReason | null,
): reason is RejectionReason {
  return REJECTION_REASONS.some(rejectionReason => rejectionReason === reason);
}

/** Whether the user's plan, not the recording, prevented a score. */
export function isUnscoredReason(reason: FailureReason | null): boolean {
  return reason === 'quota_exceeded' || reason === 'pro_required';
}

/** Whether the session has no result yet. */
export function isPendingSession({ status }: Session): boolean {
  return status !== 'scored' && status !== 'failed';
}

/** Orders sessions oldest first, identically on every device. */
export function compareSessions(
  first: SessionMetadata,
  second: SessionMetadata,
): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
