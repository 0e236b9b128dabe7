import type { MediaKind } from 'domain/media';
import type { EndReason } from 'services/recorder/Recorder';
import type { Draft } from 'store/AccountState';

/** A draft whose file is complete. */
export type FinishedDraft = Draft & { durationSec: number };

/** What to do with the file once the recorder has closed it. */
export type StopIntent = 'save' | 'keep' | 'discard';

export type CaptureState =
  | { phase: 'ready' }
  | { phase: 'countdown'; mediaKind: MediaKind; remainingSec: number }
  | { phase: 'recording'; mediaKind: MediaKind }
  | { phase: 'stopping'; intent: StopIntent };

export type OutcomeState =
  | { phase: 'too_short'; durationSec: number; isInterrupted: boolean }
  | {
      phase: 'interrupted' | 'saving' | 'save_failed' | 'saved';
      draft: FinishedDraft;
    }
  | { phase: 'failed' };

export type RecordingState = CaptureState | OutcomeState;

export type RecordingEvent =
  | { type: 'start'; mediaKind: MediaKind }
  | { type: 'tick' | 'stop' | 'interrupt' | 'discard' | 'save' }
  | { type: 'setup_failed' | 'save_succeeded' | 'save_failed' }
  | { type: 'recorder_finished'; draft: FinishedDraft; endReason: EndReason }
  | { type: 'recorder_failed'; elapsedSec: number };

export function isRecorderActive({ phase }: RecordingState): boolean {
  return phase === 'recording' || phase === 'stopping';
}

export function isCaptureState(state: RecordingState): state is CaptureState {
  return (
    state.phase === 'ready' ||
    state.phase === 'countdown' ||
    isRecorderActive(state)
  );
}
