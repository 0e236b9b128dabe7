import type { Bucket } from '@google-cloud/storage';

import type { MediaBucket } from './MediaBucket';

/** URL lifetimes use the system time, because Cloud Storage checks them against its own clock. */
export function createStorageBucket(bucket: Bucket): MediaBucket {
  return {
    async createUploadUrl(objectName, { contentType, maxBytes, lifetimeMs }) {
      const extensionHeaders = {
        'x-goog-content-length-range': `0,${maxBytes}`,
        'x-goog-if-generation-match': '0',
      };
      const [url] = await bucket.file(objectName).getSignedUrl({
        version: 'v4',
        action: 'write',
        expires: Date.now() + lifetimeMs,
        contentType,
        extensionHeaders,
      });
      return {
        url,
        headers: { 'content-type': contentType, ...extensionHeaders },
      };
    },

    async createDownloadUrl(objectName, lifetimeMs) {
      const [url] = await bucket.file(objectName).getSignedUrl({
        version: 'v4',
        action: 'read',
        expires: Date.now() + lifetimeMs,
      });
      return url;
    },

    async hasObject(objectName) {
      const [exists] = await bucket.file(objectName).exists();
      return exists;
    },

    async downloadObject(objectName, destinationPath) {
      await bucket.file(objectName).download({ destination: destinationPath });
    },

    async deleteObjects(prefix) {
      const [files] = await bucket.getFiles({ prefix });
      // A concurrent deletion can remove an object after it is listed.
      await Promise.all(
        files.map(file => file.delete({ ignoreNotFound: true })),
      );
    },
  };
}
