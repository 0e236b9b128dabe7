import type { EpochMs } from 'domain/calendar';

import { getLoopbackUrl, PORTS } from '../../ports';
import type { UploadFailure } from '../bucket/UploadConditions';

export const CONTROL_URL = getLoopbackUrl(PORTS.control);

export interface SignInCode {
  email: string;
  code: string;
}

export interface BackendStatus {
  serverTime: EpochMs;
  hasRealAiService: boolean;
}

/** Sends `body` as JSON and resolves to the JSON response, or null when the response is empty. */
export async function callControlServer<Result = null>(
  method: string,
  path: string,
  body?: unknown,
): Promise<Result> {
  const response = await fetch(CONTROL_URL + path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(
      `${method} ${path} returned HTTP ${response.status}: ${text}`,
    );
  }
  return JSON.parse(text || 'null');
}

export function getBackendStatus(): Promise<BackendStatus> {
  return callControlServer('GET', '/status');
}

/** Returns the last code mailed to `email`, or to any address when `email` is omitted. */
export function getLatestSignInCode(
  email?: string,
): Promise<SignInCode | null> {
  const query = email ? `?email=${encodeURIComponent(email)}` : '';
  return callControlServer('GET', `/sign-in-code${query}`);
}

/** Sets the clock of every function, which keeps running. Null restores the system time. */
export async function setServerTime(now: EpochMs | null): Promise<void> {
  await callControlServer('PUT', '/clock', { now });
}

export async function setUploadFailure(
  failure: UploadFailure | null,
): Promise<void> {
  await callControlServer('PATCH', '/upload-conditions', { failure });
}

/** Null is unlimited. */
export async function setUploadSpeed(
  bytesPerSecond: number | null,
): Promise<void> {
  await callControlServer('PATCH', '/upload-conditions', { bytesPerSecond });
}
