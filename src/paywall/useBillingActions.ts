import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanId } from 'domain/billing';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import { useToast } from 'hooks/useToast';
import type { BillingResult } from 'services/billing/Billing';

import {
  type BillingAction,
  type BillingNotice,
  selectNotice,
} from './billingNotice';

export type BillingActions = ReturnType<typeof useBillingActions>;

export function useBillingActions(onRestored?: () => void) {
  const { t } = useTranslation('paywall');
  const { billing, crashReporter } = useServices();
  const { saveSubscription } = useAccountActions();
  const uid = useAccountState(state => state.user.id);
  const showToast = useToast();
  const [runningAction, setRunningAction] = useState<BillingAction | null>(
    null,
  );
  const [notice, setNotice] = useState<BillingNotice | null>(null);

  async function runAction(
    action: BillingAction,
    callBilling: () => Promise<BillingResult>,
  ) {
    setRunningAction(action);
    const { status, subscription } = await callBilling();
    if (subscription) {
      // The server has the subscription, so a storage failure is reported but not shown.
      saveSubscription(subscription).catch(error =>
        crashReporter.captureError(error),
      );
    }
    setNotice(selectNotice(action, status));
    setRunningAction(null);
    return status;
  }

  return {
    runningAction,
    notice,
    async purchasePlan(planId: PlanId) {
      setNotice(null);
      await runAction('purchase', () => billing.purchase(planId, uid));
    },
    async confirmPurchase() {
      await runAction('confirm', () => billing.getStatus());
    },
    async restorePurchases() {
      setNotice(null);
      const status = await runAction('restore', () => billing.restore());
      if (status === 'trial' || status === 'active') {
        showToast({ message: t('restored'), tone: 'success' });
        onRestored?.();
      }
    },
  };
}
