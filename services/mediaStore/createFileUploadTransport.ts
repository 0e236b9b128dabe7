import ReactNativeBlobUtil from 'react-native-blob-util';

import { resolveRecordingPath } from '../fileSystem/resolveRecordingPath';
import type { UploadTransport } from './UploadTransport';

/**
 * The content never passes through JavaScript. Android streams the file; iOS holds it in native
 * memory (34 MB for the longest video), because the library streams only a chunked body there.
 */
export function createFileUploadTransport(): UploadTransport {
  return async ({ url, headers, file, onProgress, signal }) => {
    const path = resolveRecordingPath(file.path);
    // `stat` rejects for a missing file, which `fetch` would upload as an empty body.
    const { size } = await ReactNativeBlobUtil.fs.stat(path);
    if (signal.aborted) {
      throw new Error('The upload was aborted before it started');
    }

    const task = ReactNativeBlobUtil.fetch(
      'PUT',
      url,
      headers,
      ReactNativeBlobUtil.wrap(path),
    );
    task.uploadProgress(sentBytes => onProgress(sentBytes / size));
    signal.addEventListener('abort', () => task.cancel());
    return (await task).info().status;
  };
}
