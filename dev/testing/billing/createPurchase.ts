import type { BillingPeriod, Purchase } from 'functions/src/billing/purchase';

/** Returns a paid purchase whose period lasts from 100 to 200. */
export function createPurchase(
  periodChanges: Partial<BillingPeriod> = {},
  changes: Partial<Purchase> = {},
): Purchase {
  return {
    id: 'purchase-1',
    period: {
      startedAt: 100,
      expiresAt: 200,
      revokedAt: null,
      isTrial: false,
      reportedAt: 100,
      ...periodChanges,
    },
    renewal: null,
    buyer: null,
    playToken: null,
    ...changes,
  };
}
