import type { ApiRequest, FeedbackResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { redactFeedback } from 'domain/entitlement';
import type { Feedback } from 'domain/feedback';
import type { Session } from 'domain/session';

import {
  type AccountTransaction,
  runAccountTransaction,
} from '../firestore/accountTransaction';
import type { ServerServices } from '../ServerServices';

export async function readRedactedFeedback(
  { transaction, references, user }: AccountTransaction,
  scoredSession: Session,
  now: EpochMs,
): Promise<Feedback> {
  const reference = references.feedback.doc(scoredSession.id);
  const feedback = (await transaction.get(reference)).data();
  if (!feedback) {
    throw new Error(`${reference.path} must exist for a scored session`);
  }
  return redactFeedback(feedback, user, scoredSession, now);
}

export function getFeedback(
  { clock, firestore }: ServerServices,
  uid: string,
  { sessionId }: ApiRequest<'getFeedback'>,
): Promise<FeedbackResponse> {
  return runAccountTransaction(firestore, uid, async account => {
    const session = await account.readSession(sessionId);
    if (session?.status !== 'scored') {
      return { status: 'not_found' };
    }
    const feedback = await readRedactedFeedback(account, session, clock.now());
    return { status: 'found', feedback };
  });
}
