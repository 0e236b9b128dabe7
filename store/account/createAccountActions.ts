import { createDraw } from 'domain/draw';
import { getSubscription } from 'domain/user';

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
  changeUser,
  queueSessionDeletion,
  requeueSession,
} from './stateChanges';

export function createAccountActions(
  context: AccountContext,
  backgroundWork: BackgroundWork,
): AccountActions {
  const { services, store } = context;

  async function commitChanges(
    getChanges: (state: AccountState) => Partial<AccountState>,
  ): Promise<void> {
    try {
      await context.updateState(getChanges);
    } finally {
      // On a full disk, a deletion must still free its files and a withdrawn consent stop the upload.
      void backgroundWork.run();
    }
  }

  return {
    updateProfile: changes =>
      commitChanges(state => changeProfile(state, changes)),
    saveGoal: goal => commitChanges(state => changeGoal(state, goal)),
    saveSubscription: subscription =>
      commitChanges(state =>
        changeUser(
          state,
          { ...state.user, ...getSubscription(subscription) },
          services.clock.now(),
        ),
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
    async saveRecording(draft, durationSec) {
      await context.updateState(state =>
        convertDraftToSession(state, draft, durationSec, services.clock.now()),
      );
      void backgroundWork.runWithoutBackoff();
    },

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
