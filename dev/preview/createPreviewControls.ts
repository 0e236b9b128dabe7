import {
  requestTestLogin,
  type TestLoginRequest,
} from 'dev/testLogins/testLoginClient';
import type { User } from 'domain/user';
import { createAccountData } from 'store/account/accountData';
import { AccountStorage } from 'store/persistence/AccountStorage';
import { saveActiveUid } from 'store/persistence/activeUid';

import { clearStorage, listFilePaths } from './adapters/storage';
import type { PreviewServices } from './createPreviewServices';
import { closeApp, launchApp } from './phone/launchApp';
import { updateSettings } from './settings';

/** Returns what the dev panel and the end-to-end tests can do to the phone from outside the app. */
export function createPreviewControls(services: PreviewServices) {
  const { auth, keyValueStorage } = services;

  async function runWhileClosed(task: () => Promise<void>): Promise<void> {
    closeApp();
    try {
      await task();
    } finally {
      await launchApp(services);
    }
  }

  async function signInToTestLogin(request: TestLoginRequest): Promise<User> {
    const { customToken, user } = await requestTestLogin(request);
    await runWhileClosed(async () => {
      await updateSettings({ isOnline: true });
      await auth.signInWithToken(customToken);
      await new AccountStorage(keyValueStorage, user.id).saveData(
        createAccountData(user, false),
      );
      await saveActiveUid(keyValueStorage, user.id);
    });
    return user;
  }

  return {
    services,
    listFilePaths,
    updateSettings,
    /** Creates the account again on the server. The app then restores it, as on a new phone. */
    signInToTestLogin,
    erasePhone: () =>
      runWhileClosed(async () => {
        await auth.signOut();
        await clearStorage();
      }),
  };
}

export type PreviewControls = ReturnType<typeof createPreviewControls>;

declare global {
  interface Window {
    /** Set by app.html. It resolves once the app is launched. */
    previewControls: Promise<PreviewControls>;
  }
}
