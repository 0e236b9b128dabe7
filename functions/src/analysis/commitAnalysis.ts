import type { AnalyseResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { addRejectedSession, createDraw } from 'domain/draw';
import { redactFeedback } from 'domain/entitlement';
import type { Feedback } from 'domain/feedback';
import { isRejectionReason, type Session } from 'domain/session';

import type { AccountTransaction } from '../firestore/accountTransaction';
import { toDraw } from '../firestore/documents';
import type { LeasedAnalysis } from './acquireLease';
import { IN_PROGRESS_RESPONSE, isLiveLease } from './lease';
import { addUsage } from './quota';
import type { AnalysisResult } from './RecordingAnalyser';
import { saveFailure } from './saveFailure';

function saveScore(
  account: AccountTransaction,
  session: Session,
  feedback: Feedback,
  now: EpochMs,
): AnalyseResponse {
  const { transaction, references, user } = account;
  const scoredSession: Session = {
    ...session,
    status: 'scored',
    failureReason: null,
    scores: feedback.scores,
    fillerTotal: feedback.fillerTotal,
  };
  account.saveSession(scoredSession);
  transaction.set(references.feedback.doc(session.id), feedback);
  addUsage(account, session.date, 'scoredCount', 1);
  return {
    status: 'scored',
    session: scoredSession,
    feedback: redactFeedback(feedback, user, session, now),
  };
}

/** Keeps a rejected recording from completing its draw, even if the phone has not synced that draw yet. */
async function recordRejection(
  account: AccountTransaction,
  { id, date, challengeId, createdAt }: Session,
): Promise<void> {
  const { transaction, references } = account;
  const document = (await transaction.get(references.draws.doc(date))).data();
  const draw = document
    ? toDraw(document)
    : createDraw({ date, challengeId, spunAt: createdAt });
  account.saveDraw(addRejectedSession(draw, id));
}

/** Stores `result` if the session still exists and the caller still holds its lease. */
export async function commitAnalysis(
  account: AccountTransaction,
  { lease, session }: LeasedAnalysis,
  result: AnalysisResult,
  now: EpochMs,
): Promise<AnalyseResponse> {
  const storedSession = await account.readSession(session.id);
  if (!storedSession || storedSession.status === 'deleted') {
    return { status: 'deleted' };
  }
  // An expired lease has released its quota, which another session may have used since.
  if (storedSession.lease?.id !== lease.id || !isLiveLease(lease, now)) {
    return IN_PROGRESS_RESPONSE;
  }

  if (result.status === 'scored') {
    return saveScore(account, session, result.feedback, now);
  }
  if (isRejectionReason(result.reason)) {
    await recordRejection(account, session);
  }
  if (!result.wasTranscribed) {
    addUsage(account, lease.transcriptionDate, 'transcriptionCount', -1);
  }
  return saveFailure(account, session, result.reason);
}
