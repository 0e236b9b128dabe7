import type { Auth } from 'services/auth/Auth';

import { createEmitter } from './createEmitter';

/** A custom token is the uid itself. */
export interface FakeAuth extends Auth {
  getUid(): string | null;
  /** Changes the credential outside the app; null simulates a revoked one. */
  setUid(uid: string | null): void;
}

export function createFakeAuth(initialUid: string | null = null): FakeAuth {
  const changes = createEmitter<string | null>();
  let uid = initialUid;

  function setUid(value: string | null): void {
    uid = value;
    changes.emit(value);
  }

  return {
    signInWithToken: async customToken => setUid(customToken),
    signOut: async () => setUid(null),
    subscribe(listener) {
      let isSubscribed = true;
      void Promise.resolve().then(() => isSubscribed && listener(uid));
      const unsubscribe = changes.subscribe(listener);
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },

    getUid: () => uid,
    setUid,
  };
}
