import { createDeferred } from 'dev/fakes/createDeferred';
import { createAccountToken } from 'domain/billing';

import { ApiError } from '../api/Api';
import { createBilling } from './createBilling';

const PRICE = { displayPrice: '9,99 €', price: 9.99, currencyCode: 'EUR' };
const RECEIPT = { store: 'play', purchaseToken: 'token-1' };
const TRANSACTION = { id: 'token-1', isFinished: false, receipt: RECEIPT };
const ACTIVE = { status: 'verified', subscription: { proStatus: 'active' } };
const EXPIRED = { status: 'verified', subscription: { proStatus: 'expired' } };

let api;
let storeClient;
let billing;

beforeEach(() => {
  api = { call: jest.fn().mockResolvedValue(ACTIVE) };
  storeClient = {
    getProducts: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ outcome: 'purchased', transaction: TRANSACTION }),
    getTransactions: jest.fn().mockResolvedValue([TRANSACTION]),
    syncTransactions: jest.fn().mockResolvedValue(true),
    finishTransaction: jest.fn().mockResolvedValue(),
  };
  billing = createBilling({ api, storeClient });
});

it.each([
  ['getPlans', 'getProducts'],
  ['purchase', 'purchaseProduct'],
  ['restore', 'syncTransactions'],
  ['getStatus', 'getTransactions'],
])(
  '%s returns store_unreachable when %s rejects',
  async (method, storeMethod) => {
    storeClient[storeMethod].mockRejectedValue(new Error('Network error'));

    expect(await billing[method]('annual', 'user-1')).toEqual({
      status: 'store_unreachable',
    });
  },
);

describe('getPlans', () => {
  it("returns the annual plan first, with the store's prices and trial", async () => {
    storeClient.getProducts.mockResolvedValue([
      { productId: 'spoke.pro.monthly', ...PRICE },
      { productId: 'spoke.pro.annual', ...PRICE, trialPeriod: 'P1W' },
    ]);

    expect((await billing.getPlans()).plans).toEqual([
      { id: 'annual', ...PRICE, trial: { unit: 'day', count: 7 } },
      { id: 'monthly', ...PRICE, trial: null },
    ]);
  });

  it('returns store_unreachable when the store lists no product', async () => {
    expect(await billing.getPlans()).toEqual({ status: 'store_unreachable' });
  });
});

describe('purchase', () => {
  const purchaseAnnualPlan = () => billing.purchase('annual', 'user-1');

  it("passes the plan's product and the account token to the store", async () => {
    await purchaseAnnualPlan();

    expect(storeClient.purchaseProduct).toHaveBeenCalledWith(
      'spoke.pro.annual',
      createAccountToken('user-1'),
    );
  });

  it('returns the subscription that the server recorded', async () => {
    expect(await purchaseAnnualPlan()).toEqual({
      status: 'active',
      subscription: ACTIVE.subscription,
    });
  });

  it('does not finish the transaction before the server responds', async () => {
    const request = createDeferred();
    api.call.mockImplementation(() => new Promise(() => request.resolve()));

    void purchaseAnnualPlan();
    await request.promise;

    expect(storeClient.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([ACTIVE, { status: 'other_account' }])(
    'finishes a transaction recorded as $status',
    async response => {
      api.call.mockResolvedValue(response);

      await purchaseAnnualPlan();

      expect(storeClient.finishTransaction).toHaveBeenCalledWith('token-1');
    },
  );

  it.each(['pending', 'invalid'])(
    'leaves a transaction that is %s unfinished',
    async status => {
      api.call.mockResolvedValue({ status });

      expect(await purchaseAnnualPlan()).toEqual({ status });
      expect(storeClient.finishTransaction).not.toHaveBeenCalled();
    },
  );

  it('leaves the transaction unfinished when the server is unreachable', async () => {
    api.call.mockRejectedValue(new ApiError('unreachable', 'Network error'));

    expect(await purchaseAnnualPlan()).toEqual({
      status: 'server_unreachable',
    });
    expect(storeClient.finishTransaction).not.toHaveBeenCalled();
  });

  it('succeeds when only finishing fails', async () => {
    storeClient.finishTransaction.mockRejectedValue(new Error('Network error'));

    expect((await purchaseAnnualPlan()).status).toBe('active');
  });

  it.each(['cancelled', 'refused', 'pending'])(
    'sends nothing to the server for a %s purchase',
    async outcome => {
      storeClient.purchaseProduct.mockResolvedValue({ outcome });

      expect(await purchaseAnnualPlan()).toEqual({ status: outcome });
      expect(api.call).not.toHaveBeenCalled();
    },
  );

  it('validates the current purchase when the store account already owns one', async () => {
    storeClient.purchaseProduct.mockResolvedValue({ outcome: 'already_owned' });

    expect((await purchaseAnnualPlan()).status).toBe('active');
  });
});

describe('restore', () => {
  it.each([
    ['restore', true],
    ['purchase', false],
    ['getStatus', false],
  ])('%s sends isRestore: %s', async (method, isRestore) => {
    await billing[method]('annual', 'user-1');

    expect(api.call).toHaveBeenCalledWith('validateStoreTransaction', {
      receipt: RECEIPT,
      isRestore,
    });
  });

  it("returns cancelled when the user dismisses the store's prompt", async () => {
    storeClient.syncTransactions.mockResolvedValue(false);

    expect(await billing.restore()).toEqual({ status: 'cancelled' });
  });
});

describe('getStatus', () => {
  it('returns none when the store account has no purchase', async () => {
    storeClient.getTransactions.mockResolvedValue([]);

    expect(await billing.getStatus()).toEqual({ status: 'none' });
  });

  it("does not open the store's sign-in prompt", async () => {
    await billing.getStatus();

    expect(storeClient.syncTransactions).not.toHaveBeenCalled();
  });

  it('does not finish a transaction twice', async () => {
    storeClient.getTransactions.mockResolvedValue([
      { ...TRANSACTION, isFinished: true },
    ]);

    await billing.getStatus();

    expect(storeClient.finishTransaction).not.toHaveBeenCalled();
  });

  it.each([
    ['expired', 'a refund follows an active purchase', ACTIVE, EXPIRED],
    [
      'active',
      'an invalid receipt precedes a valid one',
      { status: 'invalid' },
      ACTIVE,
    ],
    [
      'active',
      'a pending purchase follows an active one',
      ACTIVE,
      { status: 'pending' },
    ],
    [
      'pending',
      'a pending purchase follows an expired one',
      EXPIRED,
      { status: 'pending' },
    ],
  ])(
    'returns %s when %s',
    async (expectedStatus, _, firstResponse, secondResponse) => {
      storeClient.getTransactions.mockResolvedValue([TRANSACTION, TRANSACTION]);
      api.call
        .mockResolvedValueOnce(firstResponse)
        .mockResolvedValueOnce(secondResponse);

      expect((await billing.getStatus()).status).toBe(expectedStatus);
    },
  );
});
