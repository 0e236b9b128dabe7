import { z } from 'zod';

export const SCENARIOS = [
  'interview',
  'dating',
  'on-camera',
  'pitching',
  'social',
] as const;
export type Scenario = (typeof SCENARIOS)[number];

export const SKILLS = [
  'clarity',
  'confidence',
  'pace',
  'presence',
  'charisma',
] as const;
export type Skill = (typeof SKILLS)[number];

export const MAX_GOAL_SCENARIOS = 3;

export const goalSchema = z.strictObject({
  scenarios: z
    .array(z.enum(SCENARIOS))
    .min(1)
    .max(MAX_GOAL_SCENARIOS)
    .refine(
      scenarios => new Set(scenarios).size === scenarios.length,
      'scenarios must be distinct',
    ),
  focusSkill: z.enum(SKILLS),
});
export type Goal = z.infer<typeof goalSchema>;
