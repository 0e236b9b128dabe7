import { timingSafeEqual } from 'node:crypto';

import type { ApiRequest, CodeRefusal, VerifyCodeResponse } from 'domain/api';
import { MAX_CODE_ATTEMPTS } from 'domain/signIn';

import {
  findOrCreateUser,
  type SignedInUser,
} from '../account/findOrCreateUser';
import type { Caller } from '../Caller';
import type { ServerServices } from '../ServerServices';
import { getSignInReference, hashCode } from './signInRecords';

/** Checks and consumes the code in one transaction, so concurrent calls share its attempts. */
function redeemCode(
  services: ServerServices,
  { email, code }: ApiRequest<'verifyCode'>,
): Promise<CodeRefusal | ({ status: 'verified' } & SignedInUser)> {
  const { clock, firestore, hashKey } = services;
  const reference = getSignInReference(services, email);
  const hash = hashCode(hashKey, email, code);

  return firestore.runTransaction(async transaction => {
    const storedCode = (await transaction.get(reference)).data()?.code;
    if (!storedCode || storedCode.expiresAt <= clock.now()) {
      return { status: 'expired' };
    }
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPTS) {
      return { status: 'too_many_attempts' };
    }

    if (!timingSafeEqual(Buffer.from(hash), Buffer.from(storedCode.hash))) {
      const attemptCount = storedCode.attemptCount + 1;
      transaction.update(reference, { 'code.attemptCount': attemptCount });
      const remainingAttempts = MAX_CODE_ATTEMPTS - attemptCount;
      return remainingAttempts > 0
        ? { status: 'wrong_code', remainingAttempts }
        : { status: 'too_many_attempts' };
    }

    const signedInUser = await findOrCreateUser(services, transaction, email);
    transaction.delete(reference);
    return { status: 'verified', ...signedInUser };
  });
}

export async function verifyCode(
  services: ServerServices,
  _caller: Caller,
  request: ApiRequest<'verifyCode'>,
): Promise<VerifyCodeResponse> {
  const result = await redeemCode(services, request);
  if (result.status !== 'verified') {
    return result;
  }
  // Firebase Authentication creates its user at the first sign-in with this token.
  const customToken = await services.auth.createCustomToken(result.user.id);
  return { ...result, customToken };
}
