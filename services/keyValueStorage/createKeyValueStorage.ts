import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './KeyValueStorage';

/** A named database is SQLite without a size limit; the default export is the legacy storage. */
export function createKeyValueStorage(): KeyValueStorage {
  return createAsyncStorage('accounts');
}
