import { z } from 'zod';

import { APP_IDENTIFIER, isProProduct } from 'domain/billing';

import type { Buyer, Purchase } from '../purchase';
import { createPurchaseId } from '../purchaseId';
import type { InvalidReceipt, VerifiedReceipt } from '../StoreVerifier';
import { verifySignedPayload } from './verifySignedPayload';

const timestampSchema = z.number().transform(Math.floor);

const subscriptionPayloadSchema = z.object({
  // App Review and TestFlight send sandbox purchases to the production server.
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string(),
  signedDate: timestampSchema,
});

// `isUpgraded` is not read: the transaction of the new plan has the same
// `originalTransactionId` and a later `purchaseDate`, so it wins the merge.
const transactionSchema = subscriptionPayloadSchema.extend({
  bundleId: z.string(),
  productId: z.string(),
  originalPurchaseDate: timestampSchema,
  purchaseDate: timestampSchema,
  expiresDate: timestampSchema,
  revocationDate: timestampSchema.optional(),
  offerDiscountType: z.string().optional(),
  transactionReason: z.string().optional(),
  appAccountToken: z.string().toLowerCase().optional(),
});
type Transaction = z.output<typeof transactionSchema>;

const renewalInfoSchema = subscriptionPayloadSchema.extend({
  autoRenewStatus: z.number(),
  gracePeriodExpiresDate: timestampSchema.optional(),
});
type RenewalInfo = z.output<typeof renewalInfoSchema>;

function getPurchaseId(payload: Transaction | RenewalInfo): string {
  return createPurchaseId(
    'app_store',
    payload.environment,
    payload.originalTransactionId,
  );
}

function getBuyer(transaction: Transaction): Buyer | null {
  if (!transaction.appAccountToken) {
    return null;
  }
  // An automatic renewal repeats the token without any action by that account.
  return {
    accountToken: transaction.appAccountToken,
    purchasedAt:
      transaction.transactionReason === 'PURCHASE'
        ? transaction.purchaseDate
        : transaction.originalPurchaseDate,
  };
}

function createPurchase(
  transaction: Transaction,
  renewalInfo: RenewalInfo | null,
): Purchase {
  return {
    id: getPurchaseId(transaction),
    period: {
      startedAt: transaction.purchaseDate,
      expiresAt: transaction.expiresDate,
      revokedAt: transaction.revocationDate ?? null,
      isTrial: transaction.offerDiscountType === 'FREE_TRIAL',
      reportedAt: transaction.signedDate,
    },
    renewal: renewalInfo && {
      willRenew: renewalInfo.autoRenewStatus === 1,
      graceExpiresAt: renewalInfo.gracePeriodExpiresDate ?? null,
      reportedAt: renewalInfo.signedDate,
    },
    buyer: getBuyer(transaction),
    playToken: null,
  };
}

export async function verifyAppStoreReceipt(
  receipt: { signedTransaction: string; signedRenewalInfo: string | null },
  rootFingerprint: string,
): Promise<VerifiedReceipt | InvalidReceipt> {
  const transactionResult = await verifySignedPayload(
    receipt.signedTransaction,
    transactionSchema,
    rootFingerprint,
  );
  if (transactionResult.status === 'invalid') {
    return transactionResult;
  }
  const transaction = transactionResult.payload;
  if (transaction.bundleId !== APP_IDENTIFIER) {
    return { status: 'invalid', reason: 'wrong_app' };
  }
  if (!isProProduct(transaction.productId)) {
    return { status: 'invalid', reason: 'unknown_product' };
  }
  if (receipt.signedRenewalInfo === null) {
    return { status: 'verified', purchase: createPurchase(transaction, null) };
  }

  const renewalResult = await verifySignedPayload(
    receipt.signedRenewalInfo,
    renewalInfoSchema,
    rootFingerprint,
  );
  if (renewalResult.status === 'invalid') {
    return renewalResult;
  }
  // Renewal info names no app, and with Family Sharing StoreKit can return that of another purchase.
  const isSamePurchase =
    getPurchaseId(renewalResult.payload) === getPurchaseId(transaction);
  return {
    status: 'verified',
    purchase: createPurchase(
      transaction,
      isSamePurchase ? renewalResult.payload : null,
    ),
  };
}
