import { v5 as uuidV5 } from 'uuid';
import { z } from 'zod';

import { DAYS_PER_WEEK } from './calendar';

/** The iOS bundle identifier and the Android package name. */
export const APP_IDENTIFIER = 'com.spokecoach.app';

/** In display order. */
export const PLAN_IDS = ['annual', 'monthly'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

/** The same identifiers are configured in App Store Connect and in the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  annual: 'spoke.pro.annual',
  monthly: 'spoke.pro.monthly',
};

const MONTHS_PER_YEAR = 12;
const ACCOUNT_TOKEN_NAMESPACE = '93678085-702d-4a27-8bc4-ad5a9d6f2f71';
const MAX_JWS_LENGTH = 16_384;
const MAX_PLAY_TOKEN_LENGTH = 4096;

export interface TrialPeriod {
  unit: 'day' | 'month';
  count: number;
}

export interface Plan {
  id: PlanId;
  /** The price of one billing period, localised by the store. */
  displayPrice: string;
  /** The same price in units of `currencyCode`. */
  price: number;
  currencyCode: string;
  /** Null when the plan has no free trial or the store account is not eligible. */
  trial: TrialPeriod | null;
}

const jwsSchema = z.string().min(1).max(MAX_JWS_LENGTH);

/** The proof of purchase that the app sends to the server. */
export const receiptSchema = z.discriminatedUnion('store', [
  z.strictObject({
    store: z.literal('app_store'),
    signedTransaction: jwsSchema,
    signedRenewalInfo: jwsSchema.nullable(),
  }),
  z.strictObject({
    store: z.literal('play'),
    // The token becomes a URL path segment, so it must not be `.` or `..`.
    purchaseToken: z
      .string()
      .max(MAX_PLAY_TOKEN_LENGTH)
      .regex(/^[\w-][!-~]*$/),
  }),
]);
export type Receipt = z.infer<typeof receiptSchema>;

export function isProProduct(productId: string): boolean {
  return Object.values(PRODUCT_IDS).includes(productId);
}

/** Returns the UUID that the store attaches to the purchases of `uid`. It does not reveal `uid`. */
export function createAccountToken(uid: string): string {
  return uuidV5(uid, ACCOUNT_TOKEN_NAMESPACE);
}

/** Parses an ISO 8601 period in years and months, or in weeks and days. */
export function parseTrialPeriod(isoPeriod: string): TrialPeriod | null {
  const readCount = (designator: string) =>
    Number(new RegExp(`(\\d+)${designator}`).exec(isoPeriod)?.[1] ?? 0);

  const monthCount = readCount('Y') * MONTHS_PER_YEAR + readCount('M');
  if (monthCount > 0) {
    return { unit: 'month', count: monthCount };
  }
  const dayCount = readCount('W') * DAYS_PER_WEEK + readCount('D');
  return dayCount > 0 ? { unit: 'day', count: dayCount } : null;
}

export function calculateMonthlyPrice({ id, price }: Plan): number {
  return id === 'annual' ? price / MONTHS_PER_YEAR : price;
}

/** Returns the saving of `plan` against the highest monthly price in `plans`, rounded down. */
export function calculateSavingPercent(
  plan: Plan,
  plans: readonly Plan[],
): number {
  const highestPrice = Math.max(...plans.map(calculateMonthlyPrice));
  return Math.floor(
    (100 * (highestPrice - calculateMonthlyPrice(plan))) / highestPrice,
  );
}
