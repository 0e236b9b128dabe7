import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { useState } from 'react';

import { useAppNavigation } from 'navigation/useAppNavigation';

type DiscardRequest =
  { reason: 'retake' } | { reason: 'leave'; action: NavigationAction };

export type DiscardConfirmation = ReturnType<typeof useDiscardConfirmation>;

/** While `isRecording`, the close button, Android back and the iOS swipe all ask first. */
export function useDiscardConfirmation(
  isRecording: boolean,
  onDiscard: () => void,
) {
  const navigation = useAppNavigation();
  const [request, setRequest] = useState<DiscardRequest | null>(null);

  // An auto-stop or an interruption can end the recording before the user answers.
  if (request && !isRecording) {
    setRequest(null);
  }

  usePreventRemove(isRecording, ({ data }) =>
    setRequest({ reason: 'leave', action: data.action }),
  );

  function confirmDiscard() {
    setRequest(null);
    onDiscard();
    if (request?.reason === 'leave') {
      navigation.dispatch(request.action);
    }
  }

  return {
    reason: request?.reason,
    requestRetake: () => setRequest({ reason: 'retake' }),
    confirmDiscard,
    cancelDiscard: () => setRequest(null),
  };
}
