/** Background work of one account. It does nothing before `start` and after `stop`. */
export interface Worker {
  start(): void;
  stop(): void;
  /** Processes what is due. Never rejects: a failure schedules a retry. */
  run(): Promise<void>;
  /** Makes every item that waits for a retry due. */
  resetBackoff(): void;
}
