import { once } from 'node:events';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Registers a function that runs when the script ends, in reverse order of registration. */
export type AddCleanup = (cleanUp: () => unknown) => void;

export interface ScriptContext {
  addCleanup: AddCleanup;
  /** Aborts on Ctrl-C, SIGTERM or SIGHUP. */
  signal: AbortSignal;
}

export async function waitForAbort(signal: AbortSignal): Promise<void> {
  if (!signal.aborted) {
    await once(signal, 'abort');
  }
}

function reportFailure(error: unknown): void {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}

/** Runs `main`, then its cleanup functions, also after an error or a stop signal. */
export async function runScript(
  main: (context: ScriptContext) => Promise<void>,
): Promise<void> {
  const cleanups: Array<() => Promise<unknown>> = [];
  const controller = new AbortController();
  const abortScript = () => controller.abort();
  STOP_SIGNALS.forEach(signalName => process.on(signalName, abortScript));

  await main({
    addCleanup: cleanUp => cleanups.unshift(async () => cleanUp()),
    signal: controller.signal,
  }).catch(reportFailure);

  for (const cleanUp of cleanups) {
    await cleanUp().catch(reportFailure);
  }
  STOP_SIGNALS.forEach(signalName => process.off(signalName, abortScript));
}
