import type { MediaKind } from 'domain/media';

// Each prefix ends with a slash, so that it cannot match a longer uid or session id.

export function getAccountPrefix(uid: string): string {
  return `users/${uid}/`;
}

export function getSessionPrefix(uid: string, sessionId: string): string {
  return `${getAccountPrefix(uid)}sessions/${sessionId}/`;
}

export function getObjectName(
  uid: string,
  sessionId: string,
  kind: MediaKind,
): string {
  return `${getSessionPrefix(uid, sessionId)}${kind}`;
}
