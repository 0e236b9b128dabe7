import { readFileSync, renameSync, writeFileSync } from 'node:fs';

import type { EpochMs } from 'domain/calendar';
import type { Clock } from 'services/clock/Clock';

/** The Functions emulator does not reload when a dotfile in its source directory changes. */
export const CLOCK_FILE_NAME = '.clock-offset';

export interface SharedClock extends Clock {
  /** The clock keeps running from `now`. Null restores the system time. */
  setNow(now: EpochMs | null): void;
}

/** Keeps its offset from the system time in a file, because each emulated function is a process. */
export function createSharedClock(filePath: string): SharedClock {
  return {
    now: () => Date.now() + Number(readFileSync(filePath, 'utf8')),

    setNow(now) {
      // The rename is atomic, so a reader never sees an empty file.
      writeFileSync(
        `${filePath}.next`,
        String(now === null ? 0 : now - Date.now()),
      );
      renameSync(`${filePath}.next`, filePath);
    },
  };
}
