import type { PlanId } from 'domain/billing';
import { MS_PER_DAY, MS_PER_MINUTE } from 'domain/calendar';
import type { Auth } from 'services/auth/Auth';
import type { StoreTransaction } from 'services/billing/StoreClient';
import type { Clock } from 'services/clock/Clock';

import { createFakeReceipt, type FakePurchase } from './fakeReceipt';

/** `cancelled` is active without renewal. */
export const STORE_STATUSES = [
  'none',
  'trial',
  'active',
  'cancelled',
  'expired',
] as const;
export type StoreStatus = (typeof STORE_STATUSES)[number];

const TRIAL_DAYS = 7;
const PLAN_DAYS: Record<PlanId, number> = { annual: 365, monthly: 30 };

function getRemainingMs(status: StoreStatus, planId: PlanId): number {
  if (status === 'expired') {
    return -MS_PER_MINUTE;
  }
  return (status === 'trial' ? TRIAL_DAYS : PLAN_DAYS[planId]) * MS_PER_DAY;
}

/** The subscription of the phone's store account. */
export function createFakeStoreAccount(auth: Auth, clock: Clock) {
  let status: StoreStatus = 'none';
  let purchase: Omit<FakePurchase, 'id'> | null = null;
  let currentPlanId: PlanId = 'annual';
  let isFinished = false;

  // The server outlives this fake, so the id derives from the uid: stable across reloads, distinct across tests.
  let purchaseId = '';
  auth.subscribe(uid => {
    purchaseId = `fake-${uid}`;
  });

  function startPeriod(
    nextStatus: StoreStatus,
    planId: PlanId,
    accountToken: string | null,
  ): void {
    const now = clock.now();
    status = nextStatus;
    currentPlanId = planId;
    isFinished = false;
    purchase = {
      // The server keeps the latest period, and the clock of a test does not advance.
      startedAt: Math.max(now, (purchase?.startedAt ?? 0) + 1),
      expiresAt: now + getRemainingMs(status, planId),
      isTrial: status === 'trial',
      willRenew: status === 'trial' || status === 'active',
      accountToken,
    };
  }

  return {
    getStatus: () => status,
    startPeriod,
    getTransactions(): StoreTransaction[] {
      if (purchase?.willRenew && purchase.expiresAt <= clock.now()) {
        startPeriod('active', currentPlanId, purchase.accountToken);
      }
      if (purchase === null || status === 'none') {
        return [];
      }
      const receipt = createFakeReceipt({ ...purchase, id: purchaseId });
      return [{ id: purchaseId, isFinished, receipt }];
    },
    finishTransaction(): void {
      isFinished = true;
    },
  };
}
