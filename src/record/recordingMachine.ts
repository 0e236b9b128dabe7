import { MIN_RECORDING_SEC } from 'domain/media';
import type { Draft } from 'store/AccountState';

import type {
  CaptureState,
  FinishedDraft,
  RecordingEvent,
  RecordingState,
  StopIntent,
} from './recordingState';

const COUNTDOWN_SEC = 3;

const READY: RecordingState = { phase: 'ready' };
const FAILED: RecordingState = { phase: 'failed' };

export function getInitialState(draft: Draft | null): RecordingState {
  return draft && draft.durationSec !== null
    ? {
        phase: 'interrupted',
        draft: { ...draft, durationSec: draft.durationSec },
      }
    : READY;
}

function getTooShortState(
  durationSec: number,
  intent: StopIntent,
): RecordingState {
  return { phase: 'too_short', durationSec, isInterrupted: intent === 'keep' };
}

function getFinishedState(
  draft: FinishedDraft,
  intent: 'save' | 'keep',
): RecordingState {
  return draft.durationSec < MIN_RECORDING_SEC
    ? getTooShortState(draft.durationSec, intent)
    : { phase: intent === 'save' ? 'saving' : 'interrupted', draft };
}

function reduceReady(event: RecordingEvent): RecordingState | undefined {
  switch (event.type) {
    case 'start':
      return {
        phase: 'countdown',
        mediaKind: event.mediaKind,
        remainingSec: COUNTDOWN_SEC,
      };
    case 'setup_failed':
      return FAILED;
  }
}

function reduceCountdown(
  { mediaKind, remainingSec }: Extract<CaptureState, { phase: 'countdown' }>,
  event: RecordingEvent,
): RecordingState | undefined {
  switch (event.type) {
    case 'tick':
      return remainingSec > 1
        ? { phase: 'countdown', mediaKind, remainingSec: remainingSec - 1 }
        : { phase: 'recording', mediaKind };
    case 'stop':
    case 'interrupt':
      return READY;
    case 'setup_failed':
      return FAILED;
  }
}

function reduceRecording(event: RecordingEvent): RecordingState | undefined {
  switch (event.type) {
    case 'stop':
      return { phase: 'stopping', intent: 'save' };
    case 'interrupt':
      return { phase: 'stopping', intent: 'keep' };
    case 'discard':
      return { phase: 'stopping', intent: 'discard' };
    case 'recorder_finished':
      return getFinishedState(
        event.draft,
        event.endReason === 'interrupted' ? 'keep' : 'save',
      );
    case 'recorder_failed':
      return FAILED;
  }
}

function reduceStopping(
  intent: StopIntent,
  event: RecordingEvent,
): RecordingState | undefined {
  switch (event.type) {
    case 'discard':
      return { phase: 'stopping', intent: 'discard' };
    case 'recorder_finished':
      return intent === 'discard'
        ? READY
        : getFinishedState(event.draft, intent);
    case 'recorder_failed':
      if (intent === 'discard') {
        return READY;
      }
      // Android's recorders fail when they are stopped before the first frame.
      return event.elapsedSec < MIN_RECORDING_SEC
        ? getTooShortState(event.elapsedSec, intent)
        : FAILED;
  }
}

/** Returns undefined for an event that the current phase ignores. */
export function getNextState(
  state: RecordingState,
  event: RecordingEvent,
): RecordingState | undefined {
  switch (state.phase) {
    case 'ready':
      return reduceReady(event);
    case 'countdown':
      return reduceCountdown(state, event);
    case 'recording':
      return reduceRecording(event);
    case 'stopping':
      return reduceStopping(state.intent, event);
    case 'too_short':
    case 'failed':
      return event.type === 'discard' ? READY : undefined;
    case 'interrupted':
      if (event.type === 'discard') {
        return READY;
      }
      return event.type === 'save' ? { ...state, phase: 'saving' } : undefined;
    case 'saving':
      if (event.type === 'save_succeeded') {
        return { ...state, phase: 'saved' };
      }
      return event.type === 'save_failed'
        ? { ...state, phase: 'save_failed' }
        : undefined;
    case 'save_failed':
      return event.type === 'save' ? { ...state, phase: 'saving' } : undefined;
    case 'saved':
      return undefined;
  }
}
