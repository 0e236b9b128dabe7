import { createStore, type StoreApi } from 'zustand/vanilla';

import { MS_PER_SECOND } from 'domain/calendar';
import { MAX_RECORDING_SEC, type MediaKind } from 'domain/media';
import type { RecordParams } from 'navigation/routes';
import type { AppServices } from 'services/AppServices';
import type {
  ActiveRecording,
  RecordingProgress,
} from 'services/recorder/Recorder';
import type { Account } from 'store/Account';

import { getInitialState, getNextState } from './recordingMachine';
import type {
  FinishedDraft,
  RecordingEvent,
  RecordingState,
} from './recordingState';

const NO_PROGRESS: RecordingProgress = { elapsedSec: 0, level: 0 };

interface RecordingController {
  stateStore: StoreApi<RecordingState>;
  /** Separate from the state, because it changes 10 times a second. */
  progressStore: StoreApi<RecordingProgress>;
  dispatch(event: RecordingEvent): void;
}

/**
 * Runs the state machine and the side effect of entering each phase. It does not depend
 * on a mounted screen, so a file that the recorder closes late is still kept.
 */
export function createRecordingController(
  { crashReporter, device, recorder }: AppServices,
  { actions, store }: Account,
  { date, challengeId, replacedSessionId }: RecordParams,
): RecordingController {
  let activeRecording: ActiveRecording | null = null;
  let countdownTimeout: ReturnType<typeof setTimeout> | undefined;
  const stateStore = createStore(() => getInitialState(store.getState().draft));
  const progressStore = createStore(() => NO_PROGRESS);

  function reportError(error: unknown): void {
    crashReporter.captureError(error);
  }

  async function runRecorder(mediaKind: MediaKind): Promise<void> {
    try {
      const draft = await actions.createDraft({
        date,
        challengeId,
        mediaKind,
        replacedSessionId: replacedSessionId ?? null,
      });
      activeRecording = await recorder.start({
        file: draft.file,
        maxDurationSec: MAX_RECORDING_SEC,
        onProgress: progress => progressStore.setState(progress),
      });
      if (stateStore.getState().phase === 'stopping') {
        activeRecording.stop();
      }
      const { durationSec, endReason } = await activeRecording.result;
      dispatch({
        type: 'recorder_finished',
        draft: { ...draft, durationSec },
        endReason,
      });
    } catch (error) {
      reportError(error);
      dispatch({
        type: 'recorder_failed',
        elapsedSec: progressStore.getState().elapsedSec,
      });
    } finally {
      activeRecording = null;
    }
  }

  async function saveDraft(draft: FinishedDraft): Promise<void> {
    try {
      await actions.saveRecording(draft, draft.durationSec);
      dispatch({ type: 'save_succeeded' });
    } catch (error) {
      reportError(error);
      dispatch({ type: 'save_failed' });
    }
  }

  function discardCurrentDraft(): void {
    const { draft } = store.getState();
    if (draft) {
      actions.discardDraft(draft).catch(reportError);
    }
  }

  function enterState(state: RecordingState): void {
    clearTimeout(countdownTimeout);
    switch (state.phase) {
      case 'countdown':
        device.triggerHaptic('tick');
        countdownTimeout = setTimeout(
          () => dispatch({ type: 'tick' }),
          MS_PER_SECOND,
        );
        break;
      case 'recording':
        void runRecorder(state.mediaKind);
        break;
      case 'stopping':
        activeRecording?.stop();
        break;
      case 'interrupted':
        // If this write fails, the next launch recovers the draft from its file.
        actions
          .keepDraft(state.draft, state.draft.durationSec)
          .catch(reportError);
        break;
      case 'saving':
        void saveDraft(state.draft);
        break;
      case 'saved':
        device.triggerHaptic('success');
        break;
      case 'save_failed':
        device.triggerHaptic('warning');
        break;
      case 'ready':
      case 'too_short':
      case 'failed':
        progressStore.setState(NO_PROGRESS);
        discardCurrentDraft();
        break;
    }
  }

  function dispatch(event: RecordingEvent): void {
    const nextState = getNextState(stateStore.getState(), event);
    if (nextState) {
      stateStore.setState(nextState, true);
      enterState(nextState);
    }
  }

  return { stateStore, progressStore, dispatch };
}
