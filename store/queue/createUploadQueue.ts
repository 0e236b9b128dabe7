import type { AnalyseResponse } from 'domain/api';
import { MS_PER_SECOND } from 'domain/calendar';

import type { AccountContext } from '../account/AccountContext';
import { recordWorkerError } from '../account/recordWorkerError';
import type { Worker } from '../account/Worker';
import { selectHasConsent, selectHasUnsentChanges } from '../selectors';
import { analyseSession } from './analyseSession';
import { createSerialTask } from './createSerialTask';
import { getJobKey, type Job, listJobs } from './jobs';
import { RetrySchedule } from './RetrySchedule';
import { uploadVideo } from './uploadFile';

/** The holder of a lease usually finishes long before the lease expires. */
const MAX_POLL_INTERVAL_SEC = 5;

/** One worker that uploads and analyses the account's sessions. Its jobs derive from the persisted state. */
export function createUploadQueue(
  context: AccountContext,
  syncWorker: Worker,
): Worker {
  const { store } = context;
  const retries = new RetrySchedule(() => {
    void runQueue();
  });
  let isStarted = false;
  let active: { job: Job; controller: AbortController } | null = null;

  function canRunJobs(): boolean {
    const state = store.getState();
    return isStarted && state.isOnline && selectHasConsent(state);
  }

  function listDueJobs(): Job[] {
    return canRunJobs()
      ? listJobs(store.getState()).filter(
          job => !retries.isWaiting(getJobKey(job)),
        )
      : [];
  }

  /** Aborts the active job when it is no longer due, or when it is a video and an analysis is due. */
  function abortSupersededJob(): void {
    if (!active) {
      return;
    }
    const dueJobs = listDueJobs();
    const isStillDue = dueJobs.map(getJobKey).includes(getJobKey(active.job));
    if (
      !isStillDue ||
      (active.job.type === 'video' && dueJobs[0]?.type === 'analysis')
    ) {
      active.controller.abort();
    }
  }

  async function scheduleNextAttempt(
    key: string,
    response: AnalyseResponse,
  ): Promise<void> {
    if (response.status === 'in_progress') {
      retries.scheduleRetry(
        key,
        Math.min(response.retryAfterSec, MAX_POLL_INTERVAL_SEC) * MS_PER_SECOND,
      );
    } else if (listJobs(store.getState()).map(getJobKey).includes(key)) {
      retries.recordFailure(key);
    }
    if (response.status === 'consent_required') {
      // Another phone withdrew the consent.
      await syncWorker.run();
    }
  }

  async function runJob(job: Job): Promise<void> {
    const controller = new AbortController();
    const session = store.getState().sessions[job.sessionId];
    active = { job, controller };
    try {
      if (job.type === 'video') {
        await uploadVideo(context, job.sessionId, controller.signal);
      } else if (session) {
        await scheduleNextAttempt(
          getJobKey(job),
          await analyseSession(context, session, controller.signal),
        );
      }
    } catch (error) {
      if (!controller.signal.aborted) {
        recordWorkerError(context, error);
        retries.recordFailure(getJobKey(job));
      }
    } finally {
      active = null;
    }
  }

  const runDueJobs = createSerialTask(async () => {
    while (listDueJobs().length > 0) {
      if (selectHasUnsentChanges(store.getState())) {
        await syncWorker.run();
      }
      const [job] = listDueJobs();
      if (job) {
        await runJob(job);
      }
    }
  });

  function runQueue(): Promise<void> {
    abortSupersededJob();
    return runDueJobs();
  }

  return {
    run: runQueue,
    resetBackoff: () => retries.cancelTimers(),
    start() {
      isStarted = true;
    },
    stop() {
      isStarted = false;
      retries.cancelTimers();
      abortSupersededJob();
    },
  };
}
