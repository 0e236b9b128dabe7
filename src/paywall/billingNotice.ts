import type { BillingResult } from 'services/billing/Billing';

/** `confirm` sends a completed purchase to the server again. */
export type BillingAction = 'purchase' | 'confirm' | 'restore';

export type BillingNotice =
  | 'pending'
  | 'unconfirmed'
  | 'refused'
  | 'invalid'
  | 'otherAccount'
  | 'nothingToRestore'
  | 'storeUnreachable'
  | 'serverUnreachable';

/** Returns null for a result that needs no explanation. */
export function selectNotice(
  action: BillingAction,
  status: BillingResult['status'],
): BillingNotice | null {
  const isRestore = action === 'restore';
  switch (status) {
    case 'trial':
    case 'active':
    case 'cancelled':
      return null;
    case 'pending':
    case 'refused':
    case 'invalid':
      return status;
    case 'none':
    case 'expired':
      return isRestore ? 'nothingToRestore' : 'refused';
    case 'other_account':
      // A restore leaves a purchase with another account only when it has expired.
      return isRestore ? 'nothingToRestore' : 'otherAccount';
    case 'store_unreachable':
      return action === 'confirm' ? 'unconfirmed' : 'storeUnreachable';
    case 'server_unreachable':
      return isRestore ? 'serverUnreachable' : 'unconfirmed';
  }
}
