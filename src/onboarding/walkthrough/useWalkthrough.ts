import { useState } from 'react';

import { WALKTHROUGH_STEPS, type WalkthroughStep } from 'domain/user';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';
import { useAppNavigation } from 'navigation/useAppNavigation';
import type { DailyContentKind } from 'src/home/DailyContentSheets';
import { useStartRecording } from 'src/record/useStartRecording';
import { selectSessionsNewestFirst } from 'store/selectors';

import { useWalkthroughStepCompletion } from './useWalkthroughStepCompletion';

export type StepStatus = 'pending' | 'done' | 'skipped';

export function useWalkthrough() {
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const navigation = useAppNavigation();
  const startRecording = useStartRecording();
  const completedCount = useAccountState(state => state.user.walkthroughStep);
  const draw = useAccountState(state => state.draws[state.today]);
  const sessionId = useAccountState(
    state => selectSessionsNewestFirst(state)[0]?.id,
  );
  const [visibleSheet, setVisibleSheet] = useState<DailyContentKind | null>(
    null,
  );
  const [viewedStep, setViewedStep] = useState<WalkthroughStep | null>(null);
  const currentStep = WALKTHROUGH_STEPS[completedCount];

  useWalkthroughStepCompletion('spin', draw !== undefined);
  useWalkthroughStepCompletion('record', sessionId !== undefined);
  // Opening Feedback completes its step in any state, so the tour also ends offline.
  useWalkthroughStepCompletion('feedback', viewedStep === 'feedback');
  useWalkthroughStepCompletion('word', viewedStep === 'word');
  useWalkthroughStepCompletion('insight', viewedStep === 'insight');

  function openCurrentStep() {
    if (currentStep === undefined) {
      navigation.navigate('Comparison');
    } else if (currentStep === 'word' || currentStep === 'insight') {
      setVisibleSheet(currentStep);
    } else if (currentStep === 'feedback' && sessionId) {
      navigation.navigate('Feedback', { sessionId });
      setViewedStep('feedback');
    } else if (draw) {
      startRecording({ date: draw.date, challengeId: draw.challengeId });
    } else {
      navigation.navigate('Spin');
    }
  }

  /** Lets a user without a microphone permission, consent or a quiet room finish the tour. */
  function skipRecording() {
    const walkthroughStep = WALKTHROUGH_STEPS.indexOf('word');
    void runMutation(() => actions.updateProfile({ walkthroughStep }));
  }

  function getStepStatus(step: WalkthroughStep): StepStatus {
    if (WALKTHROUGH_STEPS.indexOf(step) >= completedCount) {
      return 'pending';
    }
    const needsSession = step === 'record' || step === 'feedback';
    return needsSession && sessionId === undefined ? 'skipped' : 'done';
  }

  function closeSheet() {
    setViewedStep(visibleSheet);
    setVisibleSheet(null);
  }

  return {
    completedCount,
    currentStep,
    getStepStatus,
    openCurrentStep,
    skipRecording,
    visibleSheet,
    closeSheet,
  };
}
