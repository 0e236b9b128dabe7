import { DEFAULT_DATE } from 'dev/fakes/createFakeClock';
import { addDays, type CalendarDate } from 'domain/calendar';

import { createHistory, type HistoryOptions } from './createHistory';
import {
  createNewAccount,
  createSeedAccount,
  createSubscription,
  type SeedAccount,
} from './createSeedAccount';

export const TEST_ACCOUNT_NAMES = [
  'new',
  'two-sessions',
  'free',
  'pro',
  'expired',
  'three-years',
] as const;
export type TestAccountName = (typeof TEST_ACCOUNT_NAMES)[number];

interface Definition extends HistoryOptions {
  proStatus?: 'active' | 'expired';
}

/** 51 sessions; the current streak is 12 and the longest 16. */
const EIGHT_WEEKS = { dayCount: 56, missedDaysAgo: [13, 30, 31, 40, 49] };

const DEFINITIONS: Record<TestAccountName, Definition> = {
  new: { dayCount: 0 },
  'two-sessions': { dayCount: 2 },
  free: EIGHT_WEEKS,
  pro: { ...EIGHT_WEEKS, proStatus: 'active' },
  expired: { ...EIGHT_WEEKS, proStatus: 'expired' },
  'three-years': {
    dayCount: 1104,
    missedDaysAgo: [213, 640, 641, 955],
    proStatus: 'active',
  },
};

/** Returns an account whose last session was on the day before `today`. */
export function createTestAccount(
  name: TestAccountName,
  today: CalendarDate = DEFAULT_DATE,
): SeedAccount {
  const { proStatus, ...history } = DEFINITIONS[name];
  const identity = {
    email: `${name}@example.com`,
    createdAt: Date.parse(addDays(today, -history.dayCount)),
  };
  if (name === 'new') {
    return createNewAccount(identity);
  }
  return createSeedAccount({
    user: {
      ...identity,
      ...(proStatus && createSubscription(proStatus, today)),
    },
    sessions: createHistory({ ...history, today }),
  });
}
