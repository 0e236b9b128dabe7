import type { CollectionReference } from 'firebase-admin/firestore';

import type { SyncResponse } from 'domain/api';

import { type SyncedDocument, toDraw, toSession } from '../firestore/documents';
import type { AccountReferences } from '../firestore/references';

const PAGE_SIZE = 250;

/** The last delivered revision of the draws and of the sessions. */
const CURSOR_PATTERN = /^(\d{1,15}):(\d{1,15})$/;

type Changes = Pick<
  SyncResponse,
  'draws' | 'sessions' | 'deletedSessionIds' | 'cursor' | 'hasMore'
>;

async function readPage<Document extends SyncedDocument>(
  collection: CollectionReference<Document>,
  afterRevision: number,
) {
  const snapshot = await collection
    .orderBy('revision')
    .startAfter(afterRevision)
    .limit(PAGE_SIZE)
    .get();
  const documents = snapshot.docs.map(document => document.data());
  return {
    documents,
    lastRevision: documents.at(-1)?.revision ?? afterRevision,
    isFull: documents.length === PAGE_SIZE,
  };
}

/**
 * Returns one page of the changes after `cursor`. It holds revisions because server
 * timestamps are not in commit order, so a timestamp could skip a slow commit.
 * An unrecognised cursor restarts the sync, since a refusal would block it permanently.
 */
export async function pullChanges(
  references: AccountReferences,
  cursor: string | null,
): Promise<Changes> {
  const [, drawRevision = 0, sessionRevision = 0] =
    cursor?.match(CURSOR_PATTERN) ?? [];
  const [draws, sessions] = await Promise.all([
    readPage(references.draws, Number(drawRevision)),
    readPage(references.sessions, Number(sessionRevision)),
  ]);

  return {
    draws: draws.documents.map(toDraw),
    sessions: sessions.documents
      .filter(session => session.status !== 'deleted')
      .map(toSession),
    deletedSessionIds: sessions.documents
      .filter(session => session.status === 'deleted')
      .map(session => session.id),
    cursor: `${draws.lastRevision}:${sessions.lastRevision}`,
    hasMore: draws.isFull || sessions.isFull,
  };
}
