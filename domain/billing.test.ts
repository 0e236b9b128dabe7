import {
  calculateSavingPercent,
  createAccountToken,
  parseTrialPeriod,
  receiptSchema,
} from './billing';

describe('parseTrialPeriod', () => {
  it.each([
    ['P3D', { unit: 'day', count: 3 }],
    ['P1W', { unit: 'day', count: 7 }],
    ['P4W2D', { unit: 'day', count: 30 }],
    ['P1M', { unit: 'month', count: 1 }],
    ['P1Y', { unit: 'month', count: 12 }],
    ['P0D', null],
  ])('parses %s', (isoPeriod, expectedPeriod) => {
    expect(parseTrialPeriod(isoPeriod)).toEqual(expectedPeriod);
  });
});

describe('calculateSavingPercent', () => {
  const annualPlan = { id: 'annual', price: 59.99 };
  const monthlyPlan = { id: 'monthly', price: 9.99 };
  const plans = [annualPlan, monthlyPlan];

  it('rounds a saving of 49.96% down', () => {
    expect(calculateSavingPercent(annualPlan, plans)).toBe(49);
  });

  it('returns 0 for the plan with the highest monthly price', () => {
    expect(calculateSavingPercent(monthlyPlan, plans)).toBe(0);
  });
});

describe('createAccountToken', () => {
  it('returns the version 5 UUID that existing purchases carry', () => {
    expect(createAccountToken('user-1')).toBe(
      'c0962568-3985-5c5d-89fc-99a37a12697f',
    );
  });
});

describe('receiptSchema', () => {
  it('accepts a Play purchase token', () => {
    const receipt = { store: 'play', purchaseToken: 'kdjf.AO-J1Ox_9' };

    expect(receiptSchema.parse(receipt)).toEqual(receipt);
  });

  it.each([
    ['empty', ''],
    ['a relative path segment', '..'],
    ['oversized', 'a'.repeat(4097)],
  ])('rejects a Play purchase token that is %s', (_, purchaseToken) => {
    expect(
      receiptSchema.safeParse({ store: 'play', purchaseToken }).success,
    ).toBe(false);
  });

  it('rejects an oversized signed transaction', () => {
    const receipt = {
      store: 'app_store',
      signedTransaction: 'a'.repeat(16_385),
      signedRenewalInfo: null,
    };

    expect(receiptSchema.safeParse(receipt).success).toBe(false);
  });
});
