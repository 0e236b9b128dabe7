import { request as createHttpRequest } from 'node:http';

import type { Api } from 'services/api/Api';
import { toApiError } from 'services/api/toApiError';
import type { AppServices } from 'services/AppServices';
import { createSignedUrlMediaStore } from 'services/mediaStore/createSignedUrlMediaStore';
import type { UploadRequest } from 'services/mediaStore/UploadTransport';

import { putObject } from '../server/createTestClient';
import type { DrawFault } from './createFaultSource';
import type { GetFileBytes } from './createMediaFactory';
import type { Scheduler } from './createScheduler';

export const NETWORK_FAULTS = [
  /** The request does not arrive completely. */
  'connection_dropped',
  /** The same, and the phone stays offline at least until the next day. */
  'went_offline',
  'response_lost',
  /** The app restarts while the server handles the request. */
  'app_restarted',
  'http_429',
  'http_500',
] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

const QUEUE_CALLABLES = [
  'syncAccount',
  'createUploadUrl',
  'analyseSession',
] as const;

export interface NetworkOptions {
  serverApi: Api;
  scheduler: Scheduler;
  drawFault: DrawFault;
  getFileBytes: GetFileBytes;
}

/** The effects that a fault has on the process that sent the request. */
interface ProcessControls {
  isKilled(): boolean;
  restartApp(): void;
  goOffline(): void;
}

function sendHalfOfBody(
  { url, headers }: UploadRequest,
  body: Buffer,
): Promise<unknown> {
  return new Promise(resolve => {
    const request = createHttpRequest(url, {
      method: 'PUT',
      headers: { ...headers, 'content-length': body.length },
    }).on('error', resolve);
    request.write(body.subarray(0, body.length / 2), () => request.destroy());
  });
}

/** Connects one process of the app to the server, through the production media store. */
export function createFaultyNetwork(
  { serverApi, scheduler, drawFault, getFileBytes }: NetworkOptions,
  { isKilled, restartApp, goOffline }: ProcessControls,
): Pick<AppServices, 'api' | 'mediaStore'> {
  async function sendWithFault<Response>(
    fault: NetworkFault | null,
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    switch (fault) {
      case null:
        return scheduler.trackTask(sendRequest());
      case 'went_offline':
        goOffline();
        break;
      case 'response_lost':
        await scheduler.trackTask(sendRequest());
        break;
      case 'app_restarted':
        void scheduler.trackTask(sendRequest());
        restartApp();
        break;
    }
    // The Firebase SDK reports HTTP 500 and a network failure with the same code.
    const code = fault === 'http_429' ? 'resource-exhausted' : 'internal';
    throw toApiError({ code });
  }

  function assertRunning(): void {
    if (isKilled()) {
      throw toApiError({ code: 'cancelled' });
    }
  }

  const api: Api = {
    async call(name, request) {
      assertRunning();
      const operation = QUEUE_CALLABLES.find(callable => callable === name);
      const fault = operation ? drawFault(operation, NETWORK_FAULTS) : null;
      return sendWithFault(fault, () => serverApi.call(name, request));
    },
  };

  async function sendUpload(upload: UploadRequest): Promise<number> {
    assertRunning();
    const body = getFileBytes(upload.file);
    const fault = drawFault('upload', NETWORK_FAULTS);
    if (fault === 'http_429' || fault === 'http_500') {
      return fault === 'http_429' ? 429 : 500;
    }
    if (fault === 'connection_dropped') {
      await scheduler.trackTask(sendHalfOfBody(upload, body));
    }
    return sendWithFault(fault, () =>
      putObject({ status: 'created', ...upload }, body),
    );
  }

  return { api, mediaStore: createSignedUrlMediaStore(api, sendUpload) };
}
