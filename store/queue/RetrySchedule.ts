import { MS_PER_MINUTE, MS_PER_SECOND } from 'domain/calendar';

const FIRST_DELAY_MS = 4 * MS_PER_SECOND;
const MAX_DELAY_MS = 15 * MS_PER_MINUTE;

/** Exponential backoff per key, so one failing item does not delay the others. */
export class RetrySchedule {
  private readonly onDue: () => void;
  private readonly failureCounts = new Map<string, number>();
  private readonly timers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(onDue: () => void) {
    this.onDue = onDue;
  }

  isWaiting(key: string): boolean {
    return this.timers.has(key);
  }

  /** Waits for 50% to 100% of a delay that doubles with each consecutive failure. */
  recordFailure(key: string): void {
    const failureCount = this.failureCounts.get(key) ?? 0;
    this.failureCounts.set(key, failureCount + 1);
    const delayMs = Math.min(MAX_DELAY_MS, FIRST_DELAY_MS * 2 ** failureCount);
    this.scheduleRetry(key, (delayMs * (1 + Math.random())) / 2);
  }

  recordSuccess(key: string): void {
    this.failureCounts.delete(key);
  }

  scheduleRetry(key: string, delayMs: number): void {
    this.cancelTimer(key);
    const timer = setTimeout(() => {
      this.timers.delete(key);
      this.onDue();
    }, delayMs);
    this.timers.set(key, timer);
  }

  /** Makes every key due, without calling `onDue`. */
  cancelTimers(): void {
    [...this.timers.keys()].forEach(key => this.cancelTimer(key));
  }

  private cancelTimer(key: string): void {
    const timer = this.timers.get(key);
    if (timer !== undefined) {
      clearTimeout(timer);
      this.timers.delete(key);
    }
  }
}
