import type { SeedAccount } from 'dev/seed/createSeedAccount';
import {
  type ApiRequest,
  type ApiResponse,
  type CallableName,
  requestSchemas,
} from 'domain/api';
import type { User } from 'domain/user';
import { ApiError } from 'services/api/Api';
import type { Clock } from 'services/clock/Clock';

import { analyseSession, type AnalysisOutcome } from './analyseSession';
import { createReceiptHandler } from './createReceiptHandler';
import { createSignInHandlers } from './createSignInHandlers';
import { createDownloadUrl, getFeedback } from './readResults';
import {
  createServerAccount,
  removeSession,
  type ServerAccount,
} from './ServerAccount';
import { syncAccount } from './syncAccount';

type Uid = string | null;
type Handlers = {
  [Name in CallableName]: (
    request: ApiRequest<Name>,
    uid: Uid,
  ) => ApiResponse<Name>;
};

/** The Cloud Functions in memory, without leases or rate limits. Several phones can share one. */
export interface FakeServer {
  handleCall<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
    uid: Uid,
  ): ApiResponse<Name>;
  /** By uid. */
  accounts: Map<string, ServerAccount>;
  addAccount(seed: SeedAccount): ServerAccount;
  /** Throws the ApiError that a callable returns for a signed-out or deleted user. */
  getAccount(uid: Uid): ServerAccount;
  updateUser(uid: string, changes: Partial<User>): void;
  /** Applies to every later analysis; `{}` restores generated feedback. */
  setAnalysisOutcome(outcome: AnalysisOutcome): void;
}

export function createFakeServer(clock: Clock): FakeServer {
  const accounts = new Map<string, ServerAccount>();
  const handleReceipt = createReceiptHandler(clock);
  let analysisOutcome: AnalysisOutcome = {};

  function getAccount(uid: Uid): ServerAccount {
    if (uid === null) {
      throw new ApiError('unauthenticated', 'The request has no ID token');
    }
    const account = accounts.get(uid);
    if (!account) {
      throw new ApiError('account_deleted', `No account has uid ${uid}`);
    }
    return account;
  }

  const handlers: Handlers = {
    ...createSignInHandlers(accounts, clock),
    syncAccount: (request, uid) =>
      syncAccount(getAccount(uid), request, clock.now()),
    createUploadUrl: ({ sessionId }, uid) =>
      getAccount(uid).deletedSessionIds.has(sessionId)
        ? { status: 'deleted' }
        : { status: 'created', url: 'https://media.invalid/', headers: {} },
    createDownloadUrl: ({ sessionId }, uid) =>
      createDownloadUrl(getAccount(uid), sessionId, clock.now()),
    analyseSession: (request, uid) =>
      analyseSession(getAccount(uid), request, clock.now(), analysisOutcome),
    getFeedback: ({ sessionId }, uid) =>
      getFeedback(getAccount(uid), sessionId, clock.now()),
    validateStoreTransaction: (request, uid) =>
      handleReceipt(getAccount(uid), request),
    deleteSession({ sessionId }, uid) {
      removeSession(getAccount(uid), sessionId);
      return { status: 'deleted' };
    },
    deleteAccount(_request, uid) {
      accounts.delete(getAccount(uid).user.id);
      return { status: 'deleted' };
    },
  };

  return {
    handleCall(name, request, uid) {
      const { data, error } = requestSchemas[name].safeParse(request);
      if (error) {
        throw new ApiError(
          'refused',
          `Invalid ${name} request: ${error.message}`,
        );
      }
      return handlers[name]({ ...request, ...data }, uid);
    },
    accounts,
    addAccount(seed) {
      const account = createServerAccount(seed);
      accounts.set(seed.user.id, account);
      return account;
    },
    getAccount,
    updateUser(uid, changes) {
      const account = getAccount(uid);
      account.user = { ...account.user, ...changes };
    },
    setAnalysisOutcome(outcome) {
      analysisOutcome = outcome;
    },
  };
}
