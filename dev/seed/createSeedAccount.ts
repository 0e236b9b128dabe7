import { DEFAULT_DATE, DEFAULT_NOW } from 'dev/fakes/createFakeClock';
import { DEFAULT_TIME_ZONE } from 'dev/fakes/createFakeDevice';
import { addDays, type CalendarDate, MS_PER_MINUTE } from 'domain/calendar';
import {
  addRejectedSession,
  addSavedSession,
  createDraw,
  type DailyDraw,
} from 'domain/draw';
import type { Feedback } from 'domain/feedback';
import type { Goal } from 'domain/goal';
import { isRejectionReason, type Session } from 'domain/session';
import {
  createUser,
  type Subscription,
  type User,
  WALKTHROUGH_STEPS,
} from 'domain/user';

export const DEFAULT_UID = 'user-1';
export const DEFAULT_EMAIL = 'sam@example.com';
export const DEFAULT_GOAL: Goal = {
  scenarios: ['interview', 'pitching'],
  focusSkill: 'confidence',
};

const DEFAULT_CREATED_AT = Date.parse('2026-09-01T08:00:00Z');
const SPIN_TO_SAVE_MS = 4 * MS_PER_MINUTE;
const DAYS_UNTIL_EXPIRY = { trial: 5, active: 300, expired: -14 };

/** The records of one account, as plain JSON. */
export interface SeedAccount {
  user: User;
  goal: Goal | null;
  draws: DailyDraw[];
  sessions: Session[];
  /** A scored session without an entry has `createFeedback(session)`. */
  feedback: Feedback[];
}

export interface SeedAccountOptions extends Partial<Omit<SeedAccount, 'user'>> {
  user?: Partial<User>;
}

export function createSubscription(
  proStatus: keyof typeof DAYS_UNTIL_EXPIRY,
  today: CalendarDate = DEFAULT_DATE,
): Subscription {
  const expiryDate = addDays(today, DAYS_UNTIL_EXPIRY[proStatus]);
  return {
    proStatus,
    proExpiresAt: Date.parse(`${expiryDate}T12:00:00Z`),
    proWillRenew: proStatus !== 'expired',
  };
}

function addSessionsToDraws(
  draws: DailyDraw[],
  sessions: Session[],
): DailyDraw[] {
  const drawsByDate = new Map(draws.map(draw => [draw.date, draw]));
  for (const { id, date, challengeId, createdAt, failureReason } of sessions) {
    const draw =
      drawsByDate.get(date) ??
      createDraw({ date, challengeId, spunAt: createdAt - SPIN_TO_SAVE_MS });
    const addSession = isRejectionReason(failureReason)
      ? addRejectedSession
      : addSavedSession;
    drawsByDate.set(date, addSession(draw, id));
  }
  return [...drawsByDate.values()];
}

/**
 * Returns a free account that has a goal, has given consent and has finished the
 * walkthrough. Each session gets its draw.
 */
export function createSeedAccount({
  user,
  goal = DEFAULT_GOAL,
  draws = [],
  sessions = [],
  feedback = [],
}: SeedAccountOptions = {}): SeedAccount {
  const createdAt = user?.createdAt ?? DEFAULT_CREATED_AT;
  return {
    user: {
      ...createUser({ id: DEFAULT_UID, email: DEFAULT_EMAIL, createdAt }),
      timezone: DEFAULT_TIME_ZONE,
      walkthroughDone: true,
      walkthroughStep: WALKTHROUGH_STEPS.length,
      aiConsentAt: createdAt,
      ...user,
    },
    goal,
    draws: addSessionsToDraws(draws, sessions),
    sessions,
    feedback,
  };
}

/** Returns an account as it is after its first sign-in. */
export function createNewAccount({
  id = DEFAULT_UID,
  email = DEFAULT_EMAIL,
  createdAt = DEFAULT_NOW,
} = {}): SeedAccount {
  return createSeedAccount({
    user: createUser({ id, email, createdAt }),
    goal: null,
  });
}
