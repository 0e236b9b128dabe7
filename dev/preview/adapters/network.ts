import { CONTROL_URL } from 'dev/servers/control/controlClient';
import type { Connectivity } from 'services/connectivity/Connectivity';
import type { UploadTransport } from 'services/mediaStore/UploadTransport';

import { getSettings, subscribeToSetting } from '../settings';
import { readFile } from './storage';

export const connectivity: Connectivity = {
  subscribe(listener) {
    listener(getSettings().isOnline);
    return subscribeToSetting('isOnline', listener);
  },
};

/** Aborted while the phone is offline, which fails new and running requests. */
let connection = new AbortController();

connectivity.subscribe(isOnline => {
  if (isOnline) {
    connection = new AbortController();
  } else {
    connection.abort(new TypeError('The phone is offline'));
  }
});

function addConnectionSignal(signal?: AbortSignal | null): AbortSignal {
  return signal
    ? AbortSignal.any([signal, connection.signal])
    : connection.signal;
}

/** The Firebase SDK takes no transport, so its requests are failed in the page's `fetch`. */
export function failFetchWhileOffline(): void {
  const sendRequest = window.fetch;
  window.fetch = (input, options) =>
    String(input).startsWith(CONTROL_URL)
      ? sendRequest(input, options)
      : sendRequest(input, {
          ...options,
          signal: addConnectionSignal(options?.signal),
        });
}

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export const uploadTransport: UploadTransport = async ({
  url,
  headers,
  file,
  onProgress,
  signal,
}) => {
  const { blob } = await readFile(file.path);
  const uploadSignal = addConnectionSignal(signal);
  uploadSignal.throwIfAborted();

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    Object.entries(headers).forEach(([name, value]) =>
      request.setRequestHeader(name, value),
    );
    request.upload.onprogress = ({ loaded }) => onProgress(loaded / blob.size);
    request.onload = () => resolve(request.status);
    request.onerror = () =>
      reject(new Error(`The upload of ${file.path} failed`));
    request.onabort = () => reject(uploadSignal.reason);
    uploadSignal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
};
