import { httpsCallable } from 'firebase/functions';

import {
  ANALYSE_SESSION_TIMEOUT_SEC,
  type ApiRequest,
  type ApiResponse,
  type CallableName,
} from 'domain/api';
import { MS_PER_SECOND } from 'domain/calendar';

import type { FirebaseClient } from '../firebase/FirebaseClient';
import { type Api, ApiError } from './Api';
import { toApiError } from './toApiError';

const DEFAULT_TIMEOUT_SEC = 30;

/** Each exceeds the timeout of its function, so a slow call is not abandoned while it can succeed. */
const LONG_TIMEOUTS_SEC: Partial<Record<CallableName, number>> = {
  analyseSession: ANALYSE_SESSION_TIMEOUT_SEC + 20,
  deleteAccount: 80,
};

/** The SDK encodes `undefined` as null, which would clear a field that did not change. */
function removeUndefinedFields<Request>(request: Request): Request {
  return JSON.parse(JSON.stringify(request));
}

export function createFirebaseApi(client: FirebaseClient): Api {
  return {
    async call<Name extends CallableName>(
      name: Name,
      request: ApiRequest<Name>,
    ) {
      const { accountVersion } = client;
      const { auth, functions } = client.getSdk();
      const callable = httpsCallable<ApiRequest<Name>, ApiResponse<Name>>(
        functions,
        name,
        {
          timeout:
            (LONG_TIMEOUTS_SEC[name] ?? DEFAULT_TIMEOUT_SEC) * MS_PER_SECOND,
        },
      );
      await auth.authStateReady();
      const user = auth.currentUser;

      async function sendRequest({ forceRefresh }: { forceRefresh: boolean }) {
        try {
          // The callable ignores a failed refresh and sends the request without a token.
          await user?.getIdToken(forceRefresh);
          if (
            client.accountVersion !== accountVersion ||
            auth.currentUser !== user
          ) {
            throw new ApiError(
              'unauthenticated',
              `The account changed before ${name} was sent`,
            );
          }
          return (await callable(removeUndefinedFields(request))).data;
        } catch (error) {
          throw toApiError(error);
        }
      }

      return sendRequest({ forceRefresh: false }).catch((error: ApiError) => {
        // The SDK treats an expired token as valid after the phone's clock moves back.
        if (
          error.kind === 'unauthenticated' &&
          user &&
          user === auth.currentUser
        ) {
          return sendRequest({ forceRefresh: true });
        }
        throw error;
      });
    },
  };
}
