import { z } from 'zod';

import { APP_IDENTIFIER } from 'domain/billing';

import type { NotificationResult } from '../StoreVerifier';
import { verifyAppStoreReceipt } from './verifyAppStoreReceipt';
import { verifySignedPayload } from './verifySignedPayload';

export interface AppStoreOptions {
  /** The numeric Apple ID of the app in App Store Connect. */
  appAppleId: number;
  /** The SHA-256 fingerprint of the trusted root certificate, in lower-case hexadecimal. */
  rootFingerprint: string;
}

// `notificationType` is not read: every type carries the complete signed state.
const notificationSchema = z.object({
  data: z
    .object({
      environment: z.string(),
      bundleId: z.string(),
      /** Absent in the sandbox. */
      appAppleId: z.number().optional(),
      signedTransactionInfo: z.string().optional(),
      signedRenewalInfo: z.string().optional(),
    })
    .optional(),
});

/** Verifies the `signedPayload` of an App Store Server Notification, version 2. */
export async function verifyAppStoreNotification(
  signedPayload: string,
  { appAppleId, rootFingerprint }: AppStoreOptions,
): Promise<NotificationResult> {
  const result = await verifySignedPayload(
    signedPayload,
    notificationSchema,
    rootFingerprint,
  );
  if (result.status === 'invalid') {
    return result;
  }
  const { data } = result.payload;
  if (data?.signedTransactionInfo === undefined) {
    return { status: 'ignored' };
  }
  if (
    data.bundleId !== APP_IDENTIFIER ||
    (data.environment === 'Production' && data.appAppleId !== appAppleId)
  ) {
    return { status: 'invalid', reason: 'wrong_app' };
  }
  return verifyAppStoreReceipt(
    {
      signedTransaction: data.signedTransactionInfo,
      signedRenewalInfo: data.signedRenewalInfo ?? null,
    },
    rootFingerprint,
  );
}
