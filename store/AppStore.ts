import type { StoreApi } from 'zustand/vanilla';

import type { CodeRefusal, RequestCodeResponse } from 'domain/api';

import type { Account } from './Account';

export type AppState =
  | { status: 'loading' }
  | { status: 'signed_out' }
  | { status: 'signed_in'; account: Account };

type Unreachable = { status: 'unreachable' };

export type RequestCodeResult = RequestCodeResponse | Unreachable;
export type SignInResult = { status: 'signed_in' } | CodeRefusal | Unreachable;
export type DeleteAccountResult = { status: 'deleted' } | Unreachable;

export interface AppActions {
  /** Opens the last signed-in account from local storage, with no network request. Rejects when storage fails. */
  loadAccount(): Promise<void>;
  /**
   * Starts sync, the upload queue and their triggers, and returns the function that
   * stops them. Called after the first screen has rendered.
   */
  startBackgroundWork(): () => void;
  requestCode(email: string): Promise<RequestCodeResult>;
  signIn(email: string, code: string): Promise<SignInResult>;
  /** Keeps the account's local data, including pending uploads and deletions. */
  signOut(): Promise<void>;
  deleteAccount(): Promise<DeleteAccountResult>;
}

export interface AppStore {
  store: StoreApi<AppState>;
  actions: AppActions;
}
