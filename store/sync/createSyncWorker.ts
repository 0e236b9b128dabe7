import { isApiError } from 'services/api/Api';

import type { AccountContext } from '../account/AccountContext';
import { prefetchFeedback } from '../account/prefetchFeedback';
import { recordWorkerError } from '../account/recordWorkerError';
import type { Worker } from '../account/Worker';
import { createSerialTask } from '../queue/createSerialTask';
import { RetrySchedule } from '../queue/RetrySchedule';
import { syncAccount } from './syncAccount';

const RETRY_KEY = 'sync';

export function createSyncWorker(
  context: AccountContext,
  onRetryDue: () => void,
): Worker {
  const retries = new RetrySchedule(onRetryDue);
  let isStarted = false;

  const run = createSerialTask(async () => {
    if (!isStarted || !context.store.getState().isOnline) {
      return;
    }
    retries.cancelTimers();
    try {
      const { sessions } = context.store.getState();
      await syncAccount(context);
      prefetchFeedback(context, sessions).catch(error =>
        recordWorkerError(context, error),
      );
      retries.recordSuccess(RETRY_KEY);
    } catch (error) {
      if (isApiError(error, 'refused')) {
        // The app and the server disagree on a schema, so no retry succeeds.
        context.services.crashReporter.captureError(error);
      }
      if (isStarted) {
        recordWorkerError(context, error);
        retries.recordFailure(RETRY_KEY);
      }
    }
  });

  return {
    run,
    resetBackoff: () => retries.cancelTimers(),
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      retries.cancelTimers();
    },
  };
}
