import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { isScoredSession } from 'domain/session';
import { getAccountReferences } from 'functions/src/firestore/references';

import { createFeedback } from '../seed/createFeedback';
import type { SeedAccount } from '../seed/createSeedAccount';

/** Keeps a batch of feedback documents below the request size limit. */
const FEEDBACK_BATCH_SIZE = 50;

/** Writes the documents of an account that does not exist yet, as the functions would store them. */
export async function saveSeedAccount(
  firestore: Firestore,
  { user, goal, draws, sessions, feedback }: SeedAccount,
): Promise<void> {
  const references = getAccountReferences(firestore, user.id);

  const scoredSessions = sessions.filter(isScoredSession);
  while (scoredSessions.length > 0) {
    const feedbackBatch = firestore.batch();
    for (const session of scoredSessions.splice(0, FEEDBACK_BATCH_SIZE)) {
      feedbackBatch.set(
        references.feedback.doc(session.id),
        feedback.find(({ sessionId }) => sessionId === session.id) ??
          createFeedback(session),
      );
    }
    await feedbackBatch.commit();
  }

  const batch = firestore.batch();
  const updatedAt = FieldValue.serverTimestamp();
  let revision = 0;
  for (const draw of draws) {
    revision += 1;
    batch.set(references.draws.doc(draw.date), { ...draw, revision });
  }
  for (const session of sessions) {
    revision += 1;
    batch.set(references.sessions.doc(session.id), { ...session, revision });
  }
  if (goal) {
    batch.set(references.goal, { ...goal, updatedAt });
  }
  batch.set(references.user, { ...user, lastRevision: revision, updatedAt });
  await batch.commit();
}
