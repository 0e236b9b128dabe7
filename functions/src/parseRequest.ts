import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

// zod validates every element of an array before its length, so size is checked first.
const MAX_REQUEST_LENGTH = 128 * 1024;

/** Validates the data of a callable request. The error names the field, never its value. */
export function parseRequest<Request>(
  schema: z.ZodType<Request>,
  data: unknown,
): Request {
  if (JSON.stringify({ data }).length > MAX_REQUEST_LENGTH) {
    throw new HttpsError(
      'invalid-argument',
      `request must be at most ${MAX_REQUEST_LENGTH} characters of JSON`,
    );
  }

  const result = schema.safeParse(data);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const fieldPath = ['request', ...(issue?.path ?? [])].join('.');
  throw new HttpsError(
    'invalid-argument',
    `${fieldPath} is invalid: ${issue?.code}`,
  );
}
