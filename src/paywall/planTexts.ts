import {
  calculateMonthlyPrice,
  calculateSavingPercent,
  type Plan,
  type TrialPeriod,
} from 'domain/billing';
import { i18n } from 'i18n/i18n';

function formatTrialPeriod({ unit, count }: TrialPeriod): string {
  return i18n.t(`paywall:trial.${unit}`, { count });
}

/** Returns "£59.99 a year". */
export function formatPlanPrice({ id, displayPrice }: Plan): string {
  return i18n.t(`paywall:plans.${id}.price`, { price: displayPrice });
}

/** Uses the device's locale, as the store does for `displayPrice`. */
export function formatMonthlyEquivalent(plan: Plan): string {
  const price = calculateMonthlyPrice(plan).toLocaleString(undefined, {
    style: 'currency',
    currency: plan.currencyCode,
  });
  return i18n.t('paywall:plans.monthly.price', { price });
}

/** Returns the trial of `plan`, or else its saving against the other `plans`. */
export function formatPlanBadge(
  plan: Plan,
  plans: readonly Plan[],
): string | null {
  if (plan.trial) {
    return i18n.t('paywall:trial.badge', {
      period: formatTrialPeriod(plan.trial),
    });
  }
  const percent = calculateSavingPercent(plan, plans);
  return percent > 0 ? i18n.t('paywall:saving', { percent }) : null;
}

export function formatPlanTerms(plan: Plan): string {
  const price = formatPlanPrice(plan);
  return plan.trial
    ? i18n.t('paywall:terms.trial', {
        period: formatTrialPeriod(plan.trial),
        price,
      })
    : i18n.t('paywall:terms.paid', { price });
}
