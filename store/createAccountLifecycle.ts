import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from 'services/AppServices';

import { type OpenAccount, openAccount } from './account/openAccount';
import type { AccountData } from './AccountState';
import type { AppState } from './AppStore';
import { AccountStorage } from './persistence/AccountStorage';
import {
  loadActiveUid,
  removeActiveUid,
  saveActiveUid,
} from './persistence/activeUid';
import { selectHasPendingWork } from './selectors';

interface CloseOptions {
  shouldRemoveData: boolean;
}

/** Opens and closes accounts. At most one is open, and only that one does background work. */
interface AccountLifecycle {
  store: StoreApi<AppState>;
  openLastAccount(): Promise<void>;
  /** Opens the stored data of the user in `initialData`, or `initialData` when there is none. */
  openSignedInAccount(initialData: AccountData): Promise<void>;
  /** Throws when no account is open. */
  getAccount(): OpenAccount;
  closeAccount(account: OpenAccount, options: CloseOptions): Promise<void>;
  startBackgroundWork(): () => void;
}

export function createAccountLifecycle(
  services: AppServices,
): AccountLifecycle {
  const { auth, crashReporter, keyValueStorage, reminders } = services;
  const store = createStore<AppState>(() => ({ status: 'loading' }));
  let currentAccount: OpenAccount | null = null;
  let isBackgroundWorkEnabled = false;
  let stopAccountWork: (() => void) | null = null;

  function closeInBackground(
    account: OpenAccount,
    options: CloseOptions,
  ): void {
    closeAccount(account, options).catch(error =>
      crashReporter.captureError(error),
    );
  }

  function startAccountWork(account: OpenAccount): () => void {
    const stopWork = account.startBackgroundWork();
    const unsubscribe = auth.subscribe(async uid => {
      // `subscribe` can call back synchronously, before the caller holds the stop function.
      await Promise.resolve();
      const state = account.store.getState();
      if (account === currentAccount && uid !== state.user.id) {
        // Auth does not tell a deleted account from a revoked credential, so data is
        // kept only when the server has no copy of it.
        closeInBackground(account, {
          shouldRemoveData: !selectHasPendingWork(state),
        });
      }
    });
    return () => {
      unsubscribe();
      stopWork();
    };
  }

  function restartAccountWork(): void {
    stopAccountWork?.();
    stopAccountWork =
      currentAccount && isBackgroundWorkEnabled
        ? startAccountWork(currentAccount)
        : null;
  }

  async function activateAccount(
    storage: AccountStorage,
    data: AccountData,
  ): Promise<void> {
    const account: OpenAccount = await openAccount({
      services,
      storage,
      data,
      onAccountDeleted: () =>
        closeInBackground(account, { shouldRemoveData: true }),
    });
    currentAccount?.close();
    currentAccount = account;
    store.setState({ status: 'signed_in', account }, true);
    restartAccountWork();
  }

  /** An `account` that is already closed only loses its data, because another can be open by now. */
  async function closeAccount(
    account: OpenAccount,
    { shouldRemoveData }: CloseOptions,
  ): Promise<void> {
    const removeData = () =>
      shouldRemoveData ? account.removeLocalData() : Promise.resolve();
    if (account !== currentAccount) {
      return removeData();
    }
    account.close();
    currentAccount = null;
    restartAccountWork();

    // A failed step, as on a full disk, must not skip the others.
    const steps = [
      // The next launch finishes an interrupted removal while the active uid is stored.
      removeData().then(() => removeActiveUid(keyValueStorage)),
      auth.signOut(),
      reminders.replaceSchedule([]),
    ];
    await Promise.allSettled(steps);
    store.setState({ status: 'signed_out' }, true);
    await Promise.all(steps);
  }

  return {
    store,
    closeAccount,

    getAccount() {
      if (!currentAccount) {
        throw new Error('getAccount requires an open account');
      }
      return currentAccount;
    },

    async openLastAccount() {
      const uid = await loadActiveUid(keyValueStorage);
      const storage = uid ? new AccountStorage(keyValueStorage, uid) : null;
      const data = await storage?.loadData();
      if (storage && data) {
        await activateAccount(storage, data);
      } else {
        store.setState({ status: 'signed_out' }, true);
      }
    },

    async openSignedInAccount(initialData) {
      const storage = new AccountStorage(keyValueStorage, initialData.user.id);
      const data = (await storage.loadData()) ?? initialData;
      await storage.saveData(data);
      await saveActiveUid(keyValueStorage, data.user.id);
      await activateAccount(storage, data);
    },

    startBackgroundWork() {
      isBackgroundWorkEnabled = true;
      restartAccountWork();
      return () => {
        isBackgroundWorkEnabled = false;
        restartAccountWork();
      };
    },
  };
}
