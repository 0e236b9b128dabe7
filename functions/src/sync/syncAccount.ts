import type { ApiRequest, SyncResponse } from 'domain/api';

import { readAbandonedSessions } from '../analysis/lease';
import { saveFailure } from '../analysis/saveFailure';
import { runAccountTransaction } from '../firestore/accountTransaction';
import { getAccountReferences } from '../firestore/references';
import type { ServerServices } from '../ServerServices';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';

export async function syncAccount(
  { clock, firestore }: ServerServices,
  uid: string,
  request: ApiRequest<'syncAccount'>,
): Promise<SyncResponse> {
  const pushResult = await runAccountTransaction(
    firestore,
    uid,
    async account => {
      const now = clock.now();
      const abandonedSessions = await readAbandonedSessions(account, now);
      const result = await pushChanges(account, request, now);
      // Phones retry `ai_unavailable` by themselves.
      for (const session of abandonedSessions) {
        saveFailure(account, session, 'ai_unavailable');
      }
      return result;
    },
  );

  const references = getAccountReferences(firestore, uid);
  return { ...pushResult, ...(await pullChanges(references, request.cursor)) };
}
