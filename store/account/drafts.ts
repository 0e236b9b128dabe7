import { v4 as createUuid } from 'uuid';

import { addSavedSession } from 'domain/draw';
import { MIN_RECORDING_SEC } from 'domain/media';
import { createRecordedSession } from 'domain/session';

import type { DraftOptions } from '../Account';
import type { AccountState, Draft } from '../AccountState';
import type { AccountContext } from './AccountContext';
import { getSessionDirectory } from './localMedia';
import { changeDraw, queueSessionDeletion } from './stateChanges';

export async function createDraft(
  { services, store, updateState }: AccountContext,
  { mediaKind, ...options }: DraftOptions,
): Promise<Draft> {
  const sessionId = createUuid();
  const directory = getSessionDirectory(store.getState().user.id, sessionId);
  const { extension, contentType } = services.recorder.getFileFormat(mediaKind);
  const draft: Draft = {
    ...options,
    sessionId,
    file: {
      kind: mediaKind,
      path: `${directory}/${mediaKind}.${extension}`,
      contentType,
    },
    startedAt: services.clock.now(),
    durationSec: null,
  };
  await updateState(() => ({ draft, preferredMediaKind: mediaKind }));
  await services.fileSystem.createDirectory(directory);
  return draft;
}

export function removeDraft(
  state: AccountState,
  { sessionId }: Draft,
): AccountState {
  return state.draft?.sessionId === sessionId
    ? { ...state, draft: null }
    : state;
}

/** Idempotent, so the caller can repeat it after a storage failure. */
export function convertDraftToSession(
  state: AccountState,
  draft: Draft,
  durationSec: number,
  createdAt: number,
): AccountState {
  const { sessionId, date, challengeId, file, replacedSessionId } = draft;
  if (state.sessions[sessionId]) {
    return state;
  }
  const session = createRecordedSession({
    id: sessionId,
    challengeId,
    date,
    mediaKind: file.kind,
    durationSec,
    createdAt,
  });
  const recording = {
    file,
    analysisFile: file.kind === 'audio' ? file : null,
    uploadedKinds: [],
  };
  let next: AccountState = {
    ...removeDraft(state, draft),
    sessions: { ...state.sessions, [sessionId]: session },
    recordings: { ...state.recordings, [sessionId]: recording },
  };

  const draw = state.draws[date];
  if (draw) {
    next = changeDraw(next, addSavedSession(draw, sessionId));
  }
  // A session that another phone scored during the retake has used the quota, so it is kept.
  if (
    replacedSessionId &&
    state.sessions[replacedSessionId]?.status !== 'scored'
  ) {
    next = queueSessionDeletion(next, replacedSessionId);
  }
  return next;
}

/** Keeps the draft of a recording that the app did not finish, if its file can be scored. */
export async function recoverDraft({
  services,
  store,
}: AccountContext): Promise<void> {
  const { draft } = store.getState();
  if (!draft || draft.durationSec !== null) {
    return;
  }
  const durationSec = await services.mediaTools
    .readDurationSec(draft.file)
    .catch(() => 0);
  // Not persisted here, because a full disk must not prevent the launch.
  store.setState({
    draft: durationSec >= MIN_RECORDING_SEC ? { ...draft, durationSec } : null,
  });
}
