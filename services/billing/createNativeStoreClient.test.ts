import { Platform } from 'react-native';

import { NativeBilling } from 'specs/NativeBilling';

import { createNativeStoreClient } from './createNativeStoreClient';

jest.mock('specs/NativeBilling', () => ({
  NativeBilling: {
    getTransactions: jest.fn(),
    onTransactionsChange: jest.fn(),
    purchaseProduct: jest.fn(),
  },
}));

afterEach(() => jest.restoreAllMocks());

async function readReceipt(nativeTransaction) {
  NativeBilling.getTransactions.mockResolvedValue([nativeTransaction]);
  const [{ receipt }] = await createNativeStoreClient().getTransactions([]);
  return receipt;
}

describe('createNativeStoreClient', () => {
  it('turns signed data into an App Store receipt', async () => {
    const signedData = {
      signedTransaction: 'a.b.c',
      signedRenewalInfo: 'd.e.f',
    };

    expect(await readReceipt({ id: '1', ...signedData })).toEqual({
      store: 'app_store',
      ...signedData,
    });
  });

  it('sends missing renewal info as null', async () => {
    const receipt = await readReceipt({ id: '1', signedTransaction: 'a.b.c' });

    expect(receipt.signedRenewalInfo).toBeNull();
  });

  it('turns the id of a Play purchase into its receipt', async () => {
    NativeBilling.purchaseProduct.mockResolvedValue({
      outcome: 'purchased',
      transaction: { id: 'token-1', isFinished: false },
    });

    const { transaction } = await createNativeStoreClient().purchaseProduct(
      'product',
      'account',
    );

    expect(transaction).toEqual({
      id: 'token-1',
      isFinished: false,
      receipt: { store: 'play', purchaseToken: 'token-1' },
    });
  });

  it('returns a cancelled purchase without a transaction', async () => {
    NativeBilling.purchaseProduct.mockResolvedValue({ outcome: 'cancelled' });

    expect(
      await createNativeStoreClient().purchaseProduct('product', 'account'),
    ).toEqual({ outcome: 'cancelled' });
  });

  it('removes the native listener on unsubscribe', () => {
    const remove = jest.fn();
    NativeBilling.onTransactionsChange.mockReturnValue({ remove });
    const unsubscribe = createNativeStoreClient().subscribeToChanges(jest.fn());

    unsubscribe();

    expect(remove).toHaveBeenCalled();
  });

  it.each([
    ['ios', 'https://apps.apple.com/account/subscriptions'],
    [
      'android',
      'https://play.google.com/store/account/subscriptions?package=com.spokecoach.app',
    ],
  ])(
    "links to the store's subscription page on %s",
    (platform, expectedUrl) => {
      jest.replaceProperty(Platform, 'OS', platform);

      expect(createNativeStoreClient().manageUrl).toBe(expectedUrl);
    },
  );
});
