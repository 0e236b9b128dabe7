import type { RequestCodeResponse } from 'domain/api';
import { type EpochMs, MS_PER_SECOND } from 'domain/calendar';
import { CODE_RESEND_DELAY_SEC } from 'domain/signIn';

/** Returns the earliest time at which the server sends another code. */
export function calculateResendAt(
  response: RequestCodeResponse,
  now: EpochMs,
): EpochMs {
  const delaySec =
    response.status === 'sent' ? CODE_RESEND_DELAY_SEC : response.retryAfterSec;
  return now + delaySec * MS_PER_SECOND;
}
