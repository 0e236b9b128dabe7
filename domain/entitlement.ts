import { type EpochMs, MS_PER_DAY } from './calendar';
import { type Feedback, removeProFields } from './feedback';
import type { Session } from './session';
import { toCalendarDate } from './timeZone';
import type { Profile, ProStatus, Subscription } from './user';

/** The features that open the Paywall. */
export type ProFeature =
  'feedbackDetail' | 'extraPractice' | 'trends' | 'replay' | 'proChallenges';

const FREE_SESSIONS_PER_DATE = 1;
export const PRO_SESSIONS_PER_DATE = 20;
const QUEUED_SESSION_GRACE_MS = 7 * MS_PER_DAY;

type SessionTimes = Pick<Session, 'date' | 'createdAt' | 'receivedAt'>;

/** Returns the status at `now`: a stored trial or subscription ends at `proExpiresAt`, offline too. */
export function getProStatus(
  { proStatus, proExpiresAt }: Subscription,
  now: EpochMs,
): ProStatus {
  if (proStatus === 'none') {
    return 'none';
  }
  return proExpiresAt !== null && now < proExpiresAt ? proStatus : 'expired';
}

/** Gates trends, Pro challenges on the wheel and starting extra practice. */
export function isProActive(subscription: Subscription, now: EpochMs): boolean {
  const status = getProStatus(subscription, now);
  return status === 'trial' || status === 'active';
}

/**
 * Gates the feedback detail, quota, Pro challenge and replay of one session. After
 * expiry it holds for sessions created before `proExpiresAt` that reached the server
 * within 7 days of it, which also bounds the effect of a backdated `createdAt`.
 */
export function isProSession(
  subscription: Subscription,
  session: SessionTimes,
  now: EpochMs,
): boolean {
  const { proExpiresAt } = subscription;
  return (
    isProActive(subscription, now) ||
    (proExpiresAt !== null &&
      session.createdAt < proExpiresAt &&
      (session.receivedAt ?? now) < proExpiresAt + QUEUED_SESSION_GRACE_MS)
  );
}

/** Returns `feedback` without the Pro fields that `subscription` does not cover. */
export function redactFeedback(
  feedback: Feedback,
  subscription: Subscription,
  session: SessionTimes,
  now: EpochMs,
): Feedback {
  return isProSession(subscription, session, now)
    ? feedback
    : removeProFields(feedback);
}

/** Gates local and remote replay. A session dated or recorded today is free. */
export function canReplaySession(
  user: Subscription & Pick<Profile, 'timezone'>,
  session: SessionTimes,
  now: EpochMs,
): boolean {
  const today = toCalendarDate(now, user.timezone);
  return (
    isProSession(user, session, now) ||
    session.date >= today ||
    toCalendarDate(session.createdAt, user.timezone) === today
  );
}

export function getSessionQuota(isPro: boolean): number {
  return isPro ? PRO_SESSIONS_PER_DATE : FREE_SESSIONS_PER_DATE;
}
