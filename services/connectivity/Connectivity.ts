export interface Connectivity {
  /** Calls `listener` with the current state, and again after each change. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
