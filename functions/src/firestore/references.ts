import type {
  CollectionReference,
  DocumentData,
  DocumentReference,
  Firestore,
  FirestoreDataConverter,
} from 'firebase-admin/firestore';

import type { Feedback } from 'domain/feedback';

import type { PurchaseDocument } from '../billing/PurchaseDocument';
import type {
  AccountCleanup,
  DrawDocument,
  GoalDocument,
  MediaCleanup,
  RateLimitDocument,
  SessionDocument,
  SignInDocument,
  UsageDocument,
  UserDocument,
} from './documents';

/** Types the documents without validation: only the functions and validated client writes store them. */
function createConverter<
  Document extends DocumentData,
>(): FirestoreDataConverter<Document> {
  return {
    toFirestore: (document: DocumentData) => document,
    fromFirestore: snapshot => snapshot.data() as Document,
  };
}

function getCollection<Document extends DocumentData>(
  parent: Firestore | DocumentReference,
  collectionId: string,
): CollectionReference<Document> {
  return parent
    .collection(collectionId)
    .withConverter(createConverter<Document>());
}

/** `deleteAfter` fields have a TTL policy in firestore.indexes.json. */
export function getRootReferences(firestore: Firestore) {
  return {
    /** By uid. */
    users: getCollection<UserDocument>(firestore, 'users'),
    /** By keyed hash of the e-mail address. */
    signInCodes: getCollection<SignInDocument>(firestore, 'signInCodes'),
    /** By keyed hash of the e-mail or IP address. */
    rateLimits: getCollection<RateLimitDocument>(firestore, 'rateLimits'),
    /** By uid. */
    accountCleanups: getCollection<AccountCleanup>(
      firestore,
      'accountCleanups',
    ),
    /** By hash of the store's identifier. */
    purchases: getCollection<PurchaseDocument>(firestore, 'purchases'),
    /** The tasks of every account. */
    mediaCleanups: firestore
      .collectionGroup('mediaCleanups')
      .withConverter(createConverter<MediaCleanup>()),
  };
}

export function getAccountReferences(firestore: Firestore, uid: string) {
  const { purchases, users } = getRootReferences(firestore);
  const user = users.doc(uid);
  return {
    user,
    goal: getCollection<GoalDocument>(user, 'goals').doc('current'),
    /** By date. */
    draws: getCollection<DrawDocument>(user, 'draws'),
    /** By date. */
    usage: getCollection<UsageDocument>(user, 'usage'),
    /** By session id. */
    sessions: getCollection<SessionDocument>(user, 'sessions'),
    /** By session id, with the Pro fields. */
    feedback: getCollection<Feedback>(user, 'feedback'),
    /** By session id. A task exists only for a deleted session or one without a document. */
    mediaCleanups: getCollection<MediaCleanup>(user, 'mediaCleanups'),
    purchases: purchases.where('binding.uid', '==', uid),
    receiptRateLimit: getCollection<RateLimitDocument>(user, 'rateLimits').doc(
      'receipts',
    ),
    uploadRateLimit: getCollection<RateLimitDocument>(user, 'rateLimits').doc(
      'uploads',
    ),
  };
}

export type AccountReferences = ReturnType<typeof getAccountReferences>;
