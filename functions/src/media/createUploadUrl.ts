import type { ApiRequest, UploadUrlResponse } from 'domain/api';
import type { EpochMs } from 'domain/calendar';
import { MAX_UPLOAD_BYTES } from 'domain/media';

import {
  type AccountTransaction,
  runAccountTransaction,
} from '../firestore/accountTransaction';
import { enforceRateLimit } from '../firestore/rateLimit';
import type { ServerServices } from '../ServerServices';
import { ORPHAN_LIFETIME_MS, UPLOAD_URL_LIFETIME_MS } from './lifetimes';
import { getObjectName, getSessionPrefix } from './objectNames';

const MAX_UPLOAD_URLS_PER_HOUR = 100;

async function registerUpload(
  { transaction, references, user, readSession }: AccountTransaction,
  sessionId: string,
  now: EpochMs,
): Promise<'registered' | 'deleted'> {
  const session = await readSession(sessionId);
  if (session?.status === 'deleted') {
    return 'deleted';
  }

  const rateLimit = {
    reference: references.uploadRateLimit,
    maxRequestsPerHour: MAX_UPLOAD_URLS_PER_HOUR,
  };
  await enforceRateLimit(transaction, rateLimit, now);

  if (!session) {
    // analyseSession cancels this task when it stores the session.
    transaction.set(references.mediaCleanups.doc(sessionId), {
      objectPrefix: getSessionPrefix(user.id, sessionId),
      dueAt: now + ORPHAN_LIFETIME_MS,
    });
  }
  return 'registered';
}

export async function createUploadUrl(
  { bucket, clock, firestore }: ServerServices,
  uid: string,
  { sessionId, kind, contentType }: ApiRequest<'createUploadUrl'>,
): Promise<UploadUrlResponse> {
  const status = await runAccountTransaction(firestore, uid, account =>
    registerUpload(account, sessionId, clock.now()),
  );
  if (status === 'deleted') {
    return { status };
  }

  const signedUpload = await bucket.createUploadUrl(
    getObjectName(uid, sessionId, kind),
    {
      contentType,
      maxBytes: MAX_UPLOAD_BYTES[kind],
      lifetimeMs: UPLOAD_URL_LIFETIME_MS,
    },
  );
  return { status: 'created', ...signedUpload };
}
