import {
  createAccountToken,
  parseTrialPeriod,
  type Plan,
  PLAN_IDS,
  PRODUCT_IDS,
} from 'domain/billing';

import type { Billing } from './Billing';
import type { StoreProduct } from './StoreClient';
import {
  type BillingDependencies,
  validateTransactions,
} from './validateTransactions';

const PRO_PRODUCT_IDS = Object.values(PRODUCT_IDS);
const STORE_UNREACHABLE = { status: 'store_unreachable' } as const;

function createPlans(products: StoreProduct[]): Plan[] {
  return PLAN_IDS.flatMap(id =>
    products
      .filter(({ productId }) => productId === PRODUCT_IDS[id])
      .map(({ displayPrice, price, currencyCode, trialPeriod }) => ({
        id,
        displayPrice,
        price,
        currencyCode,
        trial: trialPeriod ? parseTrialPeriod(trialPeriod) : null,
      })),
  );
}

function catchStoreError<Result>(
  callStore: () => Promise<Result>,
): Promise<Result | typeof STORE_UNREACHABLE> {
  return callStore().catch(() => STORE_UNREACHABLE);
}

export function createBilling(dependencies: BillingDependencies): Billing {
  const { storeClient } = dependencies;

  async function validateCurrentTransactions(options: { isRestore: boolean }) {
    const transactions = await storeClient.getTransactions(PRO_PRODUCT_IDS);
    return validateTransactions(dependencies, transactions, options);
  }

  return {
    manageUrl: storeClient.manageUrl,
    subscribeToChanges: storeClient.subscribeToChanges,

    getPlans: () =>
      catchStoreError(async () => {
        const products = await storeClient.getProducts(PRO_PRODUCT_IDS);
        const [firstPlan, ...otherPlans] = createPlans(products);
        return firstPlan
          ? { status: 'loaded', plans: [firstPlan, ...otherPlans] }
          : STORE_UNREACHABLE;
      }),

    purchase: (planId, uid) =>
      catchStoreError(async () => {
        const { outcome, transaction } = await storeClient.purchaseProduct(
          PRODUCT_IDS[planId],
          createAccountToken(uid),
        );
        if (outcome !== 'purchased' && outcome !== 'already_owned') {
          return { status: outcome };
        }
        return transaction
          ? validateTransactions(dependencies, [transaction], {
              isRestore: false,
            })
          : validateCurrentTransactions({ isRestore: false });
      }),

    restore: () =>
      catchStoreError(async () =>
        (await storeClient.syncTransactions())
          ? validateCurrentTransactions({ isRestore: true })
          : { status: 'cancelled' },
      ),

    getStatus: () =>
      catchStoreError(() => validateCurrentTransactions({ isRestore: false })),
  };
}
