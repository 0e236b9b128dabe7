import type {
  AnalyseResponse,
  ApiRequest,
  SyncResponse,
  UploadUrlResponse,
} from 'domain/api';
import type { MediaKind } from 'domain/media';
import type { SessionMetadata } from 'domain/session';
import type { Caller } from 'functions/src/Caller';
import type { ServerServices } from 'functions/src/ServerServices';
import type { Api } from 'services/api/Api';

import { createQueuedSession } from '../../seed/sessions';
import { createInProcessApi } from './createInProcessApi';

/** Omitted session metadata has the defaults of `createQueuedSession`. */
export interface TestClient extends Api {
  /** Omitted fields push nothing and pull from the beginning. */
  syncAccount(
    request?: Partial<ApiRequest<'syncAccount'>>,
  ): Promise<SyncResponse>;
  createUploadUrl(
    sessionId: string,
    kind?: MediaKind,
  ): Promise<UploadUrlResponse>;
  /** Uploads the text `<kind> of <sessionId>`. */
  uploadFile(sessionId: string, kind?: MediaKind): Promise<void>;
  /** Requests the analysis of the session's audio, without uploading it. */
  analyseSession(metadata?: Partial<SessionMetadata>): Promise<AnalyseResponse>;
  /** Uploads the session's audio and requests its analysis. */
  submitSession(metadata?: Partial<SessionMetadata>): Promise<AnalyseResponse>;
}

/** Sends `body` to a signed upload URL and returns the HTTP status. */
export async function putObject(
  upload: UploadUrlResponse,
  body: BodyInit,
): Promise<number> {
  if (upload.status !== 'created') {
    throw new Error(`upload.status must be created, got ${upload.status}`);
  }
  const { url, headers } = upload;
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}

export function createTestClient(
  services: ServerServices,
  caller: Caller = { uid: null },
): TestClient {
  const client: TestClient = {
    ...createInProcessApi(services, () => caller),
    syncAccount: request =>
      client.call('syncAccount', {
        cursor: null,
        profile: {},
        goal: {},
        draws: [],
        ...request,
      }),
    createUploadUrl: (sessionId, kind = 'audio') =>
      client.call('createUploadUrl', {
        sessionId,
        kind,
        contentType: `${kind}/mp4`,
      }),
    async uploadFile(sessionId, kind = 'audio') {
      const upload = await client.createUploadUrl(sessionId, kind);
      await putObject(upload, `${kind} of ${sessionId}`);
    },
    analyseSession: metadata =>
      client.call('analyseSession', {
        session: createQueuedSession(metadata),
        sourceKind: 'audio',
      }),
    async submitSession(metadata) {
      await client.uploadFile(createQueuedSession(metadata).id);
      return client.analyseSession(metadata);
    },
  };
  return client;
}
