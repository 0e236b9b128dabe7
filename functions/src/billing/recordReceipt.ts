import {
  FieldValue,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import type { EpochMs } from 'domain/calendar';
import type { Subscription } from 'domain/user';

import { runAccountTransaction } from '../firestore/accountTransaction';
import {
  getAccountReferences,
  getRootReferences,
} from '../firestore/references';
import type { ServerServices } from '../ServerServices';
import { applyClaim, type Claim } from './binding';
import {
  calculateAccessEnd,
  calculateSubscription,
  mergePurchases,
  type Purchase,
} from './purchase';
import { createPurchaseDocument } from './PurchaseDocument';
import { createPurchaseId } from './purchaseId';
import type { VerifiedReceipt } from './StoreVerifier';

interface WriteContext {
  firestore: Firestore;
  transaction: Transaction;
  now: EpochMs;
}

interface Owner {
  uid: string;
  otherPurchases: Purchase[];
}

/** Returns null for a deleted account. */
async function readOwner(
  { firestore, transaction }: WriteContext,
  uid: string,
  purchaseId: string,
): Promise<Owner | null> {
  const references = getAccountReferences(firestore, uid);
  if (!(await transaction.get(references.user)).exists) {
    return null;
  }
  const { docs } = await transaction.get(references.purchases);
  const otherPurchases = docs
    .filter(({ id }) => id !== purchaseId)
    .map(snapshot => snapshot.data().purchase);
  return { uid, otherPurchases };
}

function writeSubscription(
  { firestore, transaction, now }: WriteContext,
  { uid, otherPurchases }: Owner,
  purchase: Purchase,
): Subscription {
  const subscription = calculateSubscription(
    [...otherPurchases, purchase],
    now,
  );
  transaction.update(getAccountReferences(firestore, uid).user, {
    ...subscription,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return subscription;
}

/** The previous owner keeps this copy, so its earlier sessions keep their Pro detail. */
function createRevokedCopy(
  purchase: Purchase,
  uid: string,
  now: EpochMs,
): Purchase {
  return {
    id: createPurchaseId(purchase.id, uid),
    period: {
      ...purchase.period,
      revokedAt: Math.min(now, calculateAccessEnd(purchase)),
    },
    renewal: null,
    buyer: null,
    playToken: null,
  };
}

async function writePurchase(
  context: WriteContext,
  report: Purchase,
  claim?: Claim,
): Promise<Subscription | null> {
  const { firestore, transaction, now } = context;
  const { purchases } = getRootReferences(firestore);
  const { id } = report;

  const stored =
    (await transaction.get(purchases.doc(id))).data() ??
    createPurchaseDocument(report, null);
  const purchase = mergePurchases(stored.purchase, report);
  const binding = claim
    ? applyClaim(purchase, stored.binding, claim, now)
    : stored.binding;
  const owner = binding && (await readOwner(context, binding.uid, id));
  const previousOwner =
    stored.binding && stored.binding.uid !== binding?.uid
      ? await readOwner(context, stored.binding.uid, id)
      : null;

  transaction.set(purchases.doc(id), createPurchaseDocument(purchase, binding));
  if (previousOwner) {
    const copy = createRevokedCopy(stored.purchase, previousOwner.uid, now);
    transaction.set(
      purchases.doc(copy.id),
      createPurchaseDocument(copy, stored.binding),
    );
    writeSubscription(context, previousOwner, copy);
  }
  const subscription = owner && writeSubscription(context, owner, purchase);
  return owner?.uid === claim?.uid ? subscription : null;
}

/**
 * The only writer of `proStatus`, `proExpiresAt` and `proWillRenew`. Resolves to the
 * claimant's subscription, or to null when the purchase is not bound to the claimant.
 */
export async function recordReceipt(
  { clock, firestore }: ServerServices,
  { purchase, replacedPurchase }: VerifiedReceipt,
  claim?: Claim,
): Promise<Subscription | null> {
  const now = clock.now();
  const recordUnclaimed = (report: Purchase) =>
    firestore.runTransaction(transaction =>
      writePurchase({ firestore, transaction, now }, report),
    );

  if (replacedPurchase) {
    await recordUnclaimed(replacedPurchase);
  }
  if (!claim) {
    return recordUnclaimed(purchase);
  }
  return runAccountTransaction(firestore, claim.uid, ({ transaction }) =>
    writePurchase({ firestore, transaction, now }, purchase, claim),
  );
}
