import { createDraw } from 'domain/draw';
import { isProActive } from 'domain/entitlement';
import { isUnscoredReason } from 'domain/session';
import { getSubscription, type Subscription } from 'domain/user';

import type { AccountActions } from '../Account';
import type { AccountState } from '../AccountState';
import type { AccountContext } from './AccountContext';
import type { BackgroundWork } from './createBackgroundWork';
import { convertDraftToSession, createDraft, removeDraft } from './drafts';
import {
  loadFeedback,
  loadReplaySource,
  readCachedFeedback,
} from './sessionContent';
import {
  changeDraw,
  changeGoal,
  changeProfile,
  queueSessionDeletion,
  requeueSession,
} from './stateChanges';

/** An upgrade also queues the sessions that the free plan did not cover. */
function changeSubscription(
  state: AccountState,
  subscription: Subscription,
  now: number,
): AccountState {
  const next = {
    ...state,
    user: { ...state.user, ...getSubscription(subscription) },
  };
  if (isProActive(state.user, now) || !isProActive(subscription, now)) {
    return next;
  }
  return Object.values(state.sessions)
    .filter(({ failureReason }) => isUnscoredReason(failureReason))
    .reduce((result, { id }) => requeueSession(result, id), next);
}

export function createAccountActions(
  context: AccountContext,
  backgroundWork: BackgroundWork,
): AccountActions {
  const { services, store } = context;

  async function commitChanges(
    getChanges: (state: AccountState) => Partial<AccountState>,
  ): Promise<void> {
    await context.updateState(getChanges);
    void backgroundWork.run();
  }

  return {
    updateProfile: changes =>
      commitChanges(state => changeProfile(state, changes)),
    saveGoal: goal => commitChanges(state => changeGoal(state, goal)),
    saveSubscription: subscription =>
      commitChanges(state =>
        changeSubscription(state, subscription, services.clock.now()),
      ),

    async spinWheel(segments) {
      context.refreshToday();
      const { draws, today } = store.getState();
      const challenge = segments[Math.floor(Math.random() * segments.length)];
      if (!challenge) {
        throw new Error('segments must not be empty');
      }
      const draw =
        draws[today] ??
        createDraw({
          date: today,
          challengeId: challenge.id,
          spunAt: services.clock.now(),
        });
      await commitChanges(state => changeDraw(state, draw));
      return draw;
    },

    async createDraft(options) {
      const draft = await createDraft(context, options);
      if (draft.replacedSessionId) {
        // Cancels the upload of the replaced session.
        void backgroundWork.run();
      }
      return draft;
    },
    keepDraft: (draft, durationSec) =>
      commitChanges(() => ({ draft: { ...draft, durationSec } })),
    discardDraft: draft => commitChanges(state => removeDraft(state, draft)),
    saveRecording: (draft, durationSec) =>
      commitChanges(state => ({
        ...convertDraftToSession(
          state,
          draft,
          durationSec,
          services.clock.now(),
        ),
        isServerUnreachable: false,
      })),

    async retrySession(sessionId) {
      await context.updateState(state =>
        state.sessions[sessionId]?.status === 'failed'
          ? requeueSession(state, sessionId)
          : state,
      );
      void backgroundWork.runWithoutBackoff();
    },
    deleteSession: sessionId =>
      commitChanges(state => queueSessionDeletion(state, sessionId)),
    readCachedFeedback: sessionId => readCachedFeedback(context, sessionId),
    loadFeedback: sessionId => loadFeedback(context, sessionId),
    loadReplaySource: sessionId => loadReplaySource(context, sessionId),

    syncNow: backgroundWork.runWithoutBackoff,
  };
}
