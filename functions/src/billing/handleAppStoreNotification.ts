import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

import { logError } from '../logError';
import type { ServerServices } from '../ServerServices';
import { recordReceipt } from './recordReceipt';

/** A notification nests two JWS, each with its certificate chain. */
const MAX_PAYLOAD_LENGTH = 65_536;

const bodySchema = z.object({
  signedPayload: z.string().max(MAX_PAYLOAD_LENGTH),
});

/** Resolves to the HTTP status. The App Store sends a notification again unless that is 200. */
export async function handleAppStoreNotification(
  services: ServerServices,
  body: unknown,
): Promise<200 | 400 | 500> {
  const { data } = bodySchema.safeParse(body);
  if (!data) {
    return 400;
  }
  try {
    const result = await services.storeVerifier.verifyAppStoreNotification(
      data.signedPayload,
    );
    if (result.status === 'invalid') {
      logger.warn('Invalid App Store notification', { reason: result.reason });
      return 400;
    }
    if (result.status === 'verified') {
      await recordReceipt(services, result);
    }
    return 200;
  } catch (error) {
    logError('handleAppStoreNotification failed', error);
    return 500;
  }
}
