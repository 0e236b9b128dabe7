import { logger } from 'firebase-functions/logger';

import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import {
  APP_STORE_NOTIFICATION_DATA,
  APP_STORE_REFUND,
  APP_STORE_RENEWAL,
  APP_STORE_RENEWAL_INFO,
  EXPIRES_AT,
  NOW,
  REFUNDED_AT,
  RENEWED_UNTIL,
} from 'dev/testing/billing/storePayloads';

import { handleAppStoreNotification } from './handleAppStoreNotification';

jest.spyOn(logger, 'error').mockImplementation();
jest.spyOn(logger, 'warn').mockImplementation();

let server;
let alice;

beforeEach(async () => {
  server = await startBillingServer();
  alice = await server.addSubscriber('alice');
  await alice.sendReceipt(await server.signReceipt());
});
afterEach(() => server.close());

async function sendNotification(transactionChanges, renewalChanges) {
  const { signPayload } = server.signer;
  const { signedTransaction } = await server.signReceipt(transactionChanges);
  const signedPayload = await signPayload({
    signedDate: NOW,
    data: {
      ...APP_STORE_NOTIFICATION_DATA,
      signedTransactionInfo: signedTransaction,
      signedRenewalInfo: await signPayload({
        ...APP_STORE_RENEWAL_INFO,
        ...renewalChanges,
      }),
    },
  });
  return handleAppStoreNotification(server.services, { signedPayload });
}

describe('handleAppStoreNotification', () => {
  it('extends the subscription on renewal', async () => {
    await sendNotification(APP_STORE_RENEWAL);

    expect((await alice.readSubscription()).proExpiresAt).toBe(RENEWED_UNTIL);
  });

  it('keeps a renewal when the first notification arrives after it', async () => {
    await sendNotification(APP_STORE_RENEWAL);

    await sendNotification({});

    expect((await alice.readSubscription()).proExpiresAt).toBe(RENEWED_UNTIL);
  });

  it('records a cancellation without ending access', async () => {
    await sendNotification({}, { autoRenewStatus: 0 });

    expect(await alice.readSubscription()).toMatchObject({
      proStatus: 'active',
      proWillRenew: false,
    });
  });

  it('keeps access during a grace period', async () => {
    server.clock.setNow(EXPIRES_AT);

    await sendNotification({}, { gracePeriodExpiresDate: RENEWED_UNTIL });

    expect(await alice.readSubscription()).toMatchObject({
      proStatus: 'active',
      proExpiresAt: RENEWED_UNTIL,
    });
  });

  it('stores the expired status after the period ends', async () => {
    server.clock.setNow(EXPIRES_AT);

    await sendNotification({}, { autoRenewStatus: 0 });

    expect((await alice.readSubscription()).proStatus).toBe('expired');
  });

  it('ends access at the time of a refund', async () => {
    await sendNotification(APP_STORE_REFUND);

    expect(await alice.readSubscription()).toMatchObject({
      proStatus: 'expired',
      proExpiresAt: REFUNDED_AT,
    });
  });

  it('keeps a refund that arrives before the purchase is bound', async () => {
    const bob = await server.addSubscriber('bob');
    await sendNotification({ ...APP_STORE_REFUND, originalTransactionId: '7' });

    await bob.sendReceipt(
      await server.signReceipt({ originalTransactionId: '7' }),
    );

    expect((await bob.readSubscription()).proStatus).toBe('expired');
  });

  it('responds 200 to a repeated notification', async () => {
    await sendNotification({});

    expect(await sendNotification({})).toBe(200);
  });

  it.each([
    ['no body', undefined],
    ['an unsigned payload', { signedPayload: '{}' }],
    ['an oversized payload', { signedPayload: 'a'.repeat(65_537) }],
  ])('responds 400 to %s', async (_, body) => {
    expect(await handleAppStoreNotification(server.services, body)).toBe(400);
  });

  it('responds 500 when the purchase cannot be stored', async () => {
    jest
      .spyOn(server.services.firestore, 'runTransaction')
      .mockRejectedValue(new Error('UNAVAILABLE'));

    expect(await sendNotification({})).toBe(500);
  });
});
