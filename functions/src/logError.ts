import { logger } from 'firebase-functions/logger';
import { z } from 'zod';

const STACK_FRAME = /^ +at .+:\d+:\d+\)?$/gm;
/** An e-mail address, a sign-in code, or a URL, which can hold a purchase token or a signature. */
const SENSITIVE_TEXT = /\S+@\S+|\b\d{6}\b|https?:\/\/\S+/g;

// Other fields are omitted, because libraries attach whole requests to their errors.
const errorSchema = z
  .object({
    name: z.string(),
    code: z.union([z.string(), z.number()]).nullable(),
    message: z
      .string()
      .overwrite(message => message.replace(SENSITIVE_TEXT, '[redacted]')),
    stack: z
      .string()
      .overwrite(stack => stack.match(STACK_FRAME)?.join('\n') ?? ''),
  })
  .partial()
  .catch({});

/** Logs `error` without e-mail addresses, sign-in codes or URLs. */
export function logError(summary: string, error: unknown): void {
  logger.error(summary, { error: errorSchema.parse(error) });
}

/** Logs an error whose message can quote a transcript. */
export function logErrorWithoutMessage(summary: string, error: unknown): void {
  const { name, code, stack } = errorSchema.parse(error);
  logger.error(summary, { error: { name, code, stack } });
}
