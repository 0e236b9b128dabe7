import { DEFAULT_NOW } from 'dev/fakes/createFakeClock';
import {
  createSeedAccount,
  createSubscription,
} from 'dev/seed/createSeedAccount';
import { createQueuedSession } from 'dev/seed/sessions';

import { findRefusalReason } from './refusalReason';

it.each([
  [null, 'a free challenge', {}],
  ['invalid_date', 'a date 15 days ahead', { date: '2027-01-29' }],
  ['pro_required', "a free user's Pro challenge", { proOnly: true }],
  [
    null,
    "a subscriber's Pro challenge",
    { proOnly: true, subscription: createSubscription('active') },
  ],
])(
  'returns %s for %s',
  (expectedReason, _description, { date, proOnly = false, subscription }) => {
    const { user } = createSeedAccount({ user: subscription });
    const session = createQueuedSession({ date });

    expect(findRefusalReason(user, session, { proOnly }, DEFAULT_NOW)).toBe(
      expectedReason,
    );
  },
);
