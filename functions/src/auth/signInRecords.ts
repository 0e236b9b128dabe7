import { createHmac } from 'node:crypto';

import type { RateLimit } from '../firestore/rateLimit';
import { getRootReferences } from '../firestore/references';
import type { ServerServices } from '../ServerServices';

const MAX_CODES_PER_ADDRESS_PER_HOUR = 5;
/** Mobile carriers put many subscribers behind one IPv4 address. */
const MAX_CODES_PER_NETWORK_PER_HOUR = 30;

type Services = Pick<ServerServices, 'firestore' | 'hashKey'>;

function hashValues(hashKey: string, values: string[]): string {
  return createHmac('sha256', hashKey)
    .update(JSON.stringify(values))
    .digest('hex');
}

export function hashCode(hashKey: string, email: string, code: string): string {
  return hashValues(hashKey, ['code', email, code]);
}

export function getSignInReference(
  { firestore, hashKey }: Services,
  email: string,
) {
  const documentId = hashValues(hashKey, ['email', email]);
  return getRootReferences(firestore).signInCodes.doc(documentId);
}

export function getAddressRateLimit(
  { firestore, hashKey }: Services,
  email: string,
): RateLimit {
  const documentId = hashValues(hashKey, ['email', email]);
  return {
    reference: getRootReferences(firestore).rateLimits.doc(documentId),
    maxRequestsPerHour: MAX_CODES_PER_ADDRESS_PER_HOUR,
  };
}

export function getNetworkRateLimit(
  { firestore, hashKey }: Services,
  network: string,
): RateLimit {
  const documentId = hashValues(hashKey, ['network', network]);
  return {
    reference: getRootReferences(firestore).rateLimits.doc(documentId),
    maxRequestsPerHour: MAX_CODES_PER_NETWORK_PER_HOUR,
  };
}
