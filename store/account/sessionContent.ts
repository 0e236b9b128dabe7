import { canReplaySession, isProSession } from 'domain/entitlement';
import { type Feedback, hasProFields, removeProFields } from 'domain/feedback';
import { ApiError } from 'services/api/Api';

import type { FeedbackResult, ReplaySource } from '../Account';
import type { AccountContext } from './AccountContext';

function canSeeProFields(
  { services, store }: AccountContext,
  sessionId: string,
): boolean {
  const { user, sessions } = store.getState();
  const session = sessions[sessionId];
  return (
    session !== undefined && isProSession(user, session, services.clock.now())
  );
}

/** Resolves to `offline` when there is no connection or the request fails. */
async function requestIfOnline<Response>(
  context: AccountContext,
  sendRequest: () => Promise<Response>,
): Promise<Response | { status: 'offline' }> {
  if (!context.store.getState().isOnline) {
    return { status: 'offline' };
  }
  try {
    return await context.callServer(sendRequest);
  } catch (error) {
    if (error instanceof ApiError) {
      return { status: 'offline' };
    }
    throw error;
  }
}

/** A failed write is not an error for the caller: the server still has the feedback. */
export async function cacheFeedback(
  { services, storage, store }: AccountContext,
  feedback: Feedback,
): Promise<void> {
  if (store.getState().sessions[feedback.sessionId]) {
    await storage
      .saveFeedback(feedback)
      .catch(error => services.crashReporter.captureError(error));
  }
}

export async function readCachedFeedback(
  context: AccountContext,
  sessionId: string,
): Promise<Feedback | null> {
  const feedback = await context.storage.loadFeedback(sessionId);
  return feedback && !canSeeProFields(context, sessionId)
    ? removeProFields(feedback)
    : feedback;
}

export async function loadFeedback(
  context: AccountContext,
  sessionId: string,
): Promise<FeedbackResult> {
  const cached = await readCachedFeedback(context, sessionId);
  if (cached && hasProFields(cached) === canSeeProFields(context, sessionId)) {
    return { status: 'found', feedback: cached };
  }
  const response = await requestIfOnline(context, () =>
    context.services.api.call('getFeedback', { sessionId }),
  );
  if (response.status === 'found') {
    await cacheFeedback(context, response.feedback);
    return response;
  }
  return cached ? { status: 'found', feedback: cached } : response;
}

export async function loadReplaySource(
  context: AccountContext,
  sessionId: string,
): Promise<ReplaySource> {
  const { clock, fileSystem, mediaStore } = context.services;
  const { user, sessions, recordings } = context.store.getState();
  const session = sessions[sessionId];
  if (!session) {
    return { status: 'not_found' };
  }
  if (!canReplaySession(user, session, clock.now())) {
    return { status: 'pro_required' };
  }

  const file = recordings[sessionId]?.file;
  const localUri = file && (await fileSystem.getUri(file.path));
  if (file && localUri) {
    return { status: 'found', uri: localUri, kind: file.kind };
  }
  const response = await requestIfOnline(context, () =>
    mediaStore.getUrl(sessionId),
  );
  return response.status === 'found'
    ? { status: 'found', uri: response.url, kind: response.kind }
    : response;
}
