import { type EpochMs, MS_PER_DAY } from 'domain/calendar';

import type { Binding } from './binding';
import { calculateAccessEnd, type Purchase } from './purchase';

/** Play accepts a purchase token until 60 days after its subscription expired. */
const PLAY_TOKEN_LIFETIME_MS = 60 * MS_PER_DAY;

export interface PurchaseDocument {
  purchase: Purchase;
  binding: Binding | null;
  /** The daily re-check queries Play for the purchase until this time. */
  recheckUntil: EpochMs | null;
}

/** An unbound purchase holds no token, because the stores keep reporting those of a deleted account. */
export function createPurchaseDocument(
  purchase: Purchase,
  binding: Binding | null,
): PurchaseDocument {
  if (binding === null) {
    return {
      purchase: { ...purchase, buyer: null, playToken: null },
      binding,
      recheckUntil: null,
    };
  }
  return {
    purchase,
    binding,
    recheckUntil: purchase.playToken
      ? calculateAccessEnd(purchase) + PLAY_TOKEN_LIFETIME_MS
      : null,
  };
}
