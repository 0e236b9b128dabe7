import type { Auth } from 'services/auth/Auth';

import { createDeferred } from './createDeferred';
import { createEmitter } from './createEmitter';

/** A custom token is the uid itself. */
export interface FakeAuth extends Auth {
  getUid(): string | null;
  /** Changes the credential outside the app; null simulates a revoked one. */
  setUid(uid: string | null): void;
  /** Delays the first call of each new listener until the returned function is called. */
  holdRestore(): () => void;
}

export function createFakeAuth(initialUid: string | null = null): FakeAuth {
  const changes = createEmitter<string | null>();
  let uid = initialUid;
  let restoration = Promise.resolve();

  function setUid(value: string | null): void {
    uid = value;
    changes.emit(value);
  }

  return {
    signInWithToken: async customToken => setUid(customToken),
    signOut: async () => setUid(null),
    subscribe(listener) {
      let isSubscribed = true;
      void restoration.then(() => isSubscribed && listener(uid));
      const unsubscribe = changes.subscribe(listener);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    getUid: () => uid,
    setUid,
    holdRestore() {
      const { promise, resolve } = createDeferred();
      restoration = promise;
      return resolve;
    },
  };
}
