import type { AnalyseResponse } from 'domain/api';
import type { MediaKind } from 'domain/media';
import {
  type Session,
  sessionMetadataSchema,
  type SessionStatus,
} from 'domain/session';

import type { AccountContext } from '../account/AccountContext';
import { cacheFeedback } from '../account/sessionContent';
import {
  changeRecording,
  changeSession,
  omitKeys,
  requeueSession,
} from '../account/stateChanges';
import type { LocalRecording } from '../AccountState';
import { applyAnalysisResponse } from './applyAnalysisResponse';
import { uploadFile } from './uploadFile';

function setSessionStatus(
  { updateState }: AccountContext,
  sessionId: string,
  status: SessionStatus,
): Promise<void> {
  return updateState(state =>
    changeSession(state, sessionId, { status, failureReason: null }),
  );
}

/** Resolves to the kind of the file on the server, or null when that file is lost. */
async function uploadAnalysisFile(
  context: AccountContext,
  sessionId: string,
  recording: LocalRecording,
  signal: AbortSignal,
): Promise<MediaKind | null> {
  const { services, store, updateState } = context;
  if (
    recording.analysisFile &&
    recording.uploadedKinds.includes(recording.analysisFile.kind)
  ) {
    return recording.analysisFile.kind;
  }

  await setSessionStatus(context, sessionId, 'uploading');
  const analysisFile =
    recording.analysisFile ??
    (await services.mediaTools.extractAudio(recording.file).catch(error => {
      services.crashReporter.captureError(error);
      return recording.file;
    }));
  await updateState(state =>
    changeRecording(state, sessionId, { analysisFile }),
  );
  try {
    const isUploaded = await uploadFile(context, sessionId, analysisFile, {
      signal,
      onProgress: fraction =>
        store.setState({ uploadProgress: { [sessionId]: fraction } }),
    });
    return isUploaded ? analysisFile.kind : null;
  } finally {
    store.setState(state => ({
      uploadProgress: omitKeys(state.uploadProgress, [sessionId]),
    }));
  }
}

/** The result for a session whose media is neither on the phone nor on the server. */
function createLostMediaResponse(session: Session): AnalyseResponse {
  return {
    status: 'failed',
    session: { ...session, status: 'failed', failureReason: 'invalid_media' },
  };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () =>
      reject(new Error('The job was aborted during analyseSession')),
    ),
  );
}

async function requestAnalysis(
  context: AccountContext,
  session: Session,
  signal: AbortSignal,
): Promise<AnalyseResponse> {
  async function analyseSource(
    sourceKind: MediaKind,
  ): Promise<AnalyseResponse> {
    await setSessionStatus(context, session.id, 'analysing');
    if (signal.aborted) {
      throw new Error('The job was aborted before analyseSession');
    }
    const request = {
      session: sessionMetadataSchema.parse(session),
      sourceKind,
    };
    // A callable cannot be cancelled, and on a lost connection it settles only at its timeout.
    return context.callServer(() =>
      Promise.race([
        context.services.api.call('analyseSession', request),
        rejectOnAbort(signal),
      ]),
    );
  }

  const recording = context.store.getState().recordings[session.id];
  if (recording) {
    const sourceKind = await uploadAnalysisFile(
      context,
      session.id,
      recording,
      signal,
    );
    return sourceKind
      ? analyseSource(sourceKind)
      : createLostMediaResponse(session);
  }

  // Another phone recorded the session, and uploaded either its audio or its video.
  for (const sourceKind of new Set<MediaKind>(['audio', session.mediaKind])) {
    const response = await analyseSource(sourceKind);
    if (response.status !== 'media_missing') {
      return response;
    }
  }
  return createLostMediaResponse(session);
}

/** Resumes the upload and analysis of `session`, and stores the result. */
export async function analyseSession(
  context: AccountContext,
  session: Session,
  signal: AbortSignal,
): Promise<AnalyseResponse> {
  try {
    const response = await requestAnalysis(context, session, signal);
    if (response.status === 'scored') {
      await cacheFeedback(context, response.feedback);
    }
    await context.updateState(state => ({
      ...applyAnalysisResponse(state, session.id, response),
      isServerUnreachable: false,
    }));
    return response;
  } catch (error) {
    await context.updateState(state => requeueSession(state, session.id));
    throw error;
  }
}
