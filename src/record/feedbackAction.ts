import { CommonActions, type NavigationState } from '@react-navigation/native';

function getSessionId(params: object | undefined): unknown {
  return params && 'sessionId' in params ? params.sessionId : undefined;
}

/**
 * Returns the action that replaces Record with the Feedback of `sessionId`. It also removes
 * the screens of the replaced session, so going back never reaches a deleted session.
 */
export function createFeedbackAction(
  sessionId: string,
  replacedSessionId: string | null,
) {
  return (state: NavigationState) => {
    const remainingRoutes = state.routes.filter(
      ({ name, params }) =>
        name !== 'Record' && getSessionId(params) !== replacedSessionId,
    );
    return CommonActions.reset({
      ...state,
      index: remainingRoutes.length,
      routes: [...remainingRoutes, { name: 'Feedback', params: { sessionId } }],
    });
  };
}
