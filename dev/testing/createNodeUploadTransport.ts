import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { UploadTransport } from 'services/mediaStore/UploadTransport';

/** Streams the file with progress, without which the media store aborts a long upload as stalled. */
export function createNodeUploadTransport(
  recordingsDirectory: string,
): UploadTransport {
  return async ({ url, headers, file, signal, onProgress }) => {
    const filePath = path.join(recordingsDirectory, file.path);
    const { size } = await stat(filePath);
    return new Promise((resolve, reject) => {
      const request = createHttpRequest(
        url,
        {
          method: 'PUT',
          headers: { ...headers, 'content-length': size },
          signal,
        },
        response => resolve(Number(response.resume().statusCode)),
      ).on('error', reject);
      const body = createReadStream(filePath);
      body.on('data', () => onProgress(body.bytesRead / size));
      pipeline(body, request).catch(reject);
    });
  };
}
