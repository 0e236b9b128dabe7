import { type Skill, SKILLS } from './goal';

/** One integer from 0 to 100 per skill. */
export type Scores = Record<Skill, number>;

export function calculateMean(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

export function createScores(getScore: (skill: Skill) => number): Scores {
  return {
    clarity: getScore('clarity'),
    confidence: getScore('confidence'),
    pace: getScore('pace'),
    presence: getScore('presence'),
    charisma: getScore('charisma'),
  };
}

export function calculateOverallScore(scores: Scores): number {
  return Math.round(calculateMean(SKILLS.map(skill => scores[skill])));
}
