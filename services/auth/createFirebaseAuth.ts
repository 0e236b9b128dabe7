import {
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';

import type { FirebaseClient } from '../firebase/FirebaseClient';
import type { Auth } from './Auth';

export function createFirebaseAuth(client: FirebaseClient): Auth {
  return {
    async signInWithToken(customToken) {
      client.accountVersion += 1;
      await signInWithCustomToken(client.getSdk().auth, customToken);
    },

    async signOut() {
      client.accountVersion += 1;
      await signOut(client.getSdk().auth);
    },

    subscribe: listener =>
      onAuthStateChanged(client.getSdk().auth, user =>
        listener(user?.uid ?? null),
      ),
  };
}
