import type { Receipt } from 'domain/billing';
import type { Session } from 'domain/session';
import { getSubscription } from 'domain/user';
import { createStoreVerifier } from 'functions/src/billing/createStoreVerifier';

import { startTestServer } from '../server/startTestServer';
import { createAppStoreSigner } from './createAppStoreSigner';
import { startPlayApi } from './startPlayApi';
import {
  APP_STORE_NOTIFICATION_DATA,
  APP_STORE_TRANSACTION,
  NOW,
} from './storePayloads';

/** Starts a test server whose production verifier trusts a generated chain and a loopback Play API. */
export async function startBillingServer() {
  const signer = await createAppStoreSigner();
  const playApi = await startPlayApi();
  const server = await startTestServer();
  server.clock.setNow(NOW);
  server.services.storeVerifier = createStoreVerifier({
    appStore: {
      appAppleId: APP_STORE_NOTIFICATION_DATA.appAppleId,
      rootFingerprint: signer.rootFingerprint,
    },
    play: { ...playApi, clock: server.clock },
  });

  return {
    ...server,
    playApi,
    signer,
    async addSubscriber(uid: string, sessions: Session[] = []) {
      const client = await server.addAccount({
        user: { id: uid, email: `${uid}@example.com` },
        sessions,
      });
      return {
        ...client,
        sendReceipt: (receipt: Receipt) =>
          client.call('validateStoreTransaction', {
            receipt,
            isRestore: false,
          }),
        restoreReceipt: (receipt: Receipt) =>
          client.call('validateStoreTransaction', { receipt, isRestore: true }),
        readSubscription: async () =>
          getSubscription((await client.syncAccount()).user),
      };
    },
    signReceipt: async (transactionChanges: object = {}) => ({
      store: 'app_store' as const,
      signedTransaction: await signer.signPayload({
        ...APP_STORE_TRANSACTION,
        ...transactionChanges,
      }),
      signedRenewalInfo: null,
    }),
    close: () => Promise.all([playApi.close(), server.close()]),
  };
}
