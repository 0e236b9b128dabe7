import { logger } from 'firebase-functions/logger';

import { startBillingServer } from 'dev/testing/billing/startBillingServer';
import {
  createPlaySubscription,
  EXPIRES_AT,
  REFUNDED_AT,
  RENEWED_UNTIL,
} from 'dev/testing/billing/storePayloads';
import { MS_PER_DAY } from 'domain/calendar';

import { recheckPlayPurchases } from './recheckPlayPurchases';

const RENEWAL = createPlaySubscription(
  {},
  { expiryTime: new Date(RENEWED_UNTIL).toISOString() },
);
const REFUND = createPlaySubscription(
  { subscriptionState: 'SUBSCRIPTION_STATE_EXPIRED' },
  { expiryTime: new Date(REFUNDED_AT).toISOString() },
);

jest.spyOn(logger, 'error').mockImplementation();

let server;
let alice;

async function addPlaySubscriber(
  uid,
  playSubscription = createPlaySubscription(),
) {
  const subscriber = await server.addSubscriber(uid);
  server.playApi.responses.set(`${uid}-token`, playSubscription);
  await subscriber.sendReceipt({
    store: 'play',
    purchaseToken: `${uid}-token`,
  });
  server.clock.advanceBy(MS_PER_DAY);
  return subscriber;
}

beforeEach(async () => {
  server = await startBillingServer();
  alice = await addPlaySubscriber('alice');
});
afterEach(() => server.close());

describe('recheckPlayPurchases', () => {
  it('records a renewal after the stored expiry', async () => {
    server.clock.setNow(EXPIRES_AT + MS_PER_DAY);
    server.playApi.responses.set('alice-token', RENEWAL);

    await recheckPlayPurchases(server.services);

    expect(await alice.readSubscription()).toMatchObject({
      proStatus: 'active',
      proExpiresAt: RENEWED_UNTIL,
    });
  });

  it('ends access after a refund', async () => {
    server.playApi.responses.set('alice-token', REFUND);

    await recheckPlayPurchases(server.services);

    expect(await alice.readSubscription()).toMatchObject({
      proStatus: 'expired',
      proExpiresAt: REFUNDED_AT,
    });
  });

  it.each([404, 503])(
    'keeps the paid period when Play responds %i',
    async httpStatus => {
      server.playApi.responses.set('alice-token', httpStatus);

      await recheckPlayPurchases(server.services);

      expect(await alice.readSubscription()).toMatchObject({
        proStatus: 'active',
        proExpiresAt: EXPIRES_AT,
      });
    },
  );

  it('checks the other purchases when one request fails', async () => {
    const bob = await addPlaySubscriber('bob', RENEWAL);
    server.playApi.responses.set('alice-token', 503).set('bob-token', REFUND);

    await recheckPlayPurchases(server.services);

    expect((await bob.readSubscription()).proStatus).toBe('expired');
  });

  it('skips a purchase 60 days after its expiry', async () => {
    server.clock.setNow(EXPIRES_AT + 60 * MS_PER_DAY);
    server.playApi.responses.set('alice-token', RENEWAL);

    await recheckPlayPurchases(server.services);

    expect((await alice.readSubscription()).proExpiresAt).toBe(EXPIRES_AT);
  });
});
