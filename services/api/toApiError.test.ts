import { ApiError } from './Api';
import { toApiError } from './toApiError';

it.each([
  ['functions/internal', 'unreachable'],
  ['functions/deadline-exceeded', 'unreachable'],
  ['functions/unavailable', 'unreachable'],
  ['functions/not-found', 'unreachable'],
  ['auth/network-request-failed', 'unreachable'],
  ['auth/too-many-requests', 'unreachable'],
  ['functions/unauthenticated', 'unauthenticated'],
  ['auth/user-token-expired', 'unauthenticated'],
  ['functions/invalid-argument', 'refused'],
  ['functions/resource-exhausted', 'refused'],
  ['functions/permission-denied', 'refused'],
  ['invalid-argument', 'refused'],
])('maps the code %s to %s', (code, expectedKind) => {
  expect(toApiError({ code }).kind).toBe(expectedKind);
});

it('maps the account_deleted reason to account_deleted', () => {
  const error = {
    code: 'functions/permission-denied',
    details: { reason: 'account_deleted' },
  };

  expect(toApiError(error).kind).toBe('account_deleted');
});

it('maps an error without a code to unreachable', () => {
  expect(toApiError(new TypeError('Network request failed')).kind).toBe(
    'unreachable',
  );
});

it('returns an ApiError unchanged', () => {
  const error = new ApiError('refused', 'HTTP 403');

  expect(toApiError(error)).toBe(error);
});
