import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { UploadTransport } from 'services/mediaStore/UploadTransport';

export function createNodeUploadTransport(
  recordingsDirectory: string,
): UploadTransport {
  return async ({ url, headers, file, signal }) => {
    const body = await readFile(path.join(recordingsDirectory, file.path));
    const response = await fetch(url, { method: 'PUT', headers, body, signal });
    await response.body?.cancel();
    return response.status;
  };
}
