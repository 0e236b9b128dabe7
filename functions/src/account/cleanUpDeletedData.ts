import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import type { AccountCleanup, MediaCleanup } from '../firestore/documents';
import { getRootReferences } from '../firestore/references';
import { logError } from '../logError';
import type { ServerServices } from '../ServerServices';
import { purgeAccount } from './purgeAccount';

const TASKS_PER_PAGE = 25;

/** Runs the tasks of each page concurrently. A failed task remains for the next run. */
async function runTasks<Task>(
  tasks: Query<Task>,
  runTask: (task: QueryDocumentSnapshot<Task>) => Promise<void>,
): Promise<void> {
  const page = await tasks.limit(TASKS_PER_PAGE).get();
  await Promise.all(
    page.docs.map(task =>
      runTask(task).catch((error: unknown) =>
        logError(`Cleanup task ${task.ref.path} failed`, error),
      ),
    ),
  );
  if (page.size === TASKS_PER_PAGE) {
    await runTasks(tasks.startAfter(page.docs.at(-1)), runTask);
  }
}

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
 * store a session whose media is about to disappear.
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
