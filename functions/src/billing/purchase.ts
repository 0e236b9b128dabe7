import type { EpochMs } from 'domain/calendar';
import type { Subscription } from 'domain/user';

export interface BillingPeriod {
  startedAt: EpochMs;
  expiresAt: EpochMs;
  /** Set when access was withdrawn, for example by a refund. */
  revokedAt: EpochMs | null;
  isTrial: boolean;
  /** When the store signed or returned this state. */
  reportedAt: EpochMs;
}

export interface Renewal {
  willRenew: boolean;
  /** Set while the store retries a failed payment and access continues. */
  graceExpiresAt: EpochMs | null;
  reportedAt: EpochMs;
}

/** The account that was signed in when the user last subscribed. */
export interface Buyer {
  accountToken: string;
  purchasedAt: EpochMs;
}

/** The verified state of one store subscription. `id` is stable across renewals. */
export interface Purchase {
  id: string;
  period: BillingPeriod;
  renewal: Renewal | null;
  /** Null for a purchase made outside the app. */
  buyer: Buyer | null;
  /** The token for the daily Play re-check; null for an App Store purchase. */
  playToken: string | null;
}

type Comparator<Value> = (first: Value, second: Value) => number;

// Each comparator covers every field, so a tie never depends on arrival order.

/** A later period wins over a later report: refunding January does not revoke February. */
const comparePeriods: Comparator<BillingPeriod> = (first, second) =>
  first.startedAt - second.startedAt ||
  first.reportedAt - second.reportedAt ||
  (first.revokedAt ?? -1) - (second.revokedAt ?? -1) ||
  first.expiresAt - second.expiresAt ||
  Number(second.isTrial) - Number(first.isTrial);

const compareRenewals: Comparator<Renewal> = (first, second) =>
  first.reportedAt - second.reportedAt ||
  (first.graceExpiresAt ?? -1) - (second.graceExpiresAt ?? -1) ||
  Number(first.willRenew) - Number(second.willRenew);

const compareBuyers: Comparator<Buyer> = (first, second) =>
  first.purchasedAt - second.purchasedAt ||
  first.accountToken.localeCompare(second.accountToken);

function selectLatest<Value>(
  first: Value,
  second: Value,
  compare: Comparator<NonNullable<Value>>,
): Value {
  if (!first || !second) {
    return first ?? second;
  }
  return compare(first, second) >= 0 ? first : second;
}

/** Combines two reports of one purchase. It is commutative, associative and idempotent. */
export function mergePurchases(first: Purchase, second: Purchase): Purchase {
  return {
    id: first.id,
    period: selectLatest(first.period, second.period, comparePeriods),
    renewal: selectLatest(first.renewal, second.renewal, compareRenewals),
    buyer: selectLatest(first.buyer, second.buyer, compareBuyers),
    playToken: first.playToken ?? second.playToken,
  };
}

export function calculateAccessEnd({ period, renewal }: Purchase): EpochMs {
  return period.revokedAt === null
    ? Math.max(period.expiresAt, renewal?.graceExpiresAt ?? 0)
    : Math.min(period.expiresAt, period.revokedAt);
}

/** Reduces all purchases of one account to its subscription at `now`. */
export function calculateSubscription(
  purchases: readonly Purchase[],
  now: EpochMs,
): Subscription {
  if (purchases.length === 0) {
    return { proStatus: 'none', proExpiresAt: null, proWillRenew: false };
  }
  const proExpiresAt = Math.max(...purchases.map(calculateAccessEnd));
  const activePurchases = purchases.filter(
    purchase => now < calculateAccessEnd(purchase),
  );
  if (activePurchases.length === 0) {
    return { proStatus: 'expired', proExpiresAt, proWillRenew: false };
  }
  const isTrial = activePurchases.every(
    ({ period }) => period.isTrial && now < period.expiresAt,
  );
  return {
    proStatus: isTrial ? 'trial' : 'active',
    proExpiresAt,
    // A subscription renews until the store reports otherwise.
    proWillRenew: activePurchases.some(
      ({ renewal }) => renewal?.willRenew ?? true,
    ),
  };
}
