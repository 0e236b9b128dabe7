import type { AnalyseResponse } from 'domain/api';
import { addRejectedSession } from 'domain/draw';
import { isRejectionReason, type Session } from 'domain/session';

import {
  changeDraw,
  changeRecording,
  changeSession,
  removeSessions,
  requeueSession,
} from '../account/stateChanges';
import type { AccountState } from '../AccountState';

function applyResult(state: AccountState, session: Session): AccountState {
  const next = changeSession(state, session.id, session);
  const draw = state.draws[session.date];
  return draw && isRejectionReason(session.failureReason)
    ? changeDraw(next, addRejectedSession(draw, session.id))
    : next;
}

export function applyAnalysisResponse(
  state: AccountState,
  sessionId: string,
  response: AnalyseResponse,
): AccountState {
  switch (response.status) {
    case 'scored':
    case 'failed':
      return applyResult(state, response.session);
    case 'in_progress':
      return state;
    case 'consent_required':
      return requeueSession(state, sessionId);
    case 'media_missing':
      return requeueSession(
        changeRecording(state, sessionId, { uploadedKinds: [] }),
        sessionId,
      );
    case 'deleted':
      return removeSessions(state, [sessionId]);
  }
}
