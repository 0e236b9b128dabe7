import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { createUser, type User } from 'domain/user';

import { toUser } from '../firestore/documents';
import { getRootReferences } from '../firestore/references';
import type { ServerServices } from '../ServerServices';

export interface SignedInUser {
  user: User;
  isNewUser: boolean;
}

/**
 * Returns the user of a verified address. The lookup uses the server-only `email`
 * field, not Firebase Authentication, where a client can register any address
 * without proof and so obtain a credential for its owner's future account.
 */
export async function findOrCreateUser(
  { clock, firestore }: ServerServices,
  transaction: Transaction,
  email: string,
): Promise<SignedInUser> {
  const { users } = getRootReferences(firestore);
  const query = users.where('email', '==', email).limit(1);
  const [snapshot] = (await transaction.get(query)).docs;
  if (snapshot) {
    return { user: toUser(snapshot.data()), isNewUser: false };
  }

  const reference = users.doc();
  const user = createUser({ id: reference.id, email, createdAt: clock.now() });
  transaction.create(reference, {
    ...user,
    lastRevision: 0,
    updatedAt: FieldValue.serverTimestamp(),
  });
  return { user, isNewUser: true };
}
