import fc from 'fast-check';

import {
  addRejectedSession,
  addSavedSession,
  createDraw,
  mergeDraws,
  resolvePracticeDate,
} from './draw';

const earlierDraw = createDraw({
  date: '2027-01-14',
  challengeId: 'earlier',
  spunAt: 1,
});
const laterDraw = createDraw({
  date: '2027-01-14',
  challengeId: 'later',
  spunAt: 2,
});

describe('mergeDraws', () => {
  it('prefers the earliest draw', () => {
    expect(mergeDraws(laterDraw, earlierDraw).challengeId).toBe('earlier');
  });

  it('prefers a completed draw to an earlier one', () => {
    expect(
      mergeDraws(earlierDraw, addSavedSession(laterDraw, 'a')).challengeId,
    ).toBe('later');
  });

  it('is not completed when the other copy has rejected the only session', () => {
    expect(
      mergeDraws(
        addSavedSession(earlierDraw, 'a'),
        addRejectedSession(earlierDraw, 'a'),
      ).completed,
    ).toBe(false);
  });

  it('is completed by a session saved after a rejection', () => {
    expect(
      mergeDraws(
        addSavedSession(earlierDraw, 'b'),
        addRejectedSession(earlierDraw, 'a'),
      ).completed,
    ).toBe(true);
  });

  const idsArbitrary = fc.subarray(['a', 'b', 'c']);
  const drawArbitrary = fc
    .tuple(
      fc.constantFrom(earlierDraw, laterDraw, { ...laterDraw, spunAt: 1 }),
      idsArbitrary,
      idsArbitrary,
    )
    .map(([draw, savedIds, rejectedIds]) =>
      rejectedIds.reduce(
        addRejectedSession,
        savedIds.reduce(addSavedSession, draw),
      ),
    );

  it('is commutative', () => {
    fc.assert(
      fc.property(drawArbitrary, drawArbitrary, (first, second) => {
        expect(mergeDraws(first, second)).toEqual(mergeDraws(second, first));
      }),
      { seed: 1 },
    );
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(drawArbitrary, draw => {
        expect(mergeDraws(draw, draw)).toEqual(draw);
      }),
      { seed: 1 },
    );
  });
});

describe('resolvePracticeDate', () => {
  const spunAt = Date.parse('2027-01-15T00:30:00Z');
  const draws = {
    '2027-01-15': createDraw({
      date: '2027-01-15',
      challengeId: 'next',
      spunAt,
    }),
  };

  it('keeps the date of the next draw after the clock moves back 8 h', () => {
    expect(
      resolvePracticeDate(
        '2027-01-14',
        Date.parse('2027-01-14T16:30:00Z'),
        draws,
      ),
    ).toBe('2027-01-15');
  });

  it('returns the local date after the clock is corrected by a whole day', () => {
    expect(
      resolvePracticeDate(
        '2027-01-14',
        Date.parse('2027-01-14T00:35:00Z'),
        draws,
      ),
    ).toBe('2027-01-14');
  });
});
