import { logger } from 'firebase-functions/logger';

import type { ApiRequest, StoreTransactionResponse } from 'domain/api';

import { runAccountTransaction } from '../firestore/accountTransaction';
import { enforceRateLimit } from '../firestore/rateLimit';
import type { ServerServices } from '../ServerServices';
import { recordReceipt } from './recordReceipt';

/** Keeps one account from using up the Play Developer API's quota. */
const MAX_RECEIPTS_PER_HOUR = 120;

function countReceipt(
  { clock, firestore }: ServerServices,
  uid: string,
): Promise<void> {
  return runAccountTransaction(
    firestore,
    uid,
    ({ transaction, references }) => {
      const rateLimit = {
        reference: references.receiptRateLimit,
        maxRequestsPerHour: MAX_RECEIPTS_PER_HOUR,
      };
      return enforceRateLimit(transaction, rateLimit, clock.now());
    },
  );
}

export async function validateStoreTransaction(
  services: ServerServices,
  uid: string,
  { receipt, isRestore }: ApiRequest<'validateStoreTransaction'>,
): Promise<StoreTransactionResponse> {
  await countReceipt(services, uid);
  const result = await services.storeVerifier.verifyReceipt(receipt);
  if (result.status === 'invalid') {
    logger.warn('Invalid receipt', {
      store: receipt.store,
      reason: result.reason,
    });
  }
  if (result.status !== 'verified') {
    return { status: result.status };
  }
  const subscription = await recordReceipt(services, result, {
    uid,
    isRestore,
  });
  return subscription
    ? { status: 'verified', subscription }
    : { status: 'other_account' };
}
