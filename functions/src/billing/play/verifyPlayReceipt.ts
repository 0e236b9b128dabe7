import { isProProduct } from 'domain/billing';
import type { EpochMs } from 'domain/calendar';

import type { Purchase } from '../purchase';
import { createPurchaseId } from '../purchaseId';
import type { ReceiptResult } from '../StoreVerifier';
import { fetchPlaySubscription, type PlayApi } from './fetchPlaySubscription';

export interface PlayOptions extends PlayApi {
  clock: { now(): EpochMs };
}

/** The states that give access until `expiryTime`. */
const ENTITLED_STATES = [
  'SUBSCRIPTION_STATE_ACTIVE',
  'SUBSCRIPTION_STATE_IN_GRACE_PERIOD',
  'SUBSCRIPTION_STATE_CANCELED',
];

/** Its empty period starts after the token's own, so it wins every later merge. */
function createReplacedPurchase(
  purchaseToken: string,
  replacedAt: EpochMs,
): Purchase {
  return {
    id: createPurchaseId('play', purchaseToken),
    period: {
      startedAt: replacedAt,
      expiresAt: replacedAt,
      revokedAt: replacedAt,
      isTrial: false,
      reportedAt: replacedAt,
    },
    renewal: null,
    buyer: null,
    playToken: null,
  };
}

export async function verifyPlayReceipt(
  purchaseToken: string,
  options: PlayOptions,
): Promise<ReceiptResult> {
  // Read before the request, so a slow response cannot override a more recent one.
  const reportedAt = options.clock.now();
  const subscription = await fetchPlaySubscription(purchaseToken, options);
  if (subscription?.subscriptionState === 'SUBSCRIPTION_STATE_PENDING') {
    return { status: 'pending' };
  }
  // A pending purchase that was cancelled has no `startTime`.
  if (!subscription?.startTime) {
    return { status: 'invalid', reason: 'unknown_purchase' };
  }
  const lineItem = subscription.lineItems.find(({ productId }) =>
    isProProduct(productId),
  );
  if (!lineItem?.expiryTime) {
    return { status: 'invalid', reason: 'unknown_product' };
  }

  const { linkedPurchaseToken, startTime, subscriptionState } = subscription;
  const accountToken =
    subscription.externalAccountIdentifiers?.obfuscatedExternalAccountId;
  return {
    status: 'verified',
    purchase: {
      id: createPurchaseId('play', purchaseToken),
      period: {
        startedAt: startTime,
        expiresAt: lineItem.expiryTime,
        revokedAt: ENTITLED_STATES.includes(subscriptionState)
          ? null
          : reportedAt,
        isTrial: Boolean(lineItem.offerPhase?.freeTrial),
        reportedAt,
      },
      renewal: {
        willRenew: lineItem.autoRenewingPlan?.autoRenewEnabled ?? false,
        // Play extends `expiryTime` during a grace period.
        graceExpiresAt: null,
        reportedAt,
      },
      buyer: accountToken ? { accountToken, purchasedAt: startTime } : null,
      playToken: purchaseToken,
    },
    replacedPurchase: linkedPurchaseToken
      ? createReplacedPurchase(linkedPurchaseToken, startTime)
      : undefined,
  };
}
