import { createPurchase } from 'dev/testing/billing/createPurchase';
import { createAccountToken } from 'domain/billing';

import { applyClaim } from './binding';

const NOW = 150;
const BOB_BINDING = { uid: 'bob', boundAt: 110 };
const ALICE_BINDING = { uid: 'alice', boundAt: NOW };
const ALICE_CLAIM = { uid: 'alice', isRestore: false };
const ALICE_RESTORE = { uid: 'alice', isRestore: true };

function createPurchaseBy(uid, purchasedAt = 100) {
  return createPurchase(
    {},
    { buyer: { accountToken: createAccountToken(uid), purchasedAt } },
  );
}

describe('applyClaim', () => {
  it('binds a new purchase to its buyer', () => {
    expect(
      applyClaim(createPurchaseBy('alice'), null, ALICE_CLAIM, NOW),
    ).toEqual(ALICE_BINDING);
  });

  it("leaves another account's new purchase unbound", () => {
    expect(
      applyClaim(createPurchaseBy('bob'), null, ALICE_CLAIM, NOW),
    ).toBeNull();
  });

  it('binds a purchase made outside the app to the first claimant', () => {
    expect(applyClaim(createPurchase(), null, ALICE_CLAIM, NOW)).toEqual(
      ALICE_BINDING,
    );
  });

  it('does not move a bound purchase without a restore', () => {
    expect(applyClaim(createPurchase(), BOB_BINDING, ALICE_CLAIM, NOW)).toEqual(
      BOB_BINDING,
    );
  });

  it('moves an active purchase on restore', () => {
    expect(
      applyClaim(createPurchaseBy('bob'), BOB_BINDING, ALICE_RESTORE, NOW),
    ).toEqual(ALICE_BINDING);
  });

  it('does not move an expired purchase on restore', () => {
    expect(
      applyClaim(createPurchaseBy('bob'), BOB_BINDING, ALICE_RESTORE, 200),
    ).toEqual(BOB_BINDING);
  });

  it('does not return a restored purchase to its buyer at launch', () => {
    expect(
      applyClaim(createPurchaseBy('alice'), BOB_BINDING, ALICE_CLAIM, NOW),
    ).toEqual(BOB_BINDING);
  });

  it('moves a purchase to an account that subscribed after it was bound', () => {
    expect(
      applyClaim(createPurchaseBy('alice', 140), BOB_BINDING, ALICE_CLAIM, NOW),
    ).toEqual(ALICE_BINDING);
  });

  it('keeps boundAt when the owner claims again', () => {
    const claim = { uid: 'bob', isRestore: true };

    expect(applyClaim(createPurchase(), BOB_BINDING, claim, NOW)).toEqual(
      BOB_BINDING,
    );
  });
});
