import { useCallback, useState } from 'react';

import { useAccountActions, useAccountState } from 'hooks/useAccount';
import { useAccountResource } from 'hooks/useAccountResource';
import { useFeedback } from 'hooks/useFeedback';

export function useReplay(sessionId: string) {
  const actions = useAccountActions();
  const session = useAccountState(state => state.sessions[sessionId]);
  const { status: feedbackStatus, feedback } = useFeedback(
    session?.status === 'scored' ? sessionId : undefined,
  );
  const { result, reloadResource } = useAccountResource(
    useCallback(
      () => actions.loadReplaySource(sessionId),
      [actions, sessionId],
    ),
  );
  // A reload yields a new result, with a new signed URL, which clears the error.
  const [failedResult, setFailedResult] = useState<typeof result | null>(null);
  const latestSource =
    result.status === 'found' && result === failedResult
      ? ({ status: 'error' } as const)
      : result;

  // The player keeps its source until it fails, so a change of connection does not stop it.
  const [playerSource, setPlayerSource] = useState<typeof result | null>(null);
  if (!playerSource && latestSource.status === 'found') {
    setPlayerSource(latestSource);
  }

  function handlePlayerError() {
    setFailedResult(result);
    setPlayerSource(null);
  }

  return {
    source: playerSource ?? latestSource,
    feedback,
    isFeedbackLoading: feedbackStatus === 'loading',
    session,
    handlePlayerError,
    retryReplay: reloadResource,
  };
}
