import type { ApiRequest, ApiResponse, CallableName } from 'domain/api';
import type { MediaFile } from 'domain/media';
import { type Api, ApiError } from 'services/api/Api';
import type { MediaStore, UploadOptions } from 'services/mediaStore/MediaStore';

import type { FakeAuth } from './createFakeAuth';
import type { FakeConnectivity } from './createFakeConnectivity';
import { createFakeEndpoint, type FakeEndpoint } from './createFakeEndpoint';
import type { FakeFileSystem } from './createFakeFileSystem';
import type { FakeServer } from './server/createFakeServer';
import { storeMedia } from './server/ServerAccount';

type Endpoints = {
  [Name in CallableName]: FakeEndpoint<ApiRequest<Name>, ApiResponse<Name>>;
};

export interface Upload extends UploadOptions {
  sessionId: string;
  file: MediaFile;
}

interface FakeBackend {
  api: Api & Endpoints;
  mediaStore: MediaStore & { upload: FakeEndpoint<Upload, void> };
}

interface Dependencies {
  server: FakeServer;
  auth: FakeAuth;
  connectivity: FakeConnectivity;
  fileSystem: FakeFileSystem;
}

function requireConnection(connectivity: FakeConnectivity): void {
  if (!connectivity.isOnline()) {
    throw new ApiError('unreachable', 'The device is offline');
  }
}

function createFakeApi({
  server,
  auth,
  connectivity,
}: Dependencies): FakeBackend['api'] {
  function createEndpoint<Name extends CallableName>(name: Name) {
    return createFakeEndpoint((request: ApiRequest<Name>) => {
      const uid = auth.getUid();
      return async () => {
        requireConnection(connectivity);
        return server.handleCall(name, request, uid);
      };
    });
  }

  const endpoints: Endpoints = {
    requestCode: createEndpoint('requestCode'),
    verifyCode: createEndpoint('verifyCode'),
    syncAccount: createEndpoint('syncAccount'),
    createUploadUrl: createEndpoint('createUploadUrl'),
    createDownloadUrl: createEndpoint('createDownloadUrl'),
    analyseSession: createEndpoint('analyseSession'),
    getFeedback: createEndpoint('getFeedback'),
    deleteSession: createEndpoint('deleteSession'),
    deleteAccount: createEndpoint('deleteAccount'),
    validateStoreTransaction: createEndpoint('validateStoreTransaction'),
  };
  return {
    ...endpoints,
    call: (name, request) => endpoints[name].call(request),
  };
}

/** Connects one phone to the in-memory `server`. */
export function createFakeBackend(dependencies: Dependencies): FakeBackend {
  const { server, auth, connectivity, fileSystem } = dependencies;
  const api = createFakeApi(dependencies);

  const upload = createFakeEndpoint(
    ({ sessionId, file, signal, onProgress }: Upload) => {
      const uid = auth.getUid();
      return async () => {
        requireConnection(connectivity);
        const account = server.getAccount(uid);
        if (!fileSystem.files.has(file.path)) {
          throw new ApiError('refused', `${file.path} does not exist`);
        }
        if (!signal?.aborted && !account.deletedSessionIds.has(sessionId)) {
          storeMedia(account, sessionId, file.kind);
          onProgress?.(1);
        }
      };
    },
  );

  return {
    api,
    mediaStore: {
      upload,
      put: (sessionId, file, options) =>
        new Promise((resolve, reject) => {
          const rejectAsAborted = () =>
            reject(
              new ApiError(
                'unreachable',
                `The upload of ${file.path} was aborted`,
              ),
            );
          if (options?.signal?.aborted) {
            rejectAsAborted();
          }
          options?.signal?.addEventListener('abort', rejectAsAborted);
          upload.call({ sessionId, file, ...options }).then(resolve, reject);
        }),
      getUrl: sessionId => api.call('createDownloadUrl', { sessionId }),
      async remove(sessionId) {
        await api.call('deleteSession', { sessionId });
      },
    },
  };
}
