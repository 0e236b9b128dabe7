import type { Challenge } from './challenge';
import type { DailyDraw } from './draw';
import type { Scenario, Skill } from './goal';

export const WHEEL_SEGMENT_COUNT = 6;
const TARGET_SKILL_SEGMENT_COUNT = 3;
const RECENT_DRAW_COUNT = 7;

/** The largest prime below 2^26, so the square of a hash value is a safe integer. */
const HASH_MODULUS = 67_108_859;

interface WheelOptions {
  scenarios: readonly Scenario[];
  isPro: boolean;
  targetSkill: Skill;
  difficulty: number;
  previousDraws: readonly DailyDraw[];
  /** Breaks ties. Equal options give equal segments. */
  seed: string;
}

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash + character.charCodeAt(0)) ** 2 % HASH_MODULUS,
    0,
  );
}

function rankChallenges(
  challenges: Challenge[],
  { difficulty, previousDraws, seed }: WheelOptions,
): Challenge[] {
  const drawnIds = [...previousDraws]
    .sort((first, second) => (first.date < second.date ? -1 : 1))
    .map(draw => draw.challengeId);
  const recentIds = drawnIds.slice(-RECENT_DRAW_COUNT);
  const lastDrawIndexById = new Map(drawnIds.map((id, index) => [id, index]));

  return challenges
    .map(challenge => ({
      challenge,
      recencyPenalty: recentIds.includes(challenge.id) ? 1 : 0,
      difficultyDistance: Math.abs(challenge.difficulty - difficulty),
      lastDrawIndex: lastDrawIndexById.get(challenge.id) ?? -1,
      hash: hashText(seed + challenge.id),
    }))
    .sort(
      (first, second) =>
        first.recencyPenalty - second.recencyPenalty ||
        first.difficultyDistance - second.difficultyDistance ||
        first.lastDrawIndex - second.lastDrawIndex ||
        first.hash - second.hash,
    )
    .map(({ challenge }) => challenge);
}

/**
 * Returns the wheel's distinct challenges. In order of priority: the user's scenarios,
 * no `proOnly` for a free user, at least three for the target skill, none of the last
 * 7 draws, nearest difficulty, least recently drawn.
 */
export function selectWheelChallenges(
  catalogue: readonly Challenge[],
  options: WheelOptions,
): Challenge[] {
  const { scenarios, isPro, targetSkill, seed } = options;
  const ranked = rankChallenges(
    catalogue.filter(
      ({ scenario, proOnly }) =>
        scenarios.includes(scenario) && (isPro || !proOnly),
    ),
    options,
  );
  const targetChallenges = ranked
    .filter(({ skill }) => skill === targetSkill)
    .slice(0, TARGET_SKILL_SEGMENT_COUNT);

  return [...new Set([...targetChallenges, ...ranked])]
    .slice(0, WHEEL_SEGMENT_COUNT)
    .sort(
      (first, second) => hashText(first.id + seed) - hashText(second.id + seed),
    );
}
