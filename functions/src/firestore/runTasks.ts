import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { logError } from '../logError';

const TASKS_PER_PAGE = 25;

/** Runs the tasks of each page concurrently. A failed task remains for the next run. */
export async function runTasks<Task>(
  tasks: Query<Task>,
  runTask: (task: QueryDocumentSnapshot<Task>) => Promise<void>,
): Promise<void> {
  const page = await tasks.limit(TASKS_PER_PAGE).get();
  await Promise.all(
    page.docs.map(task =>
      runTask(task).catch((error: unknown) =>
        logError(`Task ${task.ref.path} failed`, error),
      ),
    ),
  );
  if (page.size === TASKS_PER_PAGE) {
    await runTasks(tasks.startAfter(page.docs.at(-1)), runTask);
  }
}
