import { useCallback } from 'react';

import { useAccountActions } from './useAccount';
import { useAccountResource } from './useAccountResource';

const NOT_FOUND = { status: 'not_found' } as const;

/** Loads the feedback of a scored session. A cached copy is returned without waiting for the server. */
export function useFeedback(sessionId: string | undefined) {
  const actions = useAccountActions();
  const { result: cachedResult } = useAccountResource(
    useCallback(async () => {
      const feedback =
        sessionId && (await actions.readCachedFeedback(sessionId));
      return feedback ? ({ status: 'found', feedback } as const) : NOT_FOUND;
    }, [actions, sessionId]),
  );
  const { result, reloadResource } = useAccountResource(
    useCallback(
      async () => (sessionId ? actions.loadFeedback(sessionId) : NOT_FOUND),
      [actions, sessionId],
    ),
  );

  const currentResult =
    result.status === 'loading' && cachedResult.status === 'found'
      ? cachedResult
      : result;
  return {
    status: currentResult.status,
    feedback: currentResult.status === 'found' ? currentResult.feedback : null,
    reloadFeedback: reloadResource,
  };
}
