import type { Receipt } from 'domain/billing';

import type { Purchase } from './purchase';

export interface VerifiedReceipt {
  status: 'verified';
  purchase: Purchase;
  /** The final state of an earlier purchase that this one replaces. */
  replacedPurchase?: Purchase;
}

export interface InvalidReceipt {
  status: 'invalid';
  reason:
    | 'malformed'
    | 'untrusted_chain'
    | 'bad_signature'
    | 'wrong_app'
    | 'unknown_product'
    | 'unknown_purchase';
}

/** `pending`: the store has not received the payment yet. */
export type ReceiptResult =
  VerifiedReceipt | InvalidReceipt | { status: 'pending' };

/** `ignored`: an authentic notification without a transaction, such as TEST. */
export type NotificationResult =
  VerifiedReceipt | InvalidReceipt | { status: 'ignored' };

export interface StoreVerifier {
  /** Rejects when the store's API is unavailable. */
  verifyReceipt(receipt: Receipt): Promise<ReceiptResult>;
  verifyAppStoreNotification(
    signedPayload: string,
  ): Promise<NotificationResult>;
}
