import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import {
  APP_STORE_NOTIFICATION_DATA,
  APP_STORE_REFUND,
  createPlaySubscription,
  NOW,
} from 'dev/testing/billing/storePayloads';
import { readAllDocuments } from 'dev/testing/server/readAllDocuments';
import { createAccountToken } from 'domain/billing';

import { getRootReferences } from '../firestore/references';
import { handleAppStoreNotification } from './handleAppStoreNotification';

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

async function readDatabaseText() {
  return JSON.stringify(await readAllDocuments(server.services.firestore));
}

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

  it('stores no account token from a later notification', async () => {
    await alice.sendReceipt(receipt);
    await alice.call('deleteAccount', {});
    const signedPayload = await server.signer.signPayload({
      signedDate: NOW,
      data: {
        ...APP_STORE_NOTIFICATION_DATA,
        signedTransactionInfo: receipt.signedTransaction,
      },
    });

    const status = await handleAppStoreNotification(server.services, {
      signedPayload,
    });

    expect(status).toBe(200);
    expect(await readDatabaseText()).not.toContain(createAccountToken('alice'));
  });

  it('stores no purchase token when the next account on the phone sends it', async () => {
    server.playApi.responses.set(
      'token-1',
      createPlaySubscription({
        externalAccountIdentifiers: {
          obfuscatedExternalAccountId: createAccountToken('alice'),
        },
      }),
    );
    await alice.sendReceipt(PLAY_RECEIPT);
    await alice.call('deleteAccount', {});

    await bob.sendReceipt(PLAY_RECEIPT);

    expect(await readDatabaseText()).not.toContain('token-1');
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
