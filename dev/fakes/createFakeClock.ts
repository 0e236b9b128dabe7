import type { EpochMs } from 'domain/calendar';
import type { Clock } from 'services/clock/Clock';

/** A Thursday. */
export const DEFAULT_DATE = '2027-01-14';
export const DEFAULT_NOW = Date.parse(`${DEFAULT_DATE}T09:41:00Z`);

/** Time changes only through these controls. */
export interface FakeClock extends Clock {
  setNow(now: EpochMs): void;
  advanceBy(durationMs: number): void;
}

export function createFakeClock(initialNow = DEFAULT_NOW): FakeClock {
  let currentNow = initialNow;
  return {
    now: () => currentNow,
    setNow(now) {
      currentNow = now;
    },
    advanceBy(durationMs) {
      currentNow += durationMs;
    },
  };
}
