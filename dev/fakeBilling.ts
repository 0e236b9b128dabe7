import { type PlanId, PRODUCT_IDS } from 'domain/billing';
import type { AppServices } from 'services/AppServices';
import type { Billing } from 'services/billing/Billing';
import { createBilling } from 'services/billing/createBilling';
import type { StoreClient, StoreProduct } from 'services/billing/StoreClient';

import {
  createFakeStoreAccount,
  type StoreStatus,
} from './fakes/billing/createFakeStoreAccount';
import { createDeferred } from './fakes/createDeferred';
import { createEmitter } from './fakes/createEmitter';

/** `unreachable` and `stalled` apply to every store call, the others to a purchase. */
export const STORE_OUTCOMES = [
  'purchased',
  'pending',
  'cancelled',
  'refused',
  'unreachable',
  'stalled',
] as const;
export type StoreOutcome = (typeof STORE_OUTCOMES)[number];

interface FakeBilling extends Billing {
  /** Sets the store account's subscription. An account that did not buy it gets it through Restore. */
  setStatus(status: StoreStatus): void;
  /** Also resumes the calls that are `stalled`. */
  setOutcome(outcome: StoreOutcome): void;
  approvePendingPurchase(): void;
}

const OTHER_ACCOUNT_TOKEN = 'other-account';

function createProducts(isTrialEligible: boolean): StoreProduct[] {
  return [
    {
      productId: PRODUCT_IDS.annual,
      displayPrice: '£59.99',
      price: 59.99,
      currencyCode: 'GBP',
      trialPeriod: isTrialEligible ? 'P1W' : undefined,
    },
    {
      productId: PRODUCT_IDS.monthly,
      displayPrice: '£9.99',
      price: 9.99,
      currencyCode: 'GBP',
    },
  ];
}

/** The production Billing on an in-memory store. Its receipts go to `validateStoreTransaction`. */
export function createFakeBilling({
  api,
  auth,
  clock,
}: Pick<AppServices, 'api' | 'auth' | 'clock'>): FakeBilling {
  const account = createFakeStoreAccount(auth, clock);
  const changes = createEmitter();
  let outcome: StoreOutcome = 'purchased';
  let outcomeChange = createDeferred();
  let pendingOrder: { planId: PlanId; accountToken: string } | null = null;

  const isTrialEligible = () => account.getStatus() === 'none';

  async function waitForOutcome() {
    while (outcome === 'stalled') {
      await outcomeChange.promise;
    }
    if (outcome === 'unreachable') {
      throw new Error('Simulated failure: the store is unreachable');
    }
    return outcome;
  }

  function completeOrder(planId: PlanId, accountToken: string): void {
    const isTrial = planId === 'annual' && isTrialEligible();
    account.startPeriod(isTrial ? 'trial' : 'active', planId, accountToken);
  }

  const storeClient: StoreClient = {
    manageUrl: 'https://store.invalid/subscriptions',
    async getProducts() {
      await waitForOutcome();
      return createProducts(isTrialEligible());
    },
    async purchaseProduct(productId, accountToken) {
      const planId = productId === PRODUCT_IDS.annual ? 'annual' : 'monthly';
      const purchaseOutcome = await waitForOutcome();
      pendingOrder =
        purchaseOutcome === 'pending' ? { planId, accountToken } : null;
      if (purchaseOutcome !== 'purchased') {
        return { outcome: purchaseOutcome };
      }
      completeOrder(planId, accountToken);
      return {
        outcome: 'purchased',
        transaction: account.getTransactions()[0],
      };
    },
    getTransactions: async () => account.getTransactions(),
    async syncTransactions() {
      await waitForOutcome();
      return true;
    },
    finishTransaction: async () => account.finishTransaction(),
    subscribeToChanges: changes.subscribe,
  };

  return {
    ...createBilling({ api, storeClient }),
    setStatus(status) {
      // Restore does not move an expired purchase, so that one has no buyer.
      account.startPeriod(
        status,
        'annual',
        status === 'expired' ? null : OTHER_ACCOUNT_TOKEN,
      );
      changes.emit();
    },
    setOutcome(nextOutcome) {
      outcome = nextOutcome;
      outcomeChange.resolve();
      outcomeChange = createDeferred();
    },
    approvePendingPurchase() {
      if (pendingOrder) {
        completeOrder(pendingOrder.planId, pendingOrder.accountToken);
        pendingOrder = null;
        changes.emit();
      }
    },
  };
}
