import { shallow } from 'zustand/vanilla/shallow';

import {
  type ApiRequest,
  MAX_DRAWS_PER_SYNC,
  type SyncResponse,
} from 'domain/api';
import type { CalendarDate } from 'domain/calendar';
import { getSubscription } from 'domain/user';
import { isApiError } from 'services/api/Api';

import type { AccountContext } from '../account/AccountContext';
import { applySyncResponse, createSyncRequest } from './syncChanges';

async function pushDeletion(
  { services, callServer, updateState }: AccountContext,
  sessionId: string,
): Promise<void> {
  await callServer(() => services.mediaStore.remove(sessionId));
  await updateState(({ outbox }) => ({
    outbox: {
      ...outbox,
      deletedSessionIds: outbox.deletedSessionIds.filter(
        id => id !== sessionId,
      ),
    },
  }));
}

/** A phone can have a time zone that the server's database lacks, which must not block the other changes. */
async function sendSyncRequest(
  context: AccountContext,
  request: ApiRequest<'syncAccount'>,
): Promise<SyncResponse> {
  try {
    return await context.callServer(() =>
      context.services.api.call('syncAccount', request),
    );
  } catch (error) {
    const { timezone, ...profile } = request.profile;
    if (timezone && isApiError(error, 'refused')) {
      return sendSyncRequest(context, { ...request, profile });
    }
    throw error;
  }
}

/** Resolves to whether the server has more changes. */
async function syncPage(
  context: AccountContext,
  drawDates: CalendarDate[],
): Promise<boolean> {
  const { services, store, updateState } = context;
  const request = createSyncRequest(store.getState(), drawDates);
  const subscriptionAtRequest = getSubscription(store.getState().user);
  const response = await sendSyncRequest(context, request);

  await updateState(state => {
    // A purchase that was verified during the request is newer than the response.
    const subscription = getSubscription(state.user);
    const user = shallow(subscription, subscriptionAtRequest)
      ? response.user
      : { ...response.user, ...subscription };
    return applySyncResponse(
      state,
      request,
      { ...response, user },
      services.clock.now(),
    );
  });
  return response.hasMore;
}

/** Pushes the outbox and pulls every change. A failed deletion rejects only after the rest is done. */
export async function syncAccount(context: AccountContext): Promise<void> {
  const deletions = context.store
    .getState()
    .outbox.deletedSessionIds.map(id => pushDeletion(context, id));
  await Promise.allSettled(deletions);

  const unsentDates = [...context.store.getState().outbox.drawDates];
  let hasMore = true;
  while (hasMore || unsentDates.length > 0) {
    hasMore = await syncPage(
      context,
      unsentDates.splice(0, MAX_DRAWS_PER_SYNC),
    );
  }
  await Promise.all(deletions);
}
