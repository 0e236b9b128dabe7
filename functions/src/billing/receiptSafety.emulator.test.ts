import { logger } from 'firebase-functions/logger';

import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import { createPlaySubscription, NOW } from 'dev/testing/billing/storePayloads';
import { countStatuses } from 'dev/testing/server/countStatuses';

import { getAccountReferences } from '../firestore/references';

const PLAY_RECEIPT = { store: 'play', purchaseToken: 'token-1' };
/** The emulator takes seconds to resolve each conflict between transactions. */
const CONTENTION_TIMEOUT_MS = 240_000;

let server;
let alice;
let logEntries;

beforeEach(async () => {
  logEntries = [];
  for (const method of Object.keys(logger)) {
    jest.spyOn(logger, method).mockImplementation((...values) => {
      logEntries.push(values);
    });
  }
  server = await startBillingServer();
  alice = await server.addSubscriber('alice');
});
afterEach(() => server.close());

it(
  "admits one of twenty concurrent calls for the hour's last receipt",
  async () => {
    const { receiptRateLimit } = getAccountReferences(
      server.services.firestore,
      'alice',
    );
    await receiptRateLimit.set({ requestTimes: Array(119).fill(NOW) });

    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => alice.sendReceipt(PLAY_RECEIPT)),
    );

    expect(countStatuses(results)).toEqual({ fulfilled: 1, rejected: 19 });
  },
  CONTENTION_TIMEOUT_MS,
);

it('logs nothing for a verified receipt', async () => {
  server.playApi.responses.set('token-1', createPlaySubscription());

  await alice.sendReceipt(PLAY_RECEIPT);

  expect(logEntries).toEqual([]);
});

it('logs an invalid receipt without its content', async () => {
  await alice.sendReceipt({
    store: 'app_store',
    signedTransaction: 'private.private.private',
    signedRenewalInfo: null,
  });

  expect(logEntries).toEqual([
    [
      'Invalid receipt',
      { store: 'app_store', reason: expect.not.stringContaining('private') },
    ],
  ]);
});

it('logs a failure of the Play API without the purchase token', async () => {
  server.playApi.responses.set('token-1', 503);

  await expect(alice.sendReceipt(PLAY_RECEIPT)).rejects.toThrow();

  expect(logEntries.map(entry => JSON.stringify(entry))).toEqual([
    expect.not.stringContaining('token-1'),
  ]);
});
