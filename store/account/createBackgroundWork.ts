import { createSerialTask } from '../queue/createSerialTask';
import { createUploadQueue } from '../queue/createUploadQueue';
import { createSyncWorker } from '../sync/createSyncWorker';
import type { AccountContext } from './AccountContext';
import { removeUnneededMedia } from './localMedia';
import { recordWorkerError } from './recordWorkerError';
import { startDayTimer } from './startDayTimer';
import { changeProfile } from './stateChanges';

export interface BackgroundWork {
  /** Starts the workers and their triggers, and returns the function that stops them. */
  start(): () => void;
  /** Syncs, processes the due jobs and removes unneeded files. Never rejects. */
  run(): Promise<void>;
  /** Like `run`, including the jobs that wait for a retry. */
  runWithoutBackoff(): Promise<void>;
}

export function createBackgroundWork(context: AccountContext): BackgroundWork {
  const { services, store } = context;
  const syncWorker = createSyncWorker(context, () => {
    void runWorkers();
  });
  const uploadQueue = createUploadQueue(context, syncWorker);
  const removeMedia = createSerialTask(() =>
    removeUnneededMedia(context).catch(error =>
      recordWorkerError(context, error),
    ),
  );

  async function runWorkers(): Promise<void> {
    await Promise.all([
      removeMedia(),
      uploadQueue.run(),
      // A sync can deliver consent, sessions to analyse and deletions.
      syncWorker
        .run()
        .then(() => Promise.all([removeMedia(), uploadQueue.run()])),
    ]);
  }

  function runWithoutBackoff(): Promise<void> {
    syncWorker.resetBackoff();
    uploadQueue.resetBackoff();
    store.setState({ isServerUnreachable: false });
    return runWorkers();
  }

  function refreshFromDevice(): void {
    const timezone = services.device.getTimeZone();
    if (timezone !== store.getState().user.timezone) {
      context
        .updateState(state => changeProfile(state, { timezone }))
        .catch(error => recordWorkerError(context, error));
    }
    context.refreshToday();
  }

  function handleConnectivityChange(isOnline: boolean): void {
    store.setState({ isOnline });
    void runWithoutBackoff();
  }

  function handleForegroundChange(isForeground: boolean): void {
    if (isForeground) {
      refreshFromDevice();
      void runWithoutBackoff();
    }
  }

  return {
    run: runWorkers,
    runWithoutBackoff,
    start() {
      syncWorker.start();
      uploadQueue.start();
      refreshFromDevice();
      const stopFunctions = [
        syncWorker.stop,
        uploadQueue.stop,
        startDayTimer(context),
        services.device.subscribeToForeground(handleForegroundChange),
        // The subscription reports the current state, which starts the first run.
        services.connectivity.subscribe(handleConnectivityChange),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },
  };
}
