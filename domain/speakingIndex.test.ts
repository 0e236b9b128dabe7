import { createFailedSession, createScoredSession } from 'dev/seed/sessions';

import { addDays } from './calendar';
import { createScores } from './scores';
import {
  calculateSpeakingIndex,
  findBiggestOpportunity,
  findTargetSkill,
  getUnlockedSnapshot,
  selectCountedSessions,
} from './speakingIndex';

/** One session a day from Monday 4 January. */
function createIndex(dailyScores, overrides = {}) {
  return calculateSpeakingIndex(
    dailyScores.map((score, index) =>
      createScoredSession({
        date: addDays('2027-01-04', index),
        scores: { ...createScores(() => score), ...overrides },
      }),
    ),
  );
}

it('counts only the earliest scored session of a date', () => {
  const sessions = [
    createScoredSession({ id: 'practice', createdAt: 3 }),
    createScoredSession({ id: 'counted', createdAt: 2 }),
    createFailedSession('no_speech', { id: 'failed', createdAt: 1 }),
  ];
  expect(selectCountedSessions(sessions).map(({ id }) => id)).toEqual([
    'counted',
  ]);
});

it('is locked with two sessions', () => {
  expect(getUnlockedSnapshot(createIndex([60, 70]))).toBeNull();
});

it('unlocks the scores and the percentile with the third session', () => {
  expect(getUnlockedSnapshot(createIndex([60, 70, 80]))).toMatchObject({
    scores: { clarity: 70 },
    overall: 70,
    percentile: 84,
  });
});

it('averages the last five sessions', () => {
  expect(
    getUnlockedSnapshot(createIndex([0, 50, 60, 70, 80, 90])).overall,
  ).toBe(70);
});

it('takes one snapshot after the last session of each week', () => {
  const { snapshots } = createIndex([0, 0, 50, 50, 50, 50, 50, 100]);
  expect(snapshots).toMatchObject([
    { weekStart: '2027-01-04', overall: 50 },
    { weekStart: '2027-01-11', overall: 60 },
  ]);
});

it.each([
  [[], 1],
  [[5], 1],
  [[49], 2],
  [[50], 3],
  [[0, 90, 90, 90, 90, 90], 5],
])(
  'maps the overall scores %j to difficulty %i',
  (dailyScores, expectedDifficulty) => {
    expect(createIndex(dailyScores).difficulty).toBe(expectedDifficulty);
  },
);

describe('findBiggestOpportunity', () => {
  it('returns the focus skill until a session is scored', () => {
    expect(findBiggestOpportunity(createIndex([]), 'charisma')).toBe(
      'charisma',
    );
  });

  it('returns the lowest skill', () => {
    expect(
      findBiggestOpportunity(createIndex([60], { pace: 40 }), 'charisma'),
    ).toBe('pace');
  });

  it('breaks a tie by the focus skill', () => {
    expect(findBiggestOpportunity(createIndex([60]), 'presence')).toBe(
      'presence',
    );
  });

  it('breaks a tie without the focus skill by the order of skills', () => {
    expect(
      findBiggestOpportunity(
        createIndex([60], { presence: 40, confidence: 40 }),
        'pace',
      ),
    ).toBe('confidence');
  });
});

describe('findTargetSkill', () => {
  it('returns the focus skill while the index is locked', () => {
    expect(
      findTargetSkill(createIndex([60, 60], { pace: 40 }), 'charisma'),
    ).toBe('charisma');
  });

  it('returns the lowest skill once the index is unlocked', () => {
    expect(
      findTargetSkill(createIndex([60, 60, 60], { pace: 40 }), 'charisma'),
    ).toBe('pace');
  });
});
