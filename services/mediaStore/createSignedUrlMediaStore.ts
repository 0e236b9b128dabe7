import { type Api, ApiError } from '../api/Api';
import type { MediaStore, UploadOptions } from './MediaStore';
import type { UploadRequest, UploadTransport } from './UploadTransport';

/** An upload of any duration continues as long as it reports progress within this interval. */
const STALL_TIMEOUT_MS = 60_000;

async function sendWithStallTimeout(
  sendUpload: UploadTransport,
  request: Pick<UploadRequest, 'url' | 'headers' | 'file'>,
  { onProgress, signal }: UploadOptions,
): Promise<number> {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  let stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
  signal?.addEventListener('abort', abortUpload);
  try {
    return await sendUpload({
      ...request,
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = setTimeout(abortUpload, STALL_TIMEOUT_MS);
        onProgress?.(fraction);
      },
    });
  } catch (error) {
    throw new ApiError('unreachable', `The upload did not complete: ${error}`);
  } finally {
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortUpload);
  }
}

function assertUploaded(status: number): void {
  // The signed URL allows creation only, so HTTP 412 means a previous attempt succeeded.
  if (status === 200 || status === 412) {
    return;
  }
  const isTemporary = status === 408 || status === 429 || status >= 500;
  throw new ApiError(
    isTemporary ? 'unreachable' : 'refused',
    `The upload returned HTTP ${status}`,
  );
}

export function createSignedUrlMediaStore(
  api: Api,
  sendUpload: UploadTransport,
): MediaStore {
  return {
    async put(sessionId, file, options = {}) {
      const { kind, contentType } = file;
      const response = await api.call('createUploadUrl', {
        sessionId,
        kind,
        contentType,
      });
      if (response.status === 'deleted') {
        // Nothing is left to upload, and a rejection would make the queue retry.
        return;
      }
      if (options.signal?.aborted) {
        throw new ApiError(
          'unreachable',
          'The upload was aborted before it started',
        );
      }
      const { url, headers } = response;
      assertUploaded(
        await sendWithStallTimeout(sendUpload, { url, headers, file }, options),
      );
      options.onProgress?.(1);
    },

    getUrl: sessionId => api.call('createDownloadUrl', { sessionId }),

    async remove(sessionId) {
      await api.call('deleteSession', { sessionId });
    },
  };
}
