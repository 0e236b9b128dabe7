/**
 * Returns a function that runs `task`, never concurrently. Calls during a run cause
 * one more run, and every call resolves after a run that started after it.
 */
export function createSerialTask(
  task: () => Promise<void>,
): () => Promise<void> {
  let currentRun: Promise<void> = Promise.resolve();
  let isRunQueued = false;

  function startRun(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      currentRun = currentRun.then(startRun, startRun);
    }
    return currentRun;
  };
}
