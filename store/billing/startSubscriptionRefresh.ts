import { shallow } from 'zustand/vanilla/shallow';

import { getSubscription } from 'domain/user';
import type { AppServices } from 'services/AppServices';

import type { Account } from '../Account';
import { createSerialTask } from '../queue/createSerialTask';
import { RetrySchedule } from '../queue/RetrySchedule';

const RETRY_KEY = 'subscription';

/**
 * Sends the store's current purchases to the server at launch, on foreground, on
 * reconnect and when a transaction changes. Returns the function that stops it.
 */
export function startSubscriptionRefresh(
  { billing, connectivity, crashReporter, device }: AppServices,
  { store, actions }: Account,
): () => void {
  const retries = new RetrySchedule(requestRefresh);
  let isOnline = false;
  let isStopped = false;

  const refreshSubscription = createSerialTask(async () => {
    if (isStopped || !isOnline) {
      return;
    }
    retries.cancelTimers();
    const { status, subscription } = await billing.getStatus();
    if (isStopped) {
      return;
    }
    if (status === 'server_unreachable') {
      retries.recordFailure(RETRY_KEY);
      return;
    }
    retries.recordSuccess(RETRY_KEY);
    if (
      subscription &&
      !shallow(subscription, getSubscription(store.getState().user))
    ) {
      await actions.saveSubscription(subscription);
    }
  });

  function requestRefresh(): void {
    refreshSubscription().catch(error => crashReporter.captureError(error));
  }

  const stopFunctions = [
    billing.subscribeToChanges(requestRefresh),
    device.subscribeToForeground(isForeground => {
      if (isForeground) {
        requestRefresh();
      }
    }),
    // The subscription reports the current state, which starts the first refresh.
    connectivity.subscribe(isConnected => {
      isOnline = isConnected;
      requestRefresh();
    }),
  ];

  return () => {
    isStopped = true;
    retries.cancelTimers();
    stopFunctions.forEach(stop => stop());
  };
}
