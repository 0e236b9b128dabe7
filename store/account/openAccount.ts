import type { Account } from '../Account';
import { startSubscriptionRefresh } from '../billing/startSubscriptionRefresh';
import { type AccountOptions, createAccountContext } from './AccountContext';
import { createAccountActions } from './createAccountActions';
import { createBackgroundWork } from './createBackgroundWork';
import { recoverDraft } from './drafts';

export interface OpenAccount extends Account {
  /** Returns the function that stops the work. */
  startBackgroundWork(): () => void;
  /** Afterwards the account sends no request and stores nothing. */
  close(): void;
  removeLocalData(): Promise<void>;
}

export async function openAccount(
  options: AccountOptions,
): Promise<OpenAccount> {
  const { services, storage, data } = options;
  const context = createAccountContext(options);
  await recoverDraft(context);
  const backgroundWork = createBackgroundWork(context);
  const account: Account = {
    store: context.store,
    actions: createAccountActions(context, backgroundWork),
  };

  return {
    ...account,
    close: context.close,
    startBackgroundWork() {
      const stopFunctions = [
        backgroundWork.start(),
        startSubscriptionRefresh(services, account),
      ];
      return () => stopFunctions.forEach(stop => stop());
    },
    async removeLocalData() {
      await services.fileSystem.remove(data.user.id);
      await storage.removeAll();
    },
  };
}
