import type { Plan, PlanId } from 'domain/billing';
import type { ProStatus, Subscription } from 'domain/user';

export type BillingFailure =
  /** The payment awaits approval or completion; `subscribeToChanges` reports its end. */
  | 'pending'
  | 'cancelled'
  /** The store declined the payment, or purchases are restricted on this phone. */
  | 'refused'
  /** The purchase is bound to another Spoke account. */
  | 'other_account'
  /** The server did not accept the receipt. */
  | 'invalid'
  | 'store_unreachable'
  /** The transaction stays unfinished, so the next `getStatus` sends it again. */
  | 'server_unreachable';

export type BillingResult =
  /** The subscription of the signed-in account, as the server has recorded it. */
  | { status: ProStatus; subscription: Subscription }
  /** `none`: the store account has no purchase. */
  | { status: 'none' | BillingFailure; subscription?: undefined };

export type PlansResult =
  | { status: 'loaded'; plans: [Plan, ...Plan[]] }
  | { status: 'store_unreachable' };

/** No method rejects: every failure is a result. */
export interface Billing {
  /** The store's page for changing or cancelling a subscription. */
  manageUrl: string;
  getPlans(): Promise<PlansResult>;
  /** Opens the store's payment sheet. The purchase is marked as made by `uid`. */
  purchase(planId: PlanId, uid: string): Promise<BillingResult>;
  /** Moves the store account's subscription to the signed-in account. It can prompt for a password. */
  restore(): Promise<BillingResult>;
  /** Sends the store account's current purchases to the server, without a prompt. */
  getStatus(): Promise<BillingResult>;
  /** Calls `listener` when a transaction changes outside `purchase`. */
  subscribeToChanges(listener: () => void): () => void;
}
