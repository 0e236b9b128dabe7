import { createDeferred } from 'dev/fakes/createDeferred';
import { MS_PER_MINUTE } from 'domain/calendar';
import type { AnalysisInput } from 'functions/src/analysis/RecordingAnalyser';
import type { ServerServices } from 'functions/src/ServerServices';
import { type Api, ApiError } from 'services/api/Api';

import { createInProcessApi } from '../server/createInProcessApi';
import type { DrawFault } from './createFaultSource';
import type { Scheduler } from './createScheduler';

/** Just over the lease duration, so a stalled analysis races with the one that replaces it. */
const STALL_DURATION_MS = 4 * MS_PER_MINUTE;

interface StallingApiOptions {
  uid: string;
  services: ServerServices;
  scheduler: Scheduler;
  drawFault: DrawFault;
  /** Called for each analysis that yields a score without having stalled. */
  onScore: (sessionId: string) => void;
}

/** Runs the production handlers. A stalled analysis times out on the phone and resumes later. */
export function createStallingApi({
  uid,
  services,
  scheduler,
  drawFault,
  onScore,
}: StallingApiOptions): Api {
  return {
    call(name, request) {
      const timeout = createDeferred<never>();

      async function stallAnalysis(): Promise<void> {
        timeout.reject(new ApiError('unreachable', `${name} timed out`));
        await new Promise(resolve => setTimeout(resolve, STALL_DURATION_MS));
        void scheduler.trackTask(response);
      }

      async function analyseRecording(input: AnalysisInput) {
        const isStalled = drawFault('analysis', ['stalled']) !== null;
        if (isStalled) {
          await stallAnalysis();
        }
        const result = await services.recordingAnalyser.analyseRecording(input);
        if (result.status === 'scored' && !isStalled) {
          onScore(input.sessionId);
        }
        return result;
      }

      const response = createInProcessApi(
        { ...services, recordingAnalyser: { analyseRecording } },
        () => ({ uid }),
      ).call(name, request);
      return Promise.race([response, timeout.promise]);
    },
  };
}
