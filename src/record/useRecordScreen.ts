import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { MIN_RECORDING_SEC } from 'domain/media';
import { useAccount, useAccountState } from 'hooks/useAccount';
import { useServices } from 'hooks/useServices';
import type { RecordParams } from 'navigation/routes';
import { useAppNavigation } from 'navigation/useAppNavigation';
import { selectHasConsent, selectIsRetakeUnavailable } from 'store/selectors';

import { createRecordingController } from './createRecordingController';
import { createFeedbackAction } from './feedbackAction';
import { isRecorderActive } from './recordingState';
import { useCaptureSetup } from './useCaptureSetup';
import { useDiscardConfirmation } from './useDiscardConfirmation';

export type RecordScreenModel = ReturnType<typeof useRecordScreen>;

export function useRecordScreen(params: RecordParams) {
  const services = useServices();
  const { crashReporter, device } = services;
  const account = useAccount();
  const navigation = useAppNavigation();
  const [{ stateStore, progressStore, dispatch }] = useState(() =>
    createRecordingController(services, account, params),
  );
  const state = useStore(stateStore);
  const [isForeground, setIsForeground] = useState(true);
  const isVisible = useIsFocused() && isForeground;
  const hasConsent = useAccountState(selectHasConsent);
  // A queued session can reach the server while its retake is being prepared.
  const isRetakeUnavailable = useAccountState(accountState => {
    const session =
      params.replacedSessionId &&
      accountState.sessions[params.replacedSessionId];
    return session ? selectIsRetakeUnavailable(accountState, session) : false;
  });
  const isReady = state.phase === 'ready';
  const isRecording = isRecorderActive(state);
  const shouldKeepAwake = isRecording || state.phase === 'countdown';

  const reportSetupError = useCallback(
    (error: unknown) => {
      crashReporter.captureError(error);
      dispatch({ type: 'setup_failed' });
    },
    [crashReporter, dispatch],
  );
  const discardRecording = () => dispatch({ type: 'discard' });
  const setup = useCaptureSetup(hasConsent && isReady, reportSetupError);
  const confirmation = useDiscardConfirmation(isRecording, discardRecording);

  useEffect(() => {
    const unsubscribe = device.subscribeToForeground(isNowForeground => {
      setIsForeground(isNowForeground);
      if (!isNowForeground) {
        dispatch({ type: 'interrupt' });
      }
    });
    return () => {
      unsubscribe();
      // A change of the root route unmounts the screen without a confirmation.
      dispatch({ type: 'interrupt' });
    };
  }, [device, dispatch]);

  useEffect(() => {
    if (isRetakeUnavailable && state.phase === 'countdown') {
      dispatch({ type: 'stop' });
    }
  }, [dispatch, isRetakeUnavailable, state.phase]);

  useEffect(() => {
    if (shouldKeepAwake) {
      device.setKeepAwake(true);
      return () => device.setKeepAwake(false);
    }
  }, [device, shouldKeepAwake]);

  useEffect(() => {
    if (state.phase === 'saved') {
      const { sessionId, replacedSessionId } = state.draft;
      navigation.dispatch(createFeedbackAction(sessionId, replacedSessionId));
    }
  }, [navigation, state]);

  /** Asks first only if the recording is long enough to score. */
  function retakeRecording() {
    if (progressStore.getState().elapsedSec < MIN_RECORDING_SEC) {
      discardRecording();
    } else {
      confirmation.requestRetake();
    }
  }

  return {
    state,
    progressStore,
    setup,
    confirmation,
    needsConsent: isReady && !hasConsent,
    isRetakeUnavailable: isReady && isRetakeUnavailable,
    setupProblem: isReady ? setup.problem : null,
    // Android reports an error for a camera that stays open in the background.
    isCameraActive:
      setup.mediaKind === 'video' &&
      setup.hasPermissions &&
      (isVisible || isRecording),
    startRecording: () =>
      dispatch({ type: 'start', mediaKind: setup.mediaKind }),
    stopRecording: () => dispatch({ type: 'stop' }),
    saveRecording: () => dispatch({ type: 'save' }),
    retakeRecording,
    discardRecording,
    reportSetupError,
    closeScreen: () => navigation.goBack(),
  };
}
