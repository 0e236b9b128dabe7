import fc from 'fast-check';

import { CHALLENGES } from 'content/catalogue';

import { addDays } from './calendar';
import { SCENARIOS, SKILLS } from './goal';
import { selectWheelChallenges } from './wheel';

const createDraws = challengeIds =>
  challengeIds.map((challengeId, index) => ({
    challengeId,
    date: addDays('2027-01-01', index),
  }));

/** Options whose history comes from spinning the wheel on consecutive days. */
const optionsArbitrary = fc
  .record({
    scenarios: fc.subarray([...SCENARIOS], { minLength: 1, maxLength: 3 }),
    isPro: fc.boolean(),
    targetSkill: fc.constantFrom(...SKILLS),
    difficulty: fc.integer({ min: 1, max: 5 }),
    seed: fc.string(),
    segmentIndexes: fc.array(fc.nat(5), { maxLength: 25, size: 'max' }),
  })
  .map(({ segmentIndexes, ...options }) => {
    const drawnIds = [];
    for (const index of segmentIndexes) {
      drawnIds.push(
        selectWheelChallenges(CHALLENGES, {
          ...options,
          previousDraws: createDraws(drawnIds),
        })[index].id,
      );
    }
    return { ...options, previousDraws: createDraws(drawnIds) };
  });

function expectForEveryWheel(assertWheel) {
  fc.assert(
    fc.property(optionsArbitrary, options =>
      assertWheel(selectWheelChallenges(CHALLENGES, options), options),
    ),
    { seed: 1 },
  );
}

it('returns six distinct challenges', () => {
  expectForEveryWheel(segments => expect(new Set(segments).size).toBe(6));
});

it('uses only the scenarios of the goal', () => {
  expectForEveryWheel((segments, { scenarios }) =>
    expect(
      segments.filter(({ scenario }) => !scenarios.includes(scenario)),
    ).toEqual([]),
  );
});

it('gives a free user no proOnly challenge', () => {
  expectForEveryWheel((segments, { isPro }) =>
    expect(segments.filter(({ proOnly }) => proOnly && !isPro)).toEqual([]),
  );
});

it('fills at least three segments with the target skill', () => {
  expectForEveryWheel((segments, { targetSkill }) =>
    expect(
      segments.filter(({ skill }) => skill === targetSkill).length,
    ).toBeGreaterThanOrEqual(3),
  );
});

it('excludes the last 7 draws', () => {
  expectForEveryWheel((segments, { previousDraws }) => {
    const recentIds = previousDraws.slice(-7).map(draw => draw.challengeId);
    expect(segments.filter(({ id }) => recentIds.includes(id))).toEqual([]);
  });
});

it('does not depend on the order of previousDraws', () => {
  expectForEveryWheel((segments, options) => {
    const previousDraws = [...options.previousDraws].reverse();
    expect(
      selectWheelChallenges(CHALLENGES, { ...options, previousDraws }),
    ).toEqual(segments);
  });
});

const OPTIONS = {
  scenarios: ['interview', 'social'],
  isPro: false,
  targetSkill: 'pace',
  difficulty: 4,
  previousDraws: [],
  seed: 'user-1/2027-01-14',
};

it('prefers the nearest difficulty', () => {
  expect(
    selectWheelChallenges(CHALLENGES, OPTIONS).map(
      ({ difficulty }) => difficulty,
    ),
  ).toEqual([4, 4, 4, 4, 4, 4]);
});

it('prefers a challenge that was never drawn to one drawn 8 days ago', () => {
  const [challenge] = selectWheelChallenges(CHALLENGES, OPTIONS);
  const previousDraws = createDraws([
    challenge.id,
    ...Array(7).fill('dating-pace-1-a'),
  ]);
  expect(
    selectWheelChallenges(CHALLENGES, { ...OPTIONS, previousDraws }),
  ).not.toContain(challenge);
});

it('varies the segments with the seed', () => {
  const nextSegments = selectWheelChallenges(CHALLENGES, {
    ...OPTIONS,
    seed: 'user-1/2027-01-15',
  });
  expect(new Set(nextSegments)).not.toEqual(
    new Set(selectWheelChallenges(CHALLENGES, OPTIONS)),
  );
});
