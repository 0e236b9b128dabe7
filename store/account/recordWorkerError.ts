import { ApiError } from 'services/api/Api';

import type { AccountContext } from './AccountContext';

/** An ApiError is an expected condition that the screens show; any other error is reported. */
export function recordWorkerError(
  { services, store }: AccountContext,
  error: unknown,
): void {
  if (error instanceof ApiError) {
    store.setState({ isServerUnreachable: true });
  } else {
    services.crashReporter.captureError(error);
  }
}
