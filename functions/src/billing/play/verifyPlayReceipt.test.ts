import { startPlayApi } from 'dev/testing/billing/startPlayApi';
import {
  createPlaySubscription,
  EXPIRES_AT,
  NOW,
  PURCHASED_AT,
} from 'dev/testing/billing/storePayloads';

import { calculateSubscription, mergePurchases } from '../purchase';
import { verifyPlayReceipt } from './verifyPlayReceipt';

let playApi;

beforeAll(async () => {
  playApi = await startPlayApi();
});
afterAll(() => playApi.close());

function verifyResponse(response, purchaseToken = 'token-1') {
  playApi.responses.set(purchaseToken, response);
  return verifyPlayReceipt(purchaseToken, {
    ...playApi,
    clock: { now: () => NOW },
  });
}

async function verifySubscription(changes, lineItemChanges) {
  const { purchase } = await verifyResponse(
    createPlaySubscription(changes, lineItemChanges),
  );
  return calculateSubscription([purchase], NOW);
}

describe('verifyPlayReceipt', () => {
  it('gives a valid purchase access until its expiry time', async () => {
    expect(await verifySubscription()).toEqual({
      proStatus: 'active',
      proExpiresAt: EXPIRES_AT,
      proWillRenew: true,
    });
  });

  it("accepts a licence tester's purchase", async () => {
    const { proStatus } = await verifySubscription({ testPurchase: {} });

    expect(proStatus).toBe('active');
  });

  it('reports the free trial phase as a trial', async () => {
    const { proStatus } = await verifySubscription(
      {},
      { offerPhase: { freeTrial: {} } },
    );

    expect(proStatus).toBe('trial');
  });

  it.each([
    ['IN_GRACE_PERIOD', 'active'],
    ['CANCELED', 'active'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('maps the state %s to %s', async (state, expectedStatus) => {
    const { proStatus } = await verifySubscription({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    });

    expect(proStatus).toBe(expectedStatus);
  });

  it('reads an omitted autoRenewEnabled as false', async () => {
    const { proWillRenew } = await verifySubscription(
      {},
      { autoRenewingPlan: {} },
    );

    expect(proWillRenew).toBe(false);
  });

  it('gives no access to a token that is replayed after a refund', async () => {
    await verifySubscription();

    const subscription = await verifySubscription(
      { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' },
      { expiryTime: '2027-01-12T00:00:00Z' },
    );

    expect(subscription).toMatchObject({
      proStatus: 'expired',
      proExpiresAt: Date.parse('2027-01-12'),
    });
  });

  it('reads the buyer from the obfuscated account id', async () => {
    const { purchase } = await verifyResponse(
      createPlaySubscription({
        externalAccountIdentifiers: { obfuscatedExternalAccountId: 'ab-cd' },
      }),
    );

    expect(purchase.buyer).toEqual({
      accountToken: 'ab-cd',
      purchasedAt: PURCHASED_AT,
    });
  });

  it('ends the linked purchase although Play still reports it active', async () => {
    const { replacedPurchase } = await verifyResponse(
      createPlaySubscription({
        startTime: '2027-01-13T00:00:00Z',
        linkedPurchaseToken: 'token-0',
      }),
    );
    const linked = await verifyResponse(createPlaySubscription(), 'token-0');

    expect(mergePurchases(replacedPurchase, linked.purchase)).toMatchObject({
      id: linked.purchase.id,
      period: { revokedAt: Date.parse('2027-01-13') },
    });
  });

  it.each([
    ['PENDING', 'pending'],
    ['PENDING_PURCHASE_CANCELED', 'invalid'],
  ])(
    'reports an unpaid purchase in state %s as %s',
    async (state, expectedStatus) => {
      const { status } = await verifyResponse(
        createPlaySubscription(
          {
            subscriptionState: `SUBSCRIPTION_STATE_${state}`,
            startTime: undefined,
          },
          { expiryTime: undefined },
        ),
      );

      expect(status).toBe(expectedStatus);
    },
  );

  it('refuses another product', async () => {
    const response = createPlaySubscription({}, { productId: 'spoke.other' });

    expect(await verifyResponse(response)).toEqual({
      status: 'invalid',
      reason: 'unknown_product',
    });
  });

  it.each([
    ["another app's token", 400],
    ['an altered token', 404],
    ['a token that expired over 60 days ago', 410],
  ])('refuses %s (HTTP %i)', async (_, httpStatus) => {
    expect(await verifyResponse(httpStatus)).toEqual({
      status: 'invalid',
      reason: 'unknown_purchase',
    });
  });

  it.each([401, 429, 503])('rejects on HTTP %i', async httpStatus => {
    await expect(verifyResponse(httpStatus)).rejects.toThrow(
      `HTTP ${httpStatus}`,
    );
  });

  it('sends the token as one path segment', async () => {
    const { purchase } = await verifyResponse(
      createPlaySubscription(),
      'a/../b?c#d',
    );

    expect(purchase.playToken).toBe('a/../b?c#d');
  });
});
