import { z } from 'zod';

export const AI_FAILURES = [
  'rate_limit',
  'server_error',
  'timeout',
  'refusal',
  'invalid_json',
] as const;
export type SimulatedFailure = (typeof AI_FAILURES)[number];

export type Endpoint = 'transcription' | 'scoring';

const failureSchema = z.enum(AI_FAILURES).nullable();

const endpointSchema = z.strictObject({
  /** The minimum time to a response. */
  delayMs: z.int().min(0).max(600_000),
  /** One entry per request, used before `failure`. The client repeats a failed request once. */
  queuedFailures: z.array(failureSchema),
  /** Applies to every request; null is success. */
  failure: failureSchema,
});

export type AiConfiguration = Record<Endpoint, z.infer<typeof endpointSchema>>;

export const configurationChangesSchema = z.strictObject({
  transcription: endpointSchema.partial().optional(),
  scoring: endpointSchema.partial().optional(),
});
export type AiConfigurationChanges = z.infer<typeof configurationChangesSchema>;

export function createDefaultConfiguration(): AiConfiguration {
  return {
    transcription: { delayMs: 0, queuedFailures: [], failure: null },
    scoring: { delayMs: 0, queuedFailures: [], failure: null },
  };
}
