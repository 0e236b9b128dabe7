import { z } from 'zod';

import type { Receipt } from 'domain/billing';
import type {
  InvalidReceipt,
  VerifiedReceipt,
} from 'functions/src/billing/StoreVerifier';

const RECEIPT_PREFIX = 'fake:';

const fakePurchaseSchema = z.object({
  id: z.string(),
  startedAt: z.number(),
  expiresAt: z.number(),
  isTrial: z.boolean(),
  willRenew: z.boolean(),
  accountToken: z.string().nullable(),
});
export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** The receipt is unsigned, so the production verifier refuses it. */
export function createFakeReceipt(purchase: FakePurchase): Receipt {
  return {
    store: 'app_store',
    signedTransaction: RECEIPT_PREFIX + JSON.stringify(purchase),
    signedRenewalInfo: null,
  };
}

export function verifyFakeReceipt(
  receipt: Receipt,
): VerifiedReceipt | InvalidReceipt {
  if (
    receipt.store !== 'app_store' ||
    !receipt.signedTransaction.startsWith(RECEIPT_PREFIX)
  ) {
    return { status: 'invalid', reason: 'malformed' };
  }
  const { id, startedAt, expiresAt, isTrial, willRenew, accountToken } =
    fakePurchaseSchema.parse(
      JSON.parse(receipt.signedTransaction.slice(RECEIPT_PREFIX.length)),
    );
  const reportedAt = startedAt;
  return {
    status: 'verified',
    purchase: {
      id,
      period: { startedAt, expiresAt, revokedAt: null, isTrial, reportedAt },
      renewal: { willRenew, graceExpiresAt: null, reportedAt },
      buyer: accountToken ? { accountToken, purchasedAt: startedAt } : null,
      playToken: null,
    },
  };
}
