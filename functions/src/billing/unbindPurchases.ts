import type { Firestore } from 'firebase-admin/firestore';

import { getAccountReferences } from '../firestore/references';
import { createPurchaseDocument } from './PurchaseDocument';

/**
 * Removes everything that links a purchase to `uid`. Its dates stay, because an App
 * Store transaction signed before a refund would otherwise be valid again.
 */
export function unbindPurchases(
  firestore: Firestore,
  uid: string,
): Promise<void> {
  const { purchases } = getAccountReferences(firestore, uid);
  return firestore.runTransaction(async transaction => {
    for (const snapshot of (await transaction.get(purchases)).docs) {
      const { purchase } = snapshot.data();
      transaction.set(snapshot.ref, createPurchaseDocument(purchase, null));
    }
  });
}
