import { createAppStoreSigner } from 'dev/testing/billing/createAppStoreSigner';
import {
  APP_STORE_REFUND,
  APP_STORE_RENEWAL_INFO,
  APP_STORE_TRANSACTION,
  EXPIRES_AT,
  NOW,
  PURCHASED_AT,
  REFUNDED_AT,
} from 'dev/testing/billing/storePayloads';

import { calculateSubscription, mergePurchases } from '../purchase';
import { verifyAppStoreReceipt } from './verifyAppStoreReceipt';

const GRACE_EXPIRES_AT = Date.parse('2027-02-26');

let signer;

beforeAll(async () => {
  signer = await createAppStoreSigner();
});

async function verifyReceipt(transactionChanges, renewalChanges) {
  const receipt = {
    signedTransaction: await signer.signPayload({
      ...APP_STORE_TRANSACTION,
      ...transactionChanges,
    }),
    signedRenewalInfo: renewalChanges
      ? await signer.signPayload({
          ...APP_STORE_RENEWAL_INFO,
          ...renewalChanges,
        })
      : null,
  };
  return verifyAppStoreReceipt(receipt, signer.rootFingerprint);
}

describe('verifyAppStoreReceipt', () => {
  it.each([
    ['a valid', 'active', {}, EXPIRES_AT],
    ['a sandbox', 'active', { environment: 'Sandbox' }, EXPIRES_AT],
    ['a free trial', 'trial', { offerDiscountType: 'FREE_TRIAL' }, EXPIRES_AT],
    ['an expired', 'expired', { expiresDate: NOW }, NOW],
    ['a refunded', 'expired', APP_STORE_REFUND, REFUNDED_AT],
  ])(
    'gives %s transaction the status %s',
    async (_, proStatus, changes, proExpiresAt) => {
      const { purchase } = await verifyReceipt(changes);

      expect(calculateSubscription([purchase], NOW)).toMatchObject({
        proStatus,
        proExpiresAt,
      });
    },
  );

  it('keeps a refund when the earlier transaction is replayed', async () => {
    const refund = await verifyReceipt(APP_STORE_REFUND);
    const replay = await verifyReceipt({});

    const purchase = mergePurchases(refund.purchase, replay.purchase);

    expect(calculateSubscription([purchase], NOW).proStatus).toBe('expired');
  });

  it('keeps a cancelled subscription active without renewal', async () => {
    const { purchase } = await verifyReceipt({}, { autoRenewStatus: 0 });

    expect(calculateSubscription([purchase], NOW)).toEqual({
      proStatus: 'active',
      proExpiresAt: EXPIRES_AT,
      proWillRenew: false,
    });
  });

  it('extends access to the end of the grace period', async () => {
    const { purchase } = await verifyReceipt(
      {},
      { gracePeriodExpiresDate: GRACE_EXPIRES_AT },
    );

    expect(calculateSubscription([purchase], EXPIRES_AT)).toMatchObject({
      proStatus: 'active',
      proExpiresAt: GRACE_EXPIRES_AT,
    });
  });

  it('ignores the renewal info of another purchase', async () => {
    const { purchase } = await verifyReceipt(
      {},
      { originalTransactionId: '7', gracePeriodExpiresDate: GRACE_EXPIRES_AT },
    );

    expect(purchase.renewal).toBeNull();
  });

  it('gives sandbox and production purchases different ids', async () => {
    const production = await verifyReceipt({});
    const sandbox = await verifyReceipt({ environment: 'Sandbox' });

    expect(sandbox.purchase.id).not.toBe(production.purchase.id);
  });

  it('lower-cases the account token', async () => {
    const { purchase } = await verifyReceipt({ appAccountToken: 'AB-CD' });

    expect(purchase.buyer.accountToken).toBe('ab-cd');
  });

  it.each([
    ['PURCHASE', EXPIRES_AT],
    ['RENEWAL', PURCHASED_AT],
  ])(
    'dates the buyer of a later %s transaction',
    async (transactionReason, expectedTime) => {
      const { purchase } = await verifyReceipt({
        appAccountToken: 'ab-cd',
        purchaseDate: EXPIRES_AT,
        transactionReason,
      });

      expect(purchase.buyer.purchasedAt).toBe(expectedTime);
    },
  );

  it.each([
    [{ bundleId: 'com.example.other' }, 'wrong_app'],
    [{ productId: 'spoke.other' }, 'unknown_product'],
    [{ environment: 'Xcode' }, 'malformed'],
  ])('refuses a transaction with %j as %s', async (changes, reason) => {
    expect(await verifyReceipt(changes)).toEqual({ status: 'invalid', reason });
  });

  it('refuses renewal info signed under another root', async () => {
    const otherSigner = await createAppStoreSigner();
    const receipt = {
      signedTransaction: await signer.signPayload(APP_STORE_TRANSACTION),
      signedRenewalInfo: await otherSigner.signPayload(APP_STORE_RENEWAL_INFO),
    };

    expect(
      await verifyAppStoreReceipt(receipt, signer.rootFingerprint),
    ).toEqual({
      status: 'invalid',
      reason: 'untrusted_chain',
    });
  });
});
