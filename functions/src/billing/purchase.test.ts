import fc from 'fast-check';

import { createPurchase } from 'dev/testing/billing/createPurchase';

import { calculateSubscription, mergePurchases } from './purchase';

const GRACE_RENEWAL = { willRenew: true, graceExpiresAt: 260, reportedAt: 200 };

describe('calculateSubscription', () => {
  it('returns none without a purchase', () => {
    expect(calculateSubscription([], 150)).toEqual({
      proStatus: 'none',
      proExpiresAt: null,
      proWillRenew: false,
    });
  });

  it('returns active until the period expires', () => {
    expect(calculateSubscription([createPurchase()], 199)).toEqual({
      proStatus: 'active',
      proExpiresAt: 200,
      proWillRenew: true,
    });
  });

  it('returns expired from the expiry time', () => {
    expect(calculateSubscription([createPurchase()], 200)).toEqual({
      proStatus: 'expired',
      proExpiresAt: 200,
      proWillRenew: false,
    });
  });

  it('returns active in the grace period after a trial', () => {
    const purchase = createPurchase(
      { isTrial: true },
      { renewal: GRACE_RENEWAL },
    );

    expect(calculateSubscription([purchase], 230)).toMatchObject({
      proStatus: 'active',
      proExpiresAt: 260,
    });
  });

  it('gives a refunded purchase no grace period', () => {
    const purchase = createPurchase(
      { revokedAt: 210 },
      { renewal: GRACE_RENEWAL },
    );

    expect(calculateSubscription([purchase], 230)).toMatchObject({
      proStatus: 'expired',
      proExpiresAt: 200,
    });
  });

  it('stays active when only one of two purchases is refunded', () => {
    const purchases = [
      createPurchase({ expiresAt: 900, revokedAt: 120 }),
      createPurchase(),
    ];

    expect(calculateSubscription(purchases, 150)).toMatchObject({
      proStatus: 'active',
      proExpiresAt: 200,
    });
  });
});

describe('mergePurchases', () => {
  const refund = createPurchase({ revokedAt: 150, reportedAt: 250 });

  it('keeps the current period when an earlier one is refunded', () => {
    const renewal = createPurchase({
      startedAt: 200,
      expiresAt: 300,
      reportedAt: 200,
    });

    expect(mergePurchases(renewal, refund)).toEqual(renewal);
  });

  it('restores access when a refund is reversed', () => {
    const reversal = createPurchase({ reportedAt: 260 });

    expect(mergePurchases(refund, reversal)).toEqual(reversal);
  });

  it('keeps the renewal info when a later report has none', () => {
    const merged = mergePurchases(
      createPurchase({}, { renewal: GRACE_RENEWAL }),
      createPurchase({ reportedAt: 220 }),
    );

    expect(merged.renewal).toEqual(GRACE_RENEWAL);
  });
});

describe('delivery order', () => {
  // A small range makes ties frequent.
  const time = fc.nat(3);
  const report = fc.record({
    id: fc.constantFrom('purchase-1', 'purchase-2'),
    period: fc.record({
      startedAt: time,
      expiresAt: time,
      revokedAt: fc.option(time, { freq: 2 }),
      isTrial: fc.boolean(),
      reportedAt: time,
    }),
    renewal: fc.option(
      fc.record({
        willRenew: fc.boolean(),
        graceExpiresAt: fc.option(time),
        reportedAt: time,
      }),
    ),
    buyer: fc.option(
      fc.record({ accountToken: fc.constantFrom('a', 'b'), purchasedAt: time }),
    ),
    playToken: fc.option(fc.constant('token')),
  });
  const deliveries = fc.array(report, { minLength: 1 }).chain(reports =>
    fc.array(fc.constantFrom(...reports)).chain(duplicates => {
      const repeatedReports = [...reports, ...duplicates];
      return fc.tuple(
        fc.constant(reports),
        fc.shuffledSubarray(repeatedReports, {
          minLength: repeatedReports.length,
        }),
      );
    }),
  );

  function reduceReports(reports, now) {
    const purchasesById = {};
    for (const purchase of reports) {
      purchasesById[purchase.id] = mergePurchases(
        purchasesById[purchase.id] ?? purchase,
        purchase,
      );
    }
    return {
      purchasesById,
      subscription: calculateSubscription(Object.values(purchasesById), now),
    };
  }

  it('gives the same state for any order and repetition of reports', () => {
    fc.assert(
      fc.property(deliveries, time, ([reports, shuffledReports], now) => {
        expect(reduceReports(shuffledReports, now)).toEqual(
          reduceReports(reports, now),
        );
      }),
      { seed: 5, numRuns: 2000 },
    );
  });
});
