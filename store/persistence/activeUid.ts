import type { KeyValueStorage } from 'services/keyValueStorage/KeyValueStorage';

// Firebase Auth reports its user only after a network request, so launch reads this key instead.
const ACTIVE_UID_KEY = 'activeUid';

export async function loadActiveUid(
  storage: KeyValueStorage,
): Promise<string | null> {
  const entries = await storage.getMany([ACTIVE_UID_KEY]);
  return entries[ACTIVE_UID_KEY] ?? null;
}

export function saveActiveUid(
  storage: KeyValueStorage,
  uid: string,
): Promise<void> {
  return storage.setMany({ [ACTIVE_UID_KEY]: uid });
}

export function removeActiveUid(storage: KeyValueStorage): Promise<void> {
  return storage.removeMany([ACTIVE_UID_KEY]);
}
