import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CalendarDate } from 'domain/calendar';
import { type DrawsByDate, resolvePracticeDate } from 'domain/draw';
import { calculateStreak } from 'domain/streak';
import { toCalendarDate } from 'domain/timeZone';
import { ApiError, isApiError } from 'services/api/Api';
import type { AppServices } from 'services/AppServices';

import type { AccountData, AccountState } from '../AccountState';
import type { AccountStorage } from '../persistence/AccountStorage';
import { applyChanges } from './accountData';

/** What the actions, the sync and the upload queue of one open account share. */
export interface AccountContext {
  services: AppServices;
  storage: AccountStorage;
  store: StoreApi<AccountState>;
  /** Applies the changes synchronously, and resolves once they are persisted. */
  updateState(
    getChanges: (state: AccountState) => Partial<AccountState>,
  ): Promise<void>;
  /** Sets `today` from the clock. */
  refreshToday(): void;
  /** Runs a request. After `close` it rejects, so no request starts and no response is used. */
  callServer<Response>(sendRequest: () => Promise<Response>): Promise<Response>;
  close(): void;
}

export interface AccountOptions {
  services: AppServices;
  storage: AccountStorage;
  data: AccountData;
  /** Called when a response shows that the account was deleted, as from another phone. */
  onAccountDeleted: () => void;
}

function getPracticeDate(
  { clock, device }: AppServices,
  draws: DrawsByDate,
): CalendarDate {
  const now = clock.now();
  return resolvePracticeDate(
    toCalendarDate(now, device.getTimeZone()),
    now,
    draws,
  );
}

export function createAccountContext({
  services,
  storage,
  data,
  onAccountDeleted,
}: AccountOptions): AccountContext {
  const launchDate = getPracticeDate(services, data.draws);
  const store = createStore<AccountState>(() => ({
    ...data,
    streak: calculateStreak(Object.values(data.draws), launchDate),
    today: launchDate,
    isOnline: true,
    isServerUnreachable: false,
    uploadProgress: {},
  }));
  let isClosed = false;

  function assertOpen(): void {
    if (isClosed) {
      throw new ApiError('unauthenticated', 'The account is signed out');
    }
  }

  return {
    services,
    storage,
    store,

    async updateState(getChanges) {
      if (isClosed) {
        return;
      }
      const state = store.getState();
      const changes = getChanges(state);
      store.setState(
        applyChanges(
          state,
          changes,
          getPracticeDate(services, changes.draws ?? state.draws),
        ),
      );
      await storage.saveData(store.getState());
    },

    refreshToday() {
      const state = store.getState();
      const today = getPracticeDate(services, state.draws);
      if (today !== state.today) {
        store.setState(applyChanges(state, {}, today));
      }
    },

    async callServer(sendRequest) {
      assertOpen();
      try {
        const response = await sendRequest();
        assertOpen();
        return response;
      } catch (error) {
        if (!isClosed && isApiError(error, 'account_deleted')) {
          onAccountDeleted();
        }
        throw error;
      }
    },

    close() {
      isClosed = true;
    },
  };
}
