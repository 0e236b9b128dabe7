import type { ApiRequest, StoreTransactionResponse } from 'domain/api';
import { applyClaim } from 'functions/src/billing/binding';
import {
  calculateSubscription,
  mergePurchases,
} from 'functions/src/billing/purchase';
import {
  createPurchaseDocument,
  type PurchaseDocument,
} from 'functions/src/billing/PurchaseDocument';
import type { Clock } from 'services/clock/Clock';

import { verifyFakeReceipt } from '../billing/fakeReceipt';
import type { ServerAccount } from './ServerAccount';

/** Returns `validateStoreTransaction` for the fake store, which has one purchase per account. */
export function createReceiptHandler(clock: Clock) {
  const documents = new Map<string, PurchaseDocument>();

  return (
    account: ServerAccount,
    { receipt, isRestore }: ApiRequest<'validateStoreTransaction'>,
  ): StoreTransactionResponse => {
    const result = verifyFakeReceipt(receipt);
    if (result.status === 'invalid') {
      return { status: 'invalid' };
    }
    const uid = account.user.id;
    const stored =
      documents.get(uid) ?? createPurchaseDocument(result.purchase, null);
    const purchase = mergePurchases(stored.purchase, result.purchase);
    const binding = applyClaim(
      purchase,
      stored.binding,
      { uid, isRestore },
      clock.now(),
    );
    documents.set(uid, createPurchaseDocument(purchase, binding));
    if (binding === null) {
      return { status: 'other_account' };
    }
    const subscription = calculateSubscription([purchase], clock.now());
    account.user = { ...account.user, ...subscription };
    return { status: 'verified', subscription };
  };
}
