import type { ApiRequest, DownloadUrlResponse } from 'domain/api';
import { canReplaySession } from 'domain/entitlement';
import type { MediaKind } from 'domain/media';

import { runAccountTransaction } from '../firestore/accountTransaction';
import type { ServerServices } from '../ServerServices';
import { DOWNLOAD_URL_LIFETIME_MS } from './lifetimes';
import { getObjectName } from './objectNames';

/** In order of preference. The audio of a video session is uploaded before its video. */
const REPLAY_KINDS: Record<MediaKind, MediaKind[]> = {
  video: ['video', 'audio'],
  audio: ['audio'],
};

export async function createDownloadUrl(
  { bucket, clock, firestore }: ServerServices,
  uid: string,
  { sessionId }: ApiRequest<'createDownloadUrl'>,
): Promise<DownloadUrlResponse> {
  const { user, session } = await runAccountTransaction(
    firestore,
    uid,
    async account => ({
      user: account.user,
      session: await account.readSession(sessionId),
    }),
  );
  if (!session || session.status === 'deleted') {
    return { status: 'not_found' };
  }
  if (!canReplaySession(user, session, clock.now())) {
    return { status: 'pro_required' };
  }

  for (const kind of REPLAY_KINDS[session.mediaKind]) {
    const objectName = getObjectName(uid, sessionId, kind);
    if (await bucket.hasObject(objectName)) {
      const url = await bucket.createDownloadUrl(
        objectName,
        DOWNLOAD_URL_LIFETIME_MS,
      );
      return { status: 'found', url, kind };
    }
  }
  return { status: 'not_found' };
}
