import {
  type DocumentReference,
  Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { type EpochMs, MS_PER_HOUR } from 'domain/calendar';

import type { RateLimitDocument } from './documents';

export interface RateLimit {
  reference: DocumentReference<RateLimitDocument>;
  maxRequestsPerHour: number;
}

interface RateWindow {
  /** The time until the next request is allowed; 0 when it is allowed now. */
  waitMs: number;
  addRequest(): void;
  /** Reverts an `addRequest` that was made with the same `now`. */
  removeRequest(): void;
}

/** Reads the requests within an hour of `now`. A concurrent request can have a later time. */
export async function readRateWindow(
  transaction: Transaction,
  { reference, maxRequestsPerHour }: RateLimit,
  now: EpochMs,
): Promise<RateWindow> {
  const document = (await transaction.get(reference)).data();
  const requestTimes = (document?.requestTimes ?? []).filter(
    time => Math.abs(now - time) < MS_PER_HOUR,
  );
  const limitingTime = requestTimes.at(-maxRequestsPerHour);

  function saveRequestTimes(times: EpochMs[]) {
    transaction.set(reference, {
      requestTimes: times,
      deleteAfter: Timestamp.fromMillis(now + MS_PER_HOUR),
    });
  }

  return {
    waitMs: limitingTime === undefined ? 0 : limitingTime + MS_PER_HOUR - now,
    addRequest: () => saveRequestTimes([...requestTimes, now]),
    removeRequest() {
      const requestIndex = requestTimes.indexOf(now);
      saveRequestTimes(
        requestTimes.filter((_, index) => index !== requestIndex),
      );
    },
  };
}

/** Counts one request, or throws `resource-exhausted` at the limit. */
export async function enforceRateLimit(
  transaction: Transaction,
  rateLimit: RateLimit,
  now: EpochMs,
): Promise<void> {
  const rateWindow = await readRateWindow(transaction, rateLimit, now);
  if (rateWindow.waitMs > 0) {
    throw new HttpsError(
      'resource-exhausted',
      `The limit is ${rateLimit.maxRequestsPerHour} requests per hour.`,
    );
  }
  rateWindow.addRequest();
}
