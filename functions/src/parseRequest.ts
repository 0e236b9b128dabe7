import { HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

/** Validates the data of a callable request. The error names the field, never its value. */
export function parseRequest<Request>(
  schema: z.ZodType<Request>,
  data: unknown,
): Request {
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
