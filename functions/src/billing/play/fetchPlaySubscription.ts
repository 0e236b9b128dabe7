import type { GoogleAuth } from 'google-auth-library';
import { z } from 'zod';

import { APP_IDENTIFIER } from 'domain/billing';

export const PLAY_API_URL = 'https://androidpublisher.googleapis.com';
export const PLAY_API_SCOPE =
  'https://www.googleapis.com/auth/androidpublisher';

const REQUEST_TIMEOUT_MS = 15_000;
/** 400: malformed, or issued for another app. 404: unknown. 410: expired over 60 days ago. */
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

export interface PlayApi {
  apiUrl: string;
  auth: Pick<GoogleAuth, 'request'>;
}

const timestampSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

// The API omits fields that are false or unset.
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  startTime: timestampSchema.nullish(),
  linkedPurchaseToken: z.string().nullish(),
  externalAccountIdentifiers: z
    .object({ obfuscatedExternalAccountId: z.string().nullish() })
    .nullish(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: timestampSchema.nullish(),
      autoRenewingPlan: z
        .object({ autoRenewEnabled: z.boolean().nullish() })
        .nullish(),
      offerPhase: z.object({ freeTrial: z.object({}).nullish() }).nullish(),
    }),
  ),
});
type PlaySubscription = z.output<typeof subscriptionSchema>;

/** Calls `purchases.subscriptionsv2.get`. Returns null when `purchaseToken` is invalid or unknown. */
export async function fetchPlaySubscription(
  purchaseToken: string,
  { apiUrl, auth }: PlayApi,
): Promise<PlaySubscription | null> {
  const { status, data } = await auth.request({
    url: `${apiUrl}/androidpublisher/v3/applications/${APP_IDENTIFIER}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: () => true,
  });
  if (UNKNOWN_TOKEN_STATUSES.includes(status)) {
    return null;
  }
  if (status !== 200) {
    throw new Error(`purchases.subscriptionsv2.get returned HTTP ${status}`);
  }
  return subscriptionSchema.parse(data);
}
