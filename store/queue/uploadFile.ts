import type { MediaFile } from 'domain/media';
import type { UploadOptions } from 'services/mediaStore/MediaStore';

import type { AccountContext } from '../account/AccountContext';
import { changeRecording } from '../account/stateChanges';

/** Uploads `file` and persists that. Resolves to false when the file is no longer on the phone. */
export async function uploadFile(
  { services, callServer, updateState }: AccountContext,
  sessionId: string,
  file: MediaFile,
  options: UploadOptions,
): Promise<boolean> {
  if ((await services.fileSystem.getUri(file.path)) === null) {
    return false;
  }
  await callServer(() => services.mediaStore.put(sessionId, file, options));
  await updateState(state => {
    const uploadedKinds = state.recordings[sessionId]?.uploadedKinds ?? [];
    return changeRecording(state, sessionId, {
      uploadedKinds: [...uploadedKinds, file.kind],
    });
  });
  return true;
}

export async function uploadVideo(
  context: AccountContext,
  sessionId: string,
  signal: AbortSignal,
): Promise<void> {
  const recording = context.store.getState().recordings[sessionId];
  if (!recording?.analysisFile) {
    return;
  }
  const { file, analysisFile } = recording;
  if (!(await uploadFile(context, sessionId, file, { signal }))) {
    await context.updateState(state =>
      changeRecording(state, sessionId, { file: analysisFile }),
    );
  }
}
