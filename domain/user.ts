import { z } from 'zod';

import { type EpochMs, epochMsSchema, timeOfDaySchema } from './calendar';
import { timeZoneSchema } from './timeZone';

export const WALKTHROUGH_STEPS = [
  'spin',
  'record',
  'feedback',
  'word',
  'insight',
] as const;
export type WalkthroughStep = (typeof WALKTHROUGH_STEPS)[number];

/** The fields of a user that the owner may write. */
export const profileSchema = z.strictObject({
  timezone: timeZoneSchema,
  walkthroughDone: z.boolean(),
  /** The number of completed walkthrough steps. */
  walkthroughStep: z.int().min(0).max(WALKTHROUGH_STEPS.length),
  reminderTime: timeOfDaySchema.nullable(),
  aiConsentAt: epochMsSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export type ProStatus = 'none' | 'trial' | 'active' | 'expired';

/** Written only by the server, from verified store transactions. */
export interface Subscription {
  proStatus: ProStatus;
  proExpiresAt: EpochMs | null;
  proWillRenew: boolean;
}

export function getSubscription({
  proStatus,
  proExpiresAt,
  proWillRenew,
}: Subscription): Subscription {
  return { proStatus, proExpiresAt, proWillRenew };
}

export interface User extends Profile, Subscription {
  id: string;
  email: string;
  createdAt: EpochMs;
}

export function createUser(
  identity: Pick<User, 'id' | 'email' | 'createdAt'>,
): User {
  return {
    ...identity,
    timezone: 'UTC',
    walkthroughDone: false,
    walkthroughStep: 0,
    reminderTime: null,
    aiConsentAt: null,
    proStatus: 'none',
    proExpiresAt: null,
    proWillRenew: false,
  };
}

/** Applies `changes` field by field. Walkthrough progress never decreases. */
export function applyProfileChanges<Target extends Profile>(
  profile: Target,
  changes: Partial<Profile>,
): Target {
  return {
    ...profile,
    ...changes,
    walkthroughStep: Math.max(
      profile.walkthroughStep,
      changes.walkthroughStep ?? 0,
    ),
    walkthroughDone:
      profile.walkthroughDone || changes.walkthroughDone === true,
  };
}
