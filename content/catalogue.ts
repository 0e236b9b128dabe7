import type { Challenge } from 'domain/challenge';

import challengeEntries from './challenges.json';

// challenges.test.ts validates the JSON, so it is not parsed again at launch.
export const CHALLENGES = challengeEntries as readonly Challenge[];

const challengesById = new Map(
  CHALLENGES.map(challenge => [challenge.id, challenge]),
);

/** Returns undefined for an id from a newer catalogue, which another phone can sync to this one. */
export function findChallenge(challengeId: string): Challenge | undefined {
  return challengesById.get(challengeId);
}
