import { createAppStoreSigner } from 'dev/testing/billing/createAppStoreSigner';
import {
  APP_STORE_NOTIFICATION_DATA,
  APP_STORE_RENEWAL_INFO,
  APP_STORE_TRANSACTION,
  EXPIRES_AT,
  NOW,
} from 'dev/testing/billing/storePayloads';

import { verifyAppStoreNotification } from './verifyAppStoreNotification';

let signer;
let otherSigner;

beforeAll(async () => {
  signer = await createAppStoreSigner();
  otherSigner = await createAppStoreSigner();
});

async function verifyNotification(dataChanges, notificationSigner = signer) {
  const signedPayload = await notificationSigner.signPayload({
    signedDate: NOW,
    data: {
      ...APP_STORE_NOTIFICATION_DATA,
      signedTransactionInfo: await signer.signPayload(APP_STORE_TRANSACTION),
      signedRenewalInfo: await signer.signPayload(APP_STORE_RENEWAL_INFO),
      ...dataChanges,
    },
  });
  return verifyAppStoreNotification(signedPayload, {
    appAppleId: 1234567890,
    rootFingerprint: signer.rootFingerprint,
  });
}

describe('verifyAppStoreNotification', () => {
  it('returns the nested transaction and renewal info', async () => {
    const { purchase } = await verifyNotification({});

    expect(purchase).toMatchObject({
      period: { expiresAt: EXPIRES_AT },
      renewal: { willRenew: true },
    });
  });

  it('accepts a sandbox notification without appAppleId', async () => {
    const result = await verifyNotification({
      environment: 'Sandbox',
      appAppleId: undefined,
    });

    expect(result.status).toBe('verified');
  });

  it('ignores a notification without a transaction', async () => {
    expect(
      await verifyNotification({ signedTransactionInfo: undefined }),
    ).toEqual({ status: 'ignored' });
  });

  it.each([{ bundleId: 'com.example.other' }, { appAppleId: 1 }])(
    'refuses a notification with %j',
    async changes => {
      expect(await verifyNotification(changes)).toEqual({
        status: 'invalid',
        reason: 'wrong_app',
      });
    },
  );

  it('refuses a notification signed under another root', async () => {
    expect(await verifyNotification({}, otherSigner)).toEqual({
      status: 'invalid',
      reason: 'untrusted_chain',
    });
  });

  it('refuses a nested transaction signed under another root', async () => {
    const signedTransactionInfo = await otherSigner.signPayload(
      APP_STORE_TRANSACTION,
    );

    expect(await verifyNotification({ signedTransactionInfo })).toEqual({
      status: 'invalid',
      reason: 'untrusted_chain',
    });
  });
});
