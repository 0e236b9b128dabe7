import { createNewAccount } from 'dev/seed/createSeedAccount';
import type {
  ApiRequest,
  RequestCodeResponse,
  VerifyCodeResponse,
} from 'domain/api';
import { type EpochMs, MS_PER_MINUTE, MS_PER_SECOND } from 'domain/calendar';
import {
  CODE_LIFETIME_MINUTES,
  CODE_RESEND_DELAY_SEC,
  MAX_CODE_ATTEMPTS,
} from 'domain/signIn';
import type { Clock } from 'services/clock/Clock';

import { createServerAccount, type ServerAccount } from './ServerAccount';

/** The code that the in-memory server issues to every address. */
export const SIGN_IN_CODE = '482913';

interface IssuedCode {
  sentAt: EpochMs;
  remainingAttempts: number;
}

export function createSignInHandlers(
  accounts: Map<string, ServerAccount>,
  clock: Clock,
) {
  const issuedCodes = new Map<string, IssuedCode>();
  let newUserCount = 0;

  function requestCode({
    email,
  }: ApiRequest<'requestCode'>): RequestCodeResponse {
    const issued = issuedCodes.get(email);
    const elapsedSec = (clock.now() - (issued?.sentAt ?? 0)) / MS_PER_SECOND;
    const retryAfterSec = Math.ceil(CODE_RESEND_DELAY_SEC - elapsedSec);
    if (issued && retryAfterSec > 0) {
      return {
        status: issued.remainingAttempts > 0 ? 'already_sent' : 'rate_limited',
        retryAfterSec,
      };
    }
    issuedCodes.set(email, {
      sentAt: clock.now(),
      remainingAttempts: MAX_CODE_ATTEMPTS,
    });
    return { status: 'sent' };
  }

  function registerAccount(email: string): ServerAccount {
    newUserCount += 1;
    const id = `new-user-${newUserCount}`;
    const account = createServerAccount(
      createNewAccount({ id, email, createdAt: clock.now() }),
    );
    accounts.set(id, account);
    return account;
  }

  function verifyCode({
    email,
    code,
  }: ApiRequest<'verifyCode'>): VerifyCodeResponse {
    const issued = issuedCodes.get(email);
    if (
      !issued ||
      clock.now() >= issued.sentAt + CODE_LIFETIME_MINUTES * MS_PER_MINUTE
    ) {
      return { status: 'expired' };
    }
    if (code !== SIGN_IN_CODE) {
      issued.remainingAttempts -= 1;
    }
    if (issued.remainingAttempts <= 0) {
      return { status: 'too_many_attempts' };
    }
    if (code !== SIGN_IN_CODE) {
      return {
        status: 'wrong_code',
        remainingAttempts: issued.remainingAttempts,
      };
    }

    issuedCodes.delete(email);
    const existingAccount = [...accounts.values()].find(
      account => account.user.email === email,
    );
    const { user } = existingAccount ?? registerAccount(email);
    return {
      status: 'verified',
      customToken: user.id,
      user,
      isNewUser: !existingAccount,
    };
  }

  return { requestCode, verifyCode };
}
