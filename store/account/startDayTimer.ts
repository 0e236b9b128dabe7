import { MS_PER_MINUTE } from 'domain/calendar';

import type { AccountContext } from './AccountContext';

/**
 * Refreshes `today` at the start of every minute, which covers midnight in every time
 * zone and a change of the clock. Returns the function that stops the timer.
 */
export function startDayTimer({
  services,
  refreshToday,
}: AccountContext): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleRefresh(): void {
    timer = setTimeout(
      () => {
        refreshToday();
        scheduleRefresh();
      },
      MS_PER_MINUTE - (services.clock.now() % MS_PER_MINUTE),
    );
  }

  scheduleRefresh();
  return () => clearTimeout(timer);
}
