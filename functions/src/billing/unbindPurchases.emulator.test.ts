import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import {
  APP_STORE_REFUND,
  createPlaySubscription,
} from 'dev/testing/billing/storePayloads';
import { createAccountToken } from 'domain/billing';

import { getRootReferences } from '../firestore/references';

const PLAY_RECEIPT = { store: 'play', purchaseToken: 'token-1' };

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

describe('after account deletion', () => {
  it('keeps no uid, account token or purchase token', async () => {
    await alice.sendReceipt(receipt);
    await alice.sendReceipt(PLAY_RECEIPT);

    await alice.call('deleteAccount', {});

    const { docs } = await getRootReferences(
      server.services.firestore,
    ).purchases.get();
    const unbound = {
      binding: null,
      recheckUntil: null,
      purchase: { buyer: null, playToken: null },
    };
    expect(docs.map(snapshot => snapshot.data())).toMatchObject([
      unbound,
      unbound,
    ]);
  });

  it("refuses the deleted account's receipts", async () => {
    await alice.call('deleteAccount', {});

    await expect(alice.sendReceipt(receipt)).rejects.toMatchObject({
      kind: 'account_deleted',
    });
  });

  it('lets a new account restore the purchase', async () => {
    await alice.sendReceipt(receipt);
    await alice.call('deleteAccount', {});

    await bob.restoreReceipt(receipt);

    expect((await bob.readSubscription()).proStatus).toBe('active');
  });

  it('gives no Pro for a transaction signed before a refund', async () => {
    await alice.sendReceipt(await server.signReceipt(APP_STORE_REFUND));
    await alice.call('deleteAccount', {});

    await bob.restoreReceipt(receipt);

    expect((await bob.readSubscription()).proStatus).toBe('none');
  });
});
