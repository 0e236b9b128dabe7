import { unbindPurchases } from '../billing/unbindPurchases';
import { getAccountReferences } from '../firestore/references';
import { getAccountPrefix } from '../media/objectNames';
import type { ServerServices } from '../ServerServices';

/** Removes the Auth user, documents and media of an account whose user document is deleted. Idempotent. */
export async function purgeAccount(
  {
    auth,
    bucket,
    firestore,
  }: Pick<ServerServices, 'auth' | 'bucket' | 'firestore'>,
  uid: string,
): Promise<void> {
  await unbindPurchases(firestore, uid);
  await bucket.deleteObjects(getAccountPrefix(uid));
  await firestore.recursiveDelete(getAccountReferences(firestore, uid).user);
  await auth.deleteUser(uid).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') {
      throw error;
    }
  });
}
