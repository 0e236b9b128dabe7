import type { EpochMs } from './calendar';
import type { Challenge } from './challenge';
import { isValidPracticeDate } from './dateValidity';
import { isProSession } from './entitlement';
import type { FailureReason, Session } from './session';
import type { User } from './user';

/** Returns why the server does not analyse `session`, whatever its quota; otherwise null. */
export function findRefusalReason(
  user: User,
  session: Session,
  { proOnly }: Pick<Challenge, 'proOnly'>,
  now: EpochMs,
): FailureReason | null {
  if (!isValidPracticeDate(session.date, user.createdAt, now)) {
    return 'invalid_date';
  }
  return proOnly && !isProSession(user, session, now) ? 'pro_required' : null;
}
