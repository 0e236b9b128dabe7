import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import { ACCOUNT_DELETED_REASON } from 'domain/api';
import type { DailyDraw } from 'domain/draw';
import type { User } from 'domain/user';

import {
  type SessionDocument,
  type StoredSession,
  type Tombstone,
  toUser,
} from './documents';
import { type AccountReferences, getAccountReferences } from './references';

/** Concurrent calls of one account contend for its user document. The default is 5. */
const MAX_ATTEMPTS = 10;

export interface AccountTransaction {
  transaction: Transaction;
  references: AccountReferences;
  user: User;
  readSession(sessionId: string): Promise<SessionDocument | undefined>;
  /** Writes the draw with the account's next revision, so that phones pull it. */
  saveDraw(draw: DailyDraw): void;
  /** Writes the session with the account's next revision, so that phones pull it. */
  saveSession(session: StoredSession | Tombstone): void;
}

/**
 * Runs `operation` in a transaction that first locks the user document. The lock
 * keeps revisions in commit order, and prevents any write after account deletion,
 * although the account's ID token stays valid for up to an hour.
 */
export function runAccountTransaction<Result>(
  firestore: Firestore,
  uid: string,
  operation: (account: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  const references = getAccountReferences(firestore, uid);
  return firestore.runTransaction(
    async transaction => {
      const userDocument = (await transaction.get(references.user)).data();
      if (!userDocument) {
        throw new HttpsError('permission-denied', 'The account is deleted.', {
          reason: ACCOUNT_DELETED_REASON,
        });
      }

      let revision = userDocument.lastRevision;
      const result = await operation({
        transaction,
        references,
        user: toUser(userDocument),
        async readSession(sessionId) {
          const reference = references.sessions.doc(sessionId);
          return (await transaction.get(reference)).data();
        },
        saveDraw(draw) {
          revision += 1;
          transaction.set(references.draws.doc(draw.date), {
            ...draw,
            revision,
          });
        },
        saveSession(session) {
          revision += 1;
          const reference = references.sessions.doc(session.id);
          transaction.set(reference, { ...session, revision });
        },
      });

      if (revision > userDocument.lastRevision) {
        transaction.update(references.user, { lastRevision: revision });
      }
      return result;
    },
    { maxAttempts: MAX_ATTEMPTS },
  );
}
