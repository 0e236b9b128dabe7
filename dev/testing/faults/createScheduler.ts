import { setImmediate } from 'node:timers/promises';

import type { FakeClock } from 'dev/fakes/createFakeClock';
import { MS_PER_MINUTE } from 'domain/calendar';

export interface Scheduler {
  /** Time does not advance until `task` has settled. Returns `task`. */
  trackTask<Result>(task: Promise<Result>): Promise<Result>;
  /** Advances the clock and the timers together, one minute at a time. */
  advanceTime(minuteCount: number): Promise<void>;
}

/**
 * Skips the time during which no I/O is pending, so that backoffs and leases take no real
 * time. Timers also advance in real time, because the HTTP clients use them during I/O.
 */
export function createScheduler(clock: FakeClock): Scheduler {
  const tasks: Promise<unknown>[] = [];
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'clearImmediate',
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
    ],
  });

  async function waitUntilIdle(): Promise<void> {
    do {
      await Promise.all(tasks.splice(0));
      // The fakes of a phone need only microtasks to start its next request.
      await setImmediate();
    } while (tasks.length > 0);
  }

  return {
    trackTask(task) {
      tasks.push(Promise.allSettled([task]));
      return task;
    },
    async advanceTime(minuteCount) {
      await waitUntilIdle();
      for (let minute = 0; minute < minuteCount; minute++) {
        clock.advanceBy(MS_PER_MINUTE);
        jest.advanceTimersByTime(MS_PER_MINUTE);
        await waitUntilIdle();
      }
    },
  };
}
