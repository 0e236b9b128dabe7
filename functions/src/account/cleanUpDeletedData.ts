import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { AccountCleanup, MediaCleanup } from '../firestore/documents';
import { getRootReferences } from '../firestore/references';
import { runTasks } from '../firestore/runTasks';
import type { ServerServices } from '../ServerServices';
import { purgeAccount } from './purgeAccount';

async function cleanUpAccount(
  services: ServerServices,
  task: QueryDocumentSnapshot<AccountCleanup>,
): Promise<void> {
  const isFinalRun = task.data().dueAt <= services.clock.now();
  await purgeAccount(services, task.id);
  if (isFinalRun) {
    await task.ref.delete();
  }
}

/**
 * The task stays locked while the objects are deleted, so analyseSession cannot
 * store a session whose media is being deleted.
 */
function cleanUpMedia(
  { bucket, clock, firestore }: ServerServices,
  { ref }: QueryDocumentSnapshot<MediaCleanup>,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const task = (await transaction.get(ref)).data();
    if (task && task.dueAt <= clock.now()) {
      await bucket.deleteObjects(task.objectPrefix);
      transaction.delete(ref);
    }
  });
}

/**
 * Finishes interrupted account deletions, and removes orphaned uploads and media
 * that arrived after its deletion. It reads only the pending tasks, never the users.
 */
export async function cleanUpDeletedData(
  services: ServerServices,
): Promise<void> {
  const { clock, firestore } = services;
  const { accountCleanups, mediaCleanups } = getRootReferences(firestore);

  await runTasks(accountCleanups.orderBy('dueAt'), task =>
    cleanUpAccount(services, task),
  );
  await runTasks(
    mediaCleanups.where('dueAt', '<=', clock.now()).orderBy('dueAt'),
    task => cleanUpMedia(services, task),
  );
}
