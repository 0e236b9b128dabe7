import { createAccountToken } from 'domain/billing';
import type { EpochMs } from 'domain/calendar';

import { calculateAccessEnd, type Purchase } from './purchase';

/** Names the one account that a purchase gives Pro to. */
export interface Binding {
  uid: string;
  boundAt: EpochMs;
}

/** A signed-in account that presents the receipt of a purchase. */
export interface Claim {
  uid: string;
  isRestore: boolean;
}

function isClaimAllowed(
  purchase: Purchase,
  binding: Binding | null,
  claim: Claim,
  now: EpochMs,
): boolean {
  if (claim.isRestore && now < calculateAccessEnd(purchase)) {
    return true;
  }
  const { buyer } = purchase;
  if (buyer === null) {
    return binding === null;
  }
  // The App Store reuses the purchase id when an Apple Account subscribes again,
  // so a payment made after `boundAt` moves the purchase to its buyer.
  return (
    buyer.accountToken === createAccountToken(claim.uid) &&
    (binding === null || buyer.purchasedAt > binding.boundAt)
  );
}

/** Returns the binding of `purchase` after `claim`. */
export function applyClaim(
  purchase: Purchase,
  binding: Binding | null,
  claim: Claim,
  now: EpochMs,
): Binding | null {
  return binding?.uid !== claim.uid &&
    isClaimAllowed(purchase, binding, claim, now)
    ? { uid: claim.uid, boundAt: now }
    : binding;
}
