import { Storage } from '@google-cloud/storage';

import { createStorageBucket } from 'functions/src/media/createStorageBucket';
import type { MediaBucket } from 'functions/src/media/MediaBucket';

import { getServiceAccount } from '../../emulators/serviceAccount';
import { DEV_PROJECT_ID } from '../../ports';

/** Returns the production adapter, pointed at the bucket server at `url`. */
export function connectBucket(url: string): MediaBucket {
  const { clientEmail, privateKey } = getServiceAccount();
  const storage = new Storage({
    apiEndpoint: url,
    projectId: DEV_PROJECT_ID,
    credentials: { client_email: clientEmail, private_key: privateKey },
  });
  return createStorageBucket(storage.bucket('recordings'));
}
