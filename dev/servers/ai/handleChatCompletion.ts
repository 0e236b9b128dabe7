import { z } from 'zod';

import { findStrictSchemaViolations } from './findStrictSchemaViolations';
import { createCompletionReply, createErrorReply, type Reply } from './replies';
import { deriveScoring } from './scoring/deriveScoring';

/** Omits `temperature` and `max_tokens`, which reasoning models refuse. */
const requestSchema = z.strictObject({
  model: z.string().min(1),
  messages: z.tuple([
    z.strictObject({ role: z.literal('system'), content: z.string() }),
    z.strictObject({ role: z.literal('user'), content: z.string() }),
  ]),
  max_completion_tokens: z.int().positive().optional(),
  response_format: z.strictObject({
    type: z.literal('json_schema'),
    json_schema: z.strictObject({
      name: z.string().regex(/^[\w-]{1,64}$/),
      strict: z.literal(true),
      schema: z.looseObject({}),
    }),
  }),
});

export function handleChatCompletion(body: unknown): Reply {
  const { data, error } = requestSchema.safeParse(body);
  if (error) {
    return createErrorReply(400, 'invalid_value', z.prettifyError(error));
  }
  const violations = findStrictSchemaViolations(
    data.response_format.json_schema.schema,
  );
  if (violations.length > 0) {
    return createErrorReply(400, 'invalid_json_schema', violations.join('; '));
  }
  const scoring = deriveScoring(JSON.parse(data.messages[1].content));
  return createCompletionReply({ content: JSON.stringify(scoring) });
}
