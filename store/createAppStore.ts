import type { VerifyCodeResponse } from 'domain/api';
import { isApiError } from 'services/api/Api';
import type { AppServices } from 'services/AppServices';

import { createAccountData } from './account/accountData';
import type { AppStore, DeleteAccountResult, SignInResult } from './AppStore';
import { createAccountLifecycle } from './createAccountLifecycle';

const UNREACHABLE = { status: 'unreachable' } as const;

export function createAppStore(services: AppServices): AppStore {
  const { api, auth } = services;
  const lifecycle = createAccountLifecycle(services);

  // A code is single use, so a retry after a failed token exchange reuses its response.
  let unusedVerification: {
    email: string;
    code: string;
    response: VerifyCodeResponse;
  } | null = null;

  async function authenticateWithCode(
    email: string,
    code: string,
  ): Promise<VerifyCodeResponse> {
    const response =
      unusedVerification?.email === email && unusedVerification.code === code
        ? unusedVerification.response
        : await api.call('verifyCode', { email, code });
    if (response.status === 'verified') {
      unusedVerification = { email, code, response };
      await auth.signInWithToken(response.customToken);
      unusedVerification = null;
    }
    return response;
  }

  async function signIn(email: string, code: string): Promise<SignInResult> {
    const response = await authenticateWithCode(email, code).catch(
      () => UNREACHABLE,
    );
    if (response.status !== 'verified') {
      return response;
    }
    await lifecycle.openSignedInAccount(
      createAccountData(response.user, response.isNewUser),
    );
    return { status: 'signed_in' };
  }

  async function deleteAccount(): Promise<DeleteAccountResult> {
    const account = lifecycle.getAccount();
    try {
      await api.call('deleteAccount', {});
    } catch (error) {
      // `account_deleted` means that an earlier call succeeded and its response was lost.
      if (!isApiError(error, 'account_deleted')) {
        return UNREACHABLE;
      }
    }
    await lifecycle.closeAccount(account, { shouldRemoveData: true });
    return { status: 'deleted' };
  }

  return {
    store: lifecycle.store,
    actions: {
      loadAccount: lifecycle.openLastAccount,
      startBackgroundWork: lifecycle.startBackgroundWork,
      requestCode: email =>
        api.call('requestCode', { email }).catch(() => UNREACHABLE),
      signIn,
      signOut: async () =>
        lifecycle.closeAccount(lifecycle.getAccount(), {
          shouldRemoveData: false,
        }),
      deleteAccount,
    },
  };
}
