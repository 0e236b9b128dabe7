import { getPolarPoint } from 'components/wheel/wheelGeometry';
import { type Skill, SKILLS } from 'domain/goal';

// Lengths are in viewBox units, with the origin at the centre of the chart.
const RADIUS = 96;
const WIDTH = 330;
const HEIGHT = 260;
const CENTER_Y = 138;

export const RADAR_VIEW_BOX = `${-WIDTH / 2} ${-CENTER_Y} ${WIDTH} ${HEIGHT}`;
export const RADAR_ASPECT_RATIO = WIDTH / HEIGHT;
export const RADAR_CENTER_TOP =
  `${Math.round((100 * CENTER_Y) / HEIGHT)}%` as const;

/** The baseline of each skill's name; its score is one line below. */
export const LABEL_POSITIONS: Record<Skill, { x: number; y: number }> = {
  clarity: { x: 0, y: -122 },
  confidence: { x: 127, y: -42 },
  pace: { x: 70, y: 97 },
  presence: { x: -70, y: 97 },
  charisma: { x: -127, y: -42 },
};

function getScorePoint(skill: Skill, score: number) {
  return getPolarPoint(
    (RADIUS * score) / 100,
    (360 * SKILLS.indexOf(skill)) / SKILLS.length,
  );
}

export function createPolygonPoints(
  getScore: (skill: Skill) => number,
): string {
  return SKILLS.map(skill => getScorePoint(skill, getScore(skill)))
    .map(({ x, y }) => `${x},${y}`)
    .join(' ');
}
