import { WHEEL_SEGMENT_COUNT } from 'domain/wheel';

// Angles are in degrees, clockwise from 12 o'clock. Points are relative to the wheel's centre.

export const SEGMENT_ANGLE = 360 / WHEEL_SEGMENT_COUNT;

export function getPolarPoint(radius: number, angle: number) {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Returns the angle of the middle of a segment. Segment 0 is centred at the top. */
export function getSegmentAngle(index: number): number {
  return index * SEGMENT_ANGLE;
}

export function createSegmentPath(index: number, radius: number): string {
  const angle = getSegmentAngle(index);
  const start = getPolarPoint(radius, angle - SEGMENT_ANGLE / 2);
  const end = getPolarPoint(radius, angle + SEGMENT_ANGLE / 2);
  return `M0 0L${start.x} ${start.y}A${radius} ${radius} 0 0 1 ${end.x} ${end.y}Z`;
}
