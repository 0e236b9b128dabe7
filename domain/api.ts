import { z } from 'zod';

import { receiptSchema } from './billing';
import { type DailyDraw, drawSchema } from './draw';
import type { Feedback } from './feedback';
import { type Goal, goalSchema } from './goal';
import { MEDIA_CONTENT_TYPES, MEDIA_KINDS, type MediaKind } from './media';
import {
  type Session,
  sessionIdSchema,
  sessionMetadataSchema,
} from './session';
import { codeSchema, emailSchema } from './signIn';
import { profileSchema, type Subscription, type User } from './user';

export const MAX_DRAWS_PER_SYNC = 100;

/** The function timeout of analyseSession. The phone waits longer than this. */
export const ANALYSE_SESSION_TIMEOUT_SEC = 180;

/** `details.reason` of the `permission-denied` error for a token whose account is deleted. */
export const ACCOUNT_DELETED_REASON = 'account_deleted';

const sessionReferenceSchema = z.strictObject({ sessionId: sessionIdSchema });

/** The request schema of each callable function. */
export const requestSchemas = {
  requestCode: z.strictObject({ email: emailSchema }),
  verifyCode: z.strictObject({ email: emailSchema, code: codeSchema }),
  syncAccount: z.strictObject({
    /** The opaque cursor of the previous response; null requests everything. */
    cursor: z.string().max(512).nullable(),
    /** Changed fields only. */
    profile: profileSchema.partial(),
    /** Changed fields only. */
    goal: goalSchema.partial(),
    draws: z.array(drawSchema).max(MAX_DRAWS_PER_SYNC),
  }),
  createUploadUrl: z.strictObject({
    sessionId: sessionIdSchema,
    kind: z.enum(MEDIA_KINDS),
    contentType: z.enum(MEDIA_CONTENT_TYPES),
  }),
  createDownloadUrl: sessionReferenceSchema,
  analyseSession: z.strictObject({
    session: sessionMetadataSchema,
    /** The uploaded file to analyse: `video` only when audio extraction failed. */
    sourceKind: z.enum(MEDIA_KINDS),
  }),
  getFeedback: sessionReferenceSchema,
  deleteSession: sessionReferenceSchema,
  deleteAccount: z.strictObject({}),
  validateStoreTransaction: z.strictObject({
    receipt: receiptSchema,
    /** Allows moving the purchase from another account. */
    isRestore: z.boolean(),
  }),
};

export type RequestCodeResponse =
  | { status: 'sent' }
  /** A code that is still valid was sent less than CODE_RESEND_DELAY_SEC ago. */
  | { status: 'already_sent'; retryAfterSec: number }
  | { status: 'rate_limited'; retryAfterSec: number };

export type CodeRefusal =
  | { status: 'wrong_code'; remainingAttempts: number }
  /** The code has expired, was used, or was never requested. */
  | { status: 'expired' }
  | { status: 'too_many_attempts' };

export type VerifyCodeResponse =
  | { status: 'verified'; customToken: string; user: User; isNewUser: boolean }
  | CodeRefusal;

export interface SyncResponse {
  /** The current user, after the request's changes. */
  user: User;
  goal: Goal | null;
  /** One page of the records changed since the request's cursor. */
  draws: DailyDraw[];
  sessions: Session[];
  deletedSessionIds: string[];
  /** Dates of the request's draws that were not stored, because the date is out of range. */
  refusedDrawDates: string[];
  cursor: string | null;
  hasMore: boolean;
}

export type UploadUrlResponse =
  /** The PUT request must repeat `headers` exactly. */
  | { status: 'created'; url: string; headers: Record<string, string> }
  | { status: 'deleted' };

export type DownloadUrlResponse =
  /** `kind` is `audio` for a video session whose video is not uploaded yet. */
  | { status: 'found'; url: string; kind: MediaKind }
  | { status: 'not_found' }
  | { status: 'pro_required' };

export type AnalyseResponse =
  | { status: 'scored'; session: Session; feedback: Feedback }
  /** `session.failureReason` gives the cause. A new call retries, unless it is a RejectionReason. */
  | { status: 'failed'; session: Session }
  /** Another call holds the lease. */
  | { status: 'in_progress'; retryAfterSec: number }
  | { status: 'consent_required' }
  /** The file of `sourceKind` is not in the bucket and must be uploaded again. */
  | { status: 'media_missing' }
  | { status: 'deleted' };

export type FeedbackResponse =
  { status: 'found'; feedback: Feedback } | { status: 'not_found' };

export type StoreTransactionResponse =
  /** `subscription` covers every purchase of the account. */
  | { status: 'verified'; subscription: Subscription }
  /** The purchase is recorded, but belongs to another account. */
  | { status: 'other_account' }
  /** The store has not received the payment yet. */
  | { status: 'pending' }
  | { status: 'invalid' };

interface Responses {
  requestCode: RequestCodeResponse;
  verifyCode: VerifyCodeResponse;
  syncAccount: SyncResponse;
  createUploadUrl: UploadUrlResponse;
  createDownloadUrl: DownloadUrlResponse;
  analyseSession: AnalyseResponse;
  getFeedback: FeedbackResponse;
  deleteSession: { status: 'deleted' };
  deleteAccount: { status: 'deleted' };
  validateStoreTransaction: StoreTransactionResponse;
}

export type CallableName = keyof typeof requestSchemas;
export type ApiRequest<Name extends CallableName> = z.output<
  (typeof requestSchemas)[Name]
>;
export type ApiResponse<Name extends CallableName> = Responses[Name];
