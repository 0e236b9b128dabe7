import type { ApiRequest, ApiResponse } from 'domain/api';

import { runAccountTransaction } from '../firestore/accountTransaction';
import { FINAL_DELETION_DELAY_MS } from '../media/lifetimes';
import { getSessionPrefix } from '../media/objectNames';
import type { ServerServices } from '../ServerServices';

/**
 * Replaces a session with a tombstone. An unknown id gets one too, because its
 * upload or analysis request can still be in flight.
 */
export async function deleteSession(
  { bucket, clock, firestore }: ServerServices,
  uid: string,
  { sessionId }: ApiRequest<'deleteSession'>,
): Promise<ApiResponse<'deleteSession'>> {
  const objectPrefix = getSessionPrefix(uid, sessionId);

  await runAccountTransaction(firestore, uid, async account => {
    const { transaction, references } = account;
    const session = await account.readSession(sessionId);
    if (session?.status === 'deleted') {
      return;
    }
    account.saveSession({ id: sessionId, status: 'deleted' });
    transaction.delete(references.feedback.doc(sessionId));
    transaction.set(references.mediaCleanups.doc(sessionId), {
      objectPrefix,
      dueAt: clock.now() + FINAL_DELETION_DELAY_MS,
    });
  });

  await bucket.deleteObjects(objectPrefix);
  return { status: 'deleted' };
}
