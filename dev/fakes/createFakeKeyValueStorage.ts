import type { KeyValueStorage } from 'services/keyValueStorage/KeyValueStorage';

interface FakeKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
  /** Reads reject with `error` until it is set to null. */
  setReadError(error: Error | null): void;
  /** Writes and removals reject with `error` until it is set to null. */
  setWriteError(error: Error | null): void;
}

function throwIfSet(error: Error | null): void {
  if (error) {
    throw error;
  }
}

export function createFakeKeyValueStorage(): FakeKeyValueStorage {
  const entries = new Map<string, string>();
  let readError: Error | null = null;
  let writeError: Error | null = null;
  return {
    entries,
    async getMany(keys) {
      throwIfSet(readError);
      return Object.fromEntries(
        keys.map(key => [key, entries.get(key) ?? null]),
      );
    },
    async getAllKeys() {
      throwIfSet(readError);
      return [...entries.keys()];
    },
    async setMany(newEntries) {
      throwIfSet(writeError);
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeMany(keys) {
      throwIfSet(writeError);
      keys.forEach(key => entries.delete(key));
    },
    setReadError(error) {
      readError = error;
    },
    setWriteError(error) {
      writeError = error;
    },
  };
}
