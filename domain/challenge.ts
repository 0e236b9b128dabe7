import { z } from 'zod';

import { SCENARIOS, SKILLS } from './goal';

export const MIN_DIFFICULTY = 1;
export const MAX_DIFFICULTY = 5;

export const challengeIdSchema = z.string().regex(/^[a-z0-9-]{1,64}$/);

export const challengeSchema = z.strictObject({
  id: challengeIdSchema,
  title: z.string().min(1).max(20),
  prompt: z.string().min(1),
  scenario: z.enum(SCENARIOS),
  skill: z.enum(SKILLS),
  difficulty: z.int().min(MIN_DIFFICULTY).max(MAX_DIFFICULTY),
  targetSeconds: z.literal([60, 90, 120]),
  proOnly: z.boolean(),
  hints: z.strictObject({
    opening: z.string().min(1),
    body: z.string().min(1),
    close: z.string().min(1),
  }),
});
export type Challenge = z.infer<typeof challengeSchema>;
