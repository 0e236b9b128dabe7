import { createQueuedSession, createScoredSession } from 'dev/seed/sessions';

import { canReplaySession, getProStatus, isProSession } from './entitlement';

const proExpiresAt = Date.parse('2027-01-10T12:00:00Z');
const subscription = { proStatus: 'active', proExpiresAt };
const freeUser = {
  proStatus: 'none',
  proExpiresAt: null,
  timezone: 'America/New_York',
};

describe('getProStatus', () => {
  it('returns the stored status before proExpiresAt', () => {
    expect(getProStatus(subscription, proExpiresAt - 1)).toBe('active');
  });

  it('returns expired from proExpiresAt on', () => {
    expect(getProStatus(subscription, proExpiresAt)).toBe('expired');
  });
});

describe('isProSession after expiry', () => {
  it.each([
    [
      true,
      'a session scored before it',
      createScoredSession({ date: '2027-01-09' }),
      '2028-01-01',
    ],
    [
      false,
      'a session created after it',
      createScoredSession({ date: '2027-01-11' }),
      '2027-01-12',
    ],
    [
      true,
      'an earlier session still queued after 6 days',
      createQueuedSession({ date: '2027-01-09' }),
      '2027-01-17',
    ],
    [
      false,
      'an earlier session still queued after 7 days',
      createQueuedSession({ date: '2027-01-09' }),
      '2027-01-18',
    ],
  ])('returns %s for %s', (expected, _description, session, date) => {
    expect(isProSession(subscription, session, Date.parse(date))).toBe(
      expected,
    );
  });
});

describe('canReplaySession for a free user', () => {
  const session = createScoredSession({ date: '2027-01-14' });

  it('allows a session until local midnight', () => {
    expect(
      canReplaySession(freeUser, session, Date.parse('2027-01-15T04:59:00Z')),
    ).toBe(true);
  });

  it('refuses a session of the previous day', () => {
    expect(
      canReplaySession(freeUser, session, Date.parse('2027-01-15T05:00:00Z')),
    ).toBe(false);
  });

  it('allows a session of the previous draw that was saved after midnight', () => {
    const createdAt = Date.parse('2027-01-15T05:02:00Z');
    expect(
      canReplaySession(freeUser, { ...session, createdAt }, createdAt + 60_000),
    ).toBe(true);
  });
});
