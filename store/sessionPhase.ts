import {
  isRejectionReason,
  isUnscoredReason,
  type Session,
} from 'domain/session';

import type { AccountState } from './AccountState';
import { selectHasConsent } from './selectors';

/** What a screen shows for a session. */
export type SessionPhase =
  | 'consent_required'
  /** Queued, with no connection to the server. */
  | 'offline'
  /** Queued or uploading. */
  | 'uploading'
  | 'analysing'
  | 'scored'
  /** `failureReason` is a RejectionReason: only a retake helps. */
  | 'rejected'
  /** The plan does not cover the session: "Saved, not scored". */
  | 'unscored'
  /** A retry can succeed. */
  | 'failed';

export function selectSessionPhase(
  state: AccountState,
  { status, failureReason }: Session,
): SessionPhase {
  if (status === 'scored') {
    return 'scored';
  }
  if (status === 'failed') {
    if (isRejectionReason(failureReason)) {
      return 'rejected';
    }
    return isUnscoredReason(failureReason) ? 'unscored' : 'failed';
  }
  if (!selectHasConsent(state)) {
    return 'consent_required';
  }
  if (!state.isOnline || (status === 'recorded' && state.isServerUnreachable)) {
    return 'offline';
  }
  return status === 'analysing' ? 'analysing' : 'uploading';
}
