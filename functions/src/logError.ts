import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

const STACK_FRAME = /^ +at .+:\d+:\d+\)?$/gm;
const ADDRESS_OR_CODE = /\S+@\S+|\b\d{6}\b/g;

// Other fields are omitted, because libraries attach whole requests to their errors.
const errorSchema = z
  .object({
    name: z.string(),
    code: z.union([z.string(), z.number()]).nullable(),
    message: z
      .string()
      .overwrite(message => message.replace(ADDRESS_OR_CODE, '[redacted]')),
    stack: z
      .string()
      .overwrite(stack => stack.match(STACK_FRAME)?.join('\n') ?? ''),
  })
  .partial()
  .catch({});

/** Logs `error` without e-mail addresses or sign-in codes. */
export function logError(summary: string, error: unknown): void {
  logger.error(summary, { error: errorSchema.parse(error) });
}

/** Logs an error whose message can quote a transcript. */
export function logErrorWithoutMessage(summary: string, error: unknown): void {
  const { name, code, stack } = errorSchema.parse(error);
  logger.error(summary, { error: { name, code, stack } });
}
