import { z } from 'zod';

import { ACCOUNT_DELETED_REASON } from 'domain/api';

import { ApiError, type ApiErrorKind } from './Api';

/** A code that is not listed is `unreachable`: a network failure and a server exception are both `internal`. */
const KINDS_BY_CODE: Partial<Record<string, ApiErrorKind>> = {
  unauthenticated: 'unauthenticated',
  'already-exists': 'refused',
  'failed-precondition': 'refused',
  'invalid-argument': 'refused',
  'out-of-range': 'refused',
  'permission-denied': 'refused',
  'resource-exhausted': 'refused',
  'auth/invalid-refresh-token': 'unauthenticated',
  'auth/user-disabled': 'unauthenticated',
  'auth/user-token-expired': 'unauthenticated',
};

const codedErrorSchema = z.object({ code: z.string() });
const accountDeletedErrorSchema = z.object({
  details: z.object({ reason: z.literal(ACCOUNT_DELETED_REASON) }),
});

function getErrorKind(error: unknown): ApiErrorKind {
  if (accountDeletedErrorSchema.safeParse(error).success) {
    return 'account_deleted';
  }
  const code = codedErrorSchema.safeParse(error).data?.code ?? 'unknown';
  return KINDS_BY_CODE[code.replace(/^functions\//, '')] ?? 'unreachable';
}

/** Converts an error of a callable, with or without the `functions/` prefix, or of a token refresh. */
export function toApiError(error: unknown): ApiError {
  return error instanceof ApiError
    ? error
    : new ApiError(getErrorKind(error), String(error));
}
