import type { ApiRequest, ApiResponse, CallableName } from 'domain/api';

export type ApiErrorKind =
  /** A network failure, timeout or server error. The request may have been processed. */
  | 'unreachable'
  | 'unauthenticated'
  | 'account_deleted'
  /** The server rejected this request; other requests can still succeed. */
  | 'refused';

export class ApiError extends Error {
  readonly kind: ApiErrorKind;

  constructor(kind: ApiErrorKind, message: string) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
  }
}

export function isApiError(error: unknown, kind: ApiErrorKind): boolean {
  return error instanceof ApiError && error.kind === kind;
}

export interface Api {
  /** Calls a Cloud Function as the signed-in user. Rejects with an ApiError. */
  call<Name extends CallableName>(
    name: Name,
    request: ApiRequest<Name>,
  ): Promise<ApiResponse<Name>>;
}
