import { z } from 'zod';

import type { ScoringRequest } from './ScoringRequest';

const MAX_NOTE_LENGTH = 320;

// A refinement stays out of the JSON schema, where not every service accepts `maxLength`.
const noteSchema = z
  .string()
  .trim()
  .refine(note => note.length > 0 && note.length <= MAX_NOTE_LENGTH);
const indexSchema = z.int().min(0).max(9999);
const scoreSchema = z.int().min(0).max(100);
const partSchema = z.object({ isPresent: z.boolean(), note: noteSchema });

/** The model generates fields in this order, so its observations precede its scores. */
export const scoringSchema = z.object({
  fillerLikeIndexes: z.array(indexSchema),
  structure: z.object({
    opening: partSchema,
    body: partSchema,
    close: partSchema,
  }),
  strongestSentenceIndexes: z.array(indexSchema).min(1).max(3),
  confidenceNote: noteSchema,
  scores: z.object({
    clarity: scoreSchema,
    confidence: scoreSchema,
    presence: scoreSchema,
    charisma: scoreSchema,
  }),
  tip: z.object({
    sentenceIndex: indexSchema.nullable(),
    evidence: noteSchema,
    action: noteSchema,
  }),
});
export type Scoring = z.infer<typeof scoringSchema>;

function hasValidIndexes(scoring: Scoring, request: ScoringRequest): boolean {
  const { fillerLikeIndexes, strongestSentenceIndexes, tip } = scoring;
  return (
    fillerLikeIndexes.every(index => index < request.likeOccurrences.length) &&
    [...strongestSentenceIndexes, tip.sentenceIndex].every(
      index => index === null || index < request.sentences.length,
    )
  );
}

/** Returns null if `content` is not JSON, violates the schema or has an index outside `request`. */
export function parseScoringResponse(
  content: string,
  request: ScoringRequest,
): Scoring | null {
  try {
    const scoring = scoringSchema.parse(JSON.parse(content));
    return hasValidIndexes(scoring, request) ? scoring : null;
  } catch {
    return null;
  }
}
