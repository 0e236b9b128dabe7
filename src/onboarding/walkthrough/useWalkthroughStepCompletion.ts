import { useEffect } from 'react';

import { WALKTHROUGH_STEPS, type WalkthroughStep } from 'domain/user';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useMutation } from 'hooks/useMutation';

/** Stores `step` as done once it is the current step and `isCompleted` is true. */
export function useWalkthroughStepCompletion(
  step: WalkthroughStep,
  isCompleted: boolean,
): void {
  const actions = useAccountActions();
  const { runMutation } = useMutation();
  const stepIndex = WALKTHROUGH_STEPS.indexOf(step);
  const isCurrentStep = useAccountState(
    state => state.user.walkthroughStep === stepIndex,
  );

  useEffect(() => {
    if (isCurrentStep && isCompleted) {
      void runMutation(() =>
        actions.updateProfile({ walkthroughStep: stepIndex + 1 }),
      );
    }
  }, [actions, isCompleted, isCurrentStep, runMutation, stepIndex]);
}
