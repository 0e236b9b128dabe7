export const PURCHASED_AT = Date.parse('2027-01-10T00:00:00Z');
export const NOW = Date.parse('2027-01-14T00:00:00Z');
export const EXPIRES_AT = Date.parse('2027-02-10T00:00:00Z');

// Each payload describes a monthly subscription from PURCHASED_AT to EXPIRES_AT.

export const APP_STORE_TRANSACTION = {
  transactionId: '2000000001',
  originalTransactionId: '2000000001',
  bundleId: 'com.spokecoach.app',
  productId: 'spoke.pro.monthly',
  type: 'Auto-Renewable Subscription',
  environment: 'Production',
  transactionReason: 'PURCHASE',
  originalPurchaseDate: PURCHASED_AT,
  purchaseDate: PURCHASED_AT,
  expiresDate: EXPIRES_AT,
  signedDate: PURCHASED_AT,
};

export const APP_STORE_RENEWAL_INFO = {
  originalTransactionId: '2000000001',
  productId: 'spoke.pro.monthly',
  environment: 'Production',
  autoRenewStatus: 1,
  signedDate: PURCHASED_AT,
};

export const APP_STORE_NOTIFICATION_DATA = {
  appAppleId: 1234567890,
  bundleId: 'com.spokecoach.app',
  environment: 'Production',
};

export function createPlaySubscription(
  changes: object = {},
  lineItemChanges: object = {},
) {
  return {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    startTime: new Date(PURCHASED_AT).toISOString(),
    lineItems: [
      {
        productId: 'spoke.pro.monthly',
        expiryTime: new Date(EXPIRES_AT).toISOString(),
        autoRenewingPlan: { autoRenewEnabled: true },
        offerPhase: { basePrice: {} },
        ...lineItemChanges,
      },
    ],
    ...changes,
  };
}

export const REFUNDED_AT = Date.parse('2027-01-12T00:00:00Z');
export const RENEWED_UNTIL = Date.parse('2027-03-10T00:00:00Z');

/** Changes to APP_STORE_TRANSACTION. */
export const APP_STORE_REFUND = {
  revocationDate: REFUNDED_AT,
  signedDate: REFUNDED_AT,
};

/** Changes to APP_STORE_TRANSACTION. */
export const APP_STORE_RENEWAL = {
  transactionId: '2000000002',
  transactionReason: 'RENEWAL',
  purchaseDate: EXPIRES_AT,
  expiresDate: RENEWED_UNTIL,
  signedDate: EXPIRES_AT,
};
