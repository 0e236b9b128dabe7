import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { ApiRequest, RequestCodeResponse } from 'domain/api';
import { MS_PER_MINUTE } from 'domain/calendar';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from 'domain/signIn';

import type { Caller } from '../Caller';
import type { ServerServices } from '../ServerServices';
import { composeCodeMessage } from './composeCodeMessage';
import { getClientNetwork } from './getClientNetwork';
import { cancelSend, reserveSend } from './sendReservation';
import { getSignInReference, hashCode } from './signInRecords';

function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Mails a sign-in code. It reads no account, so the response cannot reveal whether one exists. */
export async function requestCode(
  services: ServerServices,
  caller: Caller,
  { email }: ApiRequest<'requestCode'>,
): Promise<RequestCodeResponse> {
  const now = services.clock.now();
  const network = getClientNetwork(caller.forwardedFor);
  const refusal = await reserveSend(services, { email, network, now });
  if (refusal) {
    return refusal;
  }

  const code = generateCode();
  const hash = hashCode(services.hashKey, email, code);
  const expiresAt = now + CODE_LIFETIME_MINUTES * MS_PER_MINUTE;
  try {
    await services.mailer.sendMail(composeCodeMessage(email, code));
    // A failed send does not count for the address, so its code must never become guessable.
    await getSignInReference(services, email).set({
      requestedAt: now,
      code: { hash, expiresAt, attemptCount: 0 },
      deleteAfter: Timestamp.fromMillis(expiresAt),
    });
  } catch (error) {
    await cancelSend(services, { email, now });
    throw error;
  }
  return { status: 'sent' };
}
