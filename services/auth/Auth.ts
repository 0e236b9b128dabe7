export interface Auth {
  signInWithToken(customToken: string): Promise<void>;
  signOut(): Promise<void>;
  /**
   * Calls `listener` with the signed-in uid, or null, once the persisted credential
   * is restored and after each change. Restoring can wait for the network.
   */
  subscribe(listener: (uid: string | null) => void): () => void;
}
