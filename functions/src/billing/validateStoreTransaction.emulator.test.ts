import { logger } from 'firebase-functions/logger';

import { createFakeBilling } from 'dev/fakeBilling';
import { fakeStoreVerifier } from 'dev/fakes/billing/fakeStoreVerifier';
import { createFakeAuth } from 'dev/fakes/createFakeAuth';
import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import {
  APP_STORE_REFUND,
  createPlaySubscription,
  EXPIRES_AT,
  NOW,
} from 'dev/testing/billing/storePayloads';
import { createAccountToken } from 'domain/billing';

import { getAccountReferences } from '../firestore/references';

const PLAY_RECEIPT = { store: 'play', purchaseToken: 'token-1' };
const FREE = { proStatus: 'none', proExpiresAt: null, proWillRenew: false };
const ACTIVE = {
  proStatus: 'active',
  proExpiresAt: EXPIRES_AT,
  proWillRenew: true,
};

jest.spyOn(logger, 'error').mockImplementation();
jest.spyOn(logger, 'warn').mockImplementation();

let server;
let alice;
let bob;
let receipt;

beforeEach(async () => {
  server = await startBillingServer();
  alice = await server.addSubscriber('alice');
  bob = await server.addSubscriber('bob');
  receipt = await server.signReceipt({
    appAccountToken: createAccountToken('alice'),
  });
  server.playApi.responses.set('token-1', createPlaySubscription());
});
afterEach(() => server.close());

describe('validateStoreTransaction', () => {
  it('stores the subscription of an App Store purchase', async () => {
    await alice.sendReceipt(receipt);

    expect(await alice.readSubscription()).toEqual(ACTIVE);
  });

  it('stores the subscription of a Play purchase', async () => {
    await alice.sendReceipt(PLAY_RECEIPT);

    expect(await alice.readSubscription()).toEqual(ACTIVE);
  });

  it('returns the same subscription for a repeated receipt', async () => {
    await alice.sendReceipt(receipt);

    expect(await alice.sendReceipt(receipt)).toEqual({
      status: 'verified',
      subscription: ACTIVE,
    });
  });

  it('keeps a refund when the earlier transaction is replayed', async () => {
    await alice.sendReceipt(await server.signReceipt(APP_STORE_REFUND));

    const { subscription } = await alice.restoreReceipt(receipt);

    expect(subscription.proStatus).toBe('expired');
  });

  it("keeps Pro from one store when the other's purchase is refunded", async () => {
    await alice.sendReceipt(PLAY_RECEIPT);

    await alice.sendReceipt(await server.signReceipt(APP_STORE_REFUND));

    expect(await alice.readSubscription()).toEqual(ACTIVE);
  });

  it("changes nothing for another app's transaction", async () => {
    const otherReceipt = await server.signReceipt({
      bundleId: 'com.example.other',
    });

    expect(await alice.sendReceipt(otherReceipt)).toEqual({
      status: 'invalid',
    });
    expect(await alice.readSubscription()).toEqual(FREE);
  });

  it('fails with a retryable error while the Play API is unavailable', async () => {
    server.playApi.responses.set('token-1', 503);

    await expect(alice.sendReceipt(PLAY_RECEIPT)).rejects.toMatchObject({
      kind: 'unreachable',
    });
  });

  it('refuses the 121st receipt of an hour', async () => {
    const { receiptRateLimit } = getAccountReferences(
      server.services.firestore,
      'alice',
    );
    await receiptRateLimit.set({ requestTimes: Array(119).fill(NOW) });
    await alice.sendReceipt(receipt);

    await expect(alice.sendReceipt(receipt)).rejects.toMatchObject({
      kind: 'refused',
    });
  });
});

describe("another account's purchase", () => {
  it('is refused before its buyer has sent it', async () => {
    expect(await bob.sendReceipt(receipt)).toEqual({ status: 'other_account' });
  });

  it('gives no Pro without a restore', async () => {
    await alice.sendReceipt(PLAY_RECEIPT);

    expect(await bob.sendReceipt(PLAY_RECEIPT)).toEqual({
      status: 'other_account',
    });
    expect(await bob.readSubscription()).toEqual(FREE);
  });

  it('moves to the account that restores it', async () => {
    await alice.sendReceipt(receipt);

    await bob.restoreReceipt(receipt);

    expect(await bob.readSubscription()).toEqual(ACTIVE);
  });

  it('expires for the previous account at the time of the restore', async () => {
    await alice.sendReceipt(receipt);

    await bob.restoreReceipt(receipt);

    expect(await alice.readSubscription()).toEqual({
      proStatus: 'expired',
      proExpiresAt: NOW,
      proWillRenew: false,
    });
  });

  it('gives Pro to exactly one of two accounts that restore it at once', async () => {
    await Promise.all([
      alice.restoreReceipt(receipt),
      bob.restoreReceipt(receipt),
    ]);

    const subscriptions = [
      await alice.readSubscription(),
      await bob.readSubscription(),
    ];
    expect(subscriptions.map(({ proStatus }) => proStatus).sort()).toEqual([
      'active',
      'expired',
    ]);
  });

  it('expires when a new Play purchase replaces it', async () => {
    await alice.sendReceipt(PLAY_RECEIPT);
    server.playApi.responses.set(
      'token-2',
      createPlaySubscription({
        startTime: '2027-01-13T00:00:00Z',
        linkedPurchaseToken: 'token-1',
      }),
    );

    await bob.sendReceipt({ store: 'play', purchaseToken: 'token-2' });

    expect((await alice.readSubscription()).proStatus).toBe('expired');
  });
});

describe('a receipt from fakeBilling', () => {
  function purchaseWithFakeBilling() {
    const billing = createFakeBilling({
      api: alice,
      auth: createFakeAuth(),
      clock: server.clock,
    });
    return billing.purchase('annual', 'alice');
  }

  it('is refused by the production verifier', async () => {
    expect(await purchaseWithFakeBilling()).toEqual({ status: 'invalid' });
  });

  it('is accepted by the dev verifier', async () => {
    server.services.storeVerifier = fakeStoreVerifier;

    expect((await purchaseWithFakeBilling()).status).toBe('trial');
  });
});
