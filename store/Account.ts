import type { StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from 'domain/calendar';
import type { Challenge } from 'domain/challenge';
import type { DailyDraw } from 'domain/draw';
import type { Feedback } from 'domain/feedback';
import type { Goal } from 'domain/goal';
import type { MediaKind } from 'domain/media';
import type { Profile, Subscription } from 'domain/user';

import type { AccountState, Draft } from './AccountState';

export interface DraftOptions {
  date: CalendarDate;
  challengeId: string;
  mediaKind: MediaKind;
  replacedSessionId: string | null;
}

export type FeedbackResult =
  | { status: 'found'; feedback: Feedback }
  /** Not cached on this phone, and the server is unreachable. */
  | { status: 'offline' }
  | { status: 'not_found' };

export type ReplaySource =
  | { status: 'found'; uri: string; kind: MediaKind }
  | { status: 'offline' }
  | { status: 'not_found' }
  | { status: 'pro_required' };

/**
 * Each mutation updates the state at once, resolves when the change is persisted,
 * rejects when storage fails, and never waits for the server.
 */
export interface AccountActions {
  updateProfile(changes: Partial<Profile>): Promise<void>;
  saveGoal(goal: Goal): Promise<void>;
  /** Stores the subscription from a server response. */
  saveSubscription(subscription: Subscription): Promise<void>;
  /** Draws one of `segments` for today, or returns today's existing draw. */
  spinWheel(segments: readonly Challenge[]): Promise<DailyDraw>;

  /** Replaces any draft with a new one, whose `file` the recorder then writes. */
  createDraft(options: DraftOptions): Promise<Draft>;
  /** Keeps an interrupted recording as a draft. */
  keepDraft(draft: Draft, durationSec: number): Promise<void>;
  /** Turns `draft` into a `recorded` session, completes its draw and starts the upload. */
  saveRecording(draft: Draft, durationSec: number): Promise<void>;
  discardDraft(draft: Draft): Promise<void>;

  /** Queues a failed session for analysis again. */
  retrySession(sessionId: string): Promise<void>;
  deleteSession(sessionId: string): Promise<void>;
  /** Reads the cache only, without Pro fields that the user has no right to. */
  readCachedFeedback(sessionId: string): Promise<Feedback | null>;
  /** Reads the cache, and asks the server if it is empty or lacks Pro fields that the user may see. */
  loadFeedback(sessionId: string): Promise<FeedbackResult>;
  /** Prefers the local file to a signed URL. */
  loadReplaySource(sessionId: string): Promise<ReplaySource>;

  /** Syncs and runs the upload queue without waiting for a backoff. Resolves when both are idle. */
  syncNow(): Promise<void>;
}

export interface Account {
  store: StoreApi<AccountState>;
  actions: AccountActions;
}
