import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

export interface FirebaseSdk {
  auth: Auth;
  functions: Functions;
}

/** The state that the Auth and Api adapters share. */
export interface FirebaseClient {
  /** Initialises the SDK on the first call, because restoring a credential sends a request. */
  getSdk(): FirebaseSdk;
  /** Incremented as a sign-in or sign-out starts, before the SDK's `currentUser` changes. */
  accountVersion: number;
}
