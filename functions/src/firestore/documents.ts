import type { Timestamp } from 'firebase-admin/firestore';

import type { CalendarDate, EpochMs } from 'domain/calendar';
import type { DailyDraw } from 'domain/draw';
import type { Goal } from 'domain/goal';
import type { Session } from 'domain/session';
import { timeZoneSchema } from 'domain/timeZone';
import type { User } from 'domain/user';

export interface UserDocument extends User {
  /** The highest `revision` among the account's draws and sessions. */
  lastRevision: number;
  updatedAt: Timestamp;
}

export interface GoalDocument extends Goal {
  updatedAt: Timestamp;
}

/** A document that phones pull in pages. */
export interface SyncedDocument {
  /** Unique within the account, and increasing in commit order. */
  revision: number;
}

export type DrawDocument = DailyDraw & SyncedDocument;

/** The exclusive right to analyse a session. It also reserves one unit of the date's quota. */
export interface Lease {
  id: string;
  expiresAt: EpochMs;
  /** The UTC date whose `transcriptionCount` includes this analysis. */
  transcriptionDate: CalendarDate;
}

export interface StoredSession extends Session {
  /** Present while `status` is `analysing`. */
  lease?: Lease;
}

export interface Tombstone {
  id: string;
  status: 'deleted';
}

export type SessionDocument = (StoredSession | Tombstone) & SyncedDocument;

export interface UsageDocument {
  /** Scores stored for sessions of this date, including deleted sessions. */
  scoredCount?: number;
  /** Transcriptions completed or in progress on this UTC date. */
  transcriptionCount?: number;
}

export interface SignInDocument {
  /** The start of the resend delay; null after a failed send. */
  requestedAt: EpochMs | null;
  /** The latest code that the mail server accepted. */
  code?: { hash: string; expiresAt: EpochMs; attemptCount: number };
  deleteAfter: Timestamp;
}

export interface RateLimitDocument {
  requestTimes: EpochMs[];
  deleteAfter: Timestamp;
}

/** Every run of the scheduled cleanup purges the account, until the first run after `dueAt`. */
export interface AccountCleanup {
  dueAt: EpochMs;
}

/** The first run of the scheduled cleanup after `dueAt` deletes the objects. */
export interface MediaCleanup {
  objectPrefix: string;
  dueAt: EpochMs;
}

export function toUser(document: UserDocument): User {
  return {
    id: document.id,
    email: document.email,
    createdAt: document.createdAt,
    // The security rules can check only the format of a zone that the owner writes.
    timezone: timeZoneSchema.catch('UTC').parse(document.timezone),
    walkthroughDone: document.walkthroughDone,
    walkthroughStep: document.walkthroughStep,
    reminderTime: document.reminderTime,
    aiConsentAt: document.aiConsentAt,
    proStatus: document.proStatus,
    proExpiresAt: document.proExpiresAt,
    proWillRenew: document.proWillRenew,
  };
}

export function toGoal({ scenarios, focusSkill }: GoalDocument): Goal {
  return { scenarios, focusSkill };
}

export function toDraw(document: DrawDocument): DailyDraw {
  return {
    date: document.date,
    challengeId: document.challengeId,
    spunAt: document.spunAt,
    completed: document.completed,
    savedSessionIds: document.savedSessionIds,
    rejectedSessionIds: document.rejectedSessionIds,
  };
}

export function toSession(document: StoredSession): Session {
  return {
    id: document.id,
    challengeId: document.challengeId,
    date: document.date,
    mediaKind: document.mediaKind,
    durationSec: document.durationSec,
    createdAt: document.createdAt,
    status: document.status,
    receivedAt: document.receivedAt,
    failureReason: document.failureReason,
    scores: document.scores,
    fillerTotal: document.fillerTotal,
  };
}
