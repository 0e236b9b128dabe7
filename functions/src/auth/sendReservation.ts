import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { RequestCodeResponse } from 'domain/api';
import { type EpochMs, MS_PER_HOUR, MS_PER_SECOND } from 'domain/calendar';
import { CODE_RESEND_DELAY_SEC, MAX_CODE_ATTEMPTS } from 'domain/signIn';

import { readRateWindow } from '../firestore/rateLimit';
import type { ServerServices } from '../ServerServices';
import {
  getAddressRateLimit,
  getNetworkRateLimit,
  getSignInReference,
} from './signInRecords';

const RESEND_DELAY_MS = CODE_RESEND_DELAY_SEC * MS_PER_SECOND;

interface SendRequest {
  email: string;
  network: string | null;
  now: EpochMs;
}

type SendRefusal = Exclude<RequestCodeResponse, { status: 'sent' }>;

function readRateWindows(
  services: ServerServices,
  transaction: Transaction,
  { email, network, now }: SendRequest,
) {
  const limits = [getAddressRateLimit(services, email)];
  if (network !== null) {
    limits.push(getNetworkRateLimit(services, network));
  }
  return Promise.all(
    limits.map(limit => readRateWindow(transaction, limit, now)),
  );
}

function createRefusal(
  status: SendRefusal['status'],
  waitMs: number,
): SendRefusal {
  return { status, retryAfterSec: Math.ceil(waitMs / MS_PER_SECOND) };
}

/** Counts one message against the resend delay and the hourly limits, or returns the refusal. */
export function reserveSend(
  services: ServerServices,
  request: SendRequest,
): Promise<SendRefusal | null> {
  const { email, now } = request;
  const reference = getSignInReference(services, email);

  return services.firestore.runTransaction(async transaction => {
    const signIn = (await transaction.get(reference)).data();
    const rateWindows = await readRateWindows(services, transaction, request);

    const resendWaitMs = (signIn?.requestedAt ?? 0) + RESEND_DELAY_MS - now;
    const isCodeLocked = signIn?.code?.attemptCount === MAX_CODE_ATTEMPTS;
    if (resendWaitMs > 0 && !isCodeLocked) {
      return createRefusal('already_sent', resendWaitMs);
    }
    const waitMs = Math.max(
      resendWaitMs,
      ...rateWindows.map(rateWindow => rateWindow.waitMs),
    );
    if (waitMs > 0) {
      return createRefusal('rate_limited', waitMs);
    }

    rateWindows.forEach(rateWindow => rateWindow.addRequest());
    transaction.set(reference, {
      ...signIn,
      requestedAt: now,
      deleteAfter: Timestamp.fromMillis(now + MS_PER_HOUR),
    });
    return null;
  });
}

/**
 * Reverts `reserveSend` for the address, so that a mail outage does not use up its limit.
 * The IP address keeps its count, which bounds messages to recipients that do not exist.
 */
export function cancelSend(
  services: ServerServices,
  { email, now }: Omit<SendRequest, 'network'>,
): Promise<void> {
  const reference = getSignInReference(services, email);
  const addressLimit = getAddressRateLimit(services, email);

  return services.firestore.runTransaction(async transaction => {
    const signIn = (await transaction.get(reference)).data();
    const rateWindow = await readRateWindow(transaction, addressLimit, now);

    rateWindow.removeRequest();
    if (signIn?.requestedAt === now) {
      transaction.update(reference, { requestedAt: null });
    }
  });
}
