import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Challenge } from 'domain/challenge';
import { findTargetSkill } from 'domain/speakingIndex';
import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useIsPro } from 'hooks/useIsPro';
import { useMutation } from 'hooks/useMutation';
import { selectWheelSegments } from 'store/selectors';

import { useWheelRotation } from './useWheelRotation';

export function useWheel(
  isSpinning: boolean,
  onSpinningChange: (isSpinning: boolean) => void,
) {
  const actions = useAccountActions();
  const isPro = useIsPro();
  const { runMutation } = useMutation();
  const currentSegments = useAccountState(
    useShallow(state => selectWheelSegments(state, isPro)),
  );
  // A sync during the animation must not change the segment that the wheel stops on.
  const [spunSegments, setSpunSegments] = useState<Challenge[]>([]);
  const targetSkill = useAccountState(
    ({ goal, speakingIndex }) =>
      goal && findTargetSkill(speakingIndex, goal.focusSkill),
  );
  const isWalkthroughDone = useAccountState(
    state => state.user.walkthroughDone,
  );
  const endSpin = useCallback(
    () => onSpinningChange(false),
    [onSpinningChange],
  );
  const { rotation, hasStopped, rotateToSegment } = useWheelRotation(endSpin);

  async function startSpin() {
    setSpunSegments(currentSegments);
    onSpinningChange(true);
    const result = await runMutation(() => actions.spinWheel(currentSegments));
    const challengeId =
      result.status === 'succeeded' ? result.value.challengeId : null;
    const segmentIndex = currentSegments.findIndex(
      ({ id }) => id === challengeId,
    );
    // A draw that another phone has just synced can be absent from these segments.
    if (segmentIndex < 0) {
      endSpin();
    } else {
      rotateToSegment(segmentIndex);
    }
  }

  return {
    segments: isSpinning ? spunSegments : currentSegments,
    targetSkill,
    rotation,
    hasStopped: isSpinning && hasStopped,
    startSpin,
    shouldOfferPro: !isPro && isWalkthroughDone,
  };
}
