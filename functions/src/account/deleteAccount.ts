import type { ApiResponse } from 'domain/api';

import { getAddressRateLimit, getSignInReference } from '../auth/signInRecords';
import { getRootReferences } from '../firestore/references';
import { logError } from '../logError';
import { FINAL_DELETION_DELAY_MS } from '../media/lifetimes';
import type { ServerServices } from '../ServerServices';
import { purgeAccount } from './purgeAccount';

/** Deletes the user document, without which the callables and the security rules refuse `uid`. */
function closeAccount(services: ServerServices, uid: string): Promise<void> {
  const { clock, firestore } = services;
  const { accountCleanups, users } = getRootReferences(firestore);

  return firestore.runTransaction(async transaction => {
    const user = (await transaction.get(users.doc(uid))).data();
    if (!user) {
      return;
    }
    transaction.delete(users.doc(uid));
    transaction.delete(getSignInReference(services, user.email));
    transaction.delete(getAddressRateLimit(services, user.email).reference);
    transaction.set(accountCleanups.doc(uid), {
      dueAt: clock.now() + FINAL_DELETION_DELAY_MS,
    });
  });
}

/** Idempotent, so that a phone can repeat the call after a lost response. */
export async function deleteAccount(
  services: ServerServices,
  uid: string,
): Promise<ApiResponse<'deleteAccount'>> {
  await closeAccount(services, uid);
  try {
    await purgeAccount(services, uid);
  } catch (error) {
    logError('purgeAccount failed; the scheduled cleanup retries it', error);
  }
  return { status: 'deleted' };
}
