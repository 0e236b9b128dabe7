import { z } from 'zod';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_RESEND_DELAY_SEC = 30;
export const MAX_CODE_ATTEMPTS = 5;

const MAX_INPUT_LENGTH = 320;
const MAX_EMAIL_LENGTH = 254;

/** Zero-width and direction marks, which arrive with text pasted from mail and contacts. */
const INVISIBLE_CHARACTERS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

const typedTextSchema = z
  .string()
  .max(MAX_INPUT_LENGTH, { abort: true })
  .normalize('NFKC')
  .overwrite(text => text.replace(INVISIBLE_CHARACTERS, ''))
  .trim();

export const emailSchema = typedTextSchema.toLowerCase().pipe(
  z
    .email({ pattern: z.regexes.html5Email })
    .max(MAX_EMAIL_LENGTH)
    .regex(/@.+\.[^.]{2,}$/),
);

/** Accepts a code as people paste it: "123 456" or "123-456". */
export const codeSchema = typedTextSchema
  .overwrite(text => text.replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`));
