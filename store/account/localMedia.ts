import { MS_PER_DAY } from 'domain/calendar';

import type { AccountState } from '../AccountState';
import type { AccountContext } from './AccountContext';
import { omitKeys } from './stateChanges';

const LOCAL_RETENTION_MS = 7 * MS_PER_DAY;

export function getSessionDirectory(uid: string, sessionId: string): string {
  return `${uid}/${sessionId}`;
}

function listExpiredRecordingIds(
  { recordings, sessions }: AccountState,
  now: number,
): string[] {
  return Object.entries(recordings)
    .filter(([sessionId, { file, uploadedKinds }]) => {
      const session = sessions[sessionId];
      return (
        session?.status === 'scored' &&
        uploadedKinds.includes(file.kind) &&
        now - session.createdAt > LOCAL_RETENTION_MS
      );
    })
    .map(([sessionId]) => sessionId);
}

/**
 * Removes the files that neither a session nor the draft refers to, and those of
 * sessions that are scored, fully uploaded and older than 7 days.
 */
export async function removeUnneededMedia({
  services,
  store,
  updateState,
}: AccountContext): Promise<void> {
  const { clock, fileSystem } = services;
  const expiredIds = listExpiredRecordingIds(store.getState(), clock.now());
  if (expiredIds.length > 0) {
    await updateState(state => ({
      recordings: omitKeys(state.recordings, expiredIds),
    }));
  }

  const uid = store.getState().user.id;
  for (const sessionId of await fileSystem.listDirectory(uid)) {
    const { draft, recordings } = store.getState();
    if (!recordings[sessionId] && draft?.sessionId !== sessionId) {
      await fileSystem.remove(getSessionDirectory(uid, sessionId));
    }
  }
}
