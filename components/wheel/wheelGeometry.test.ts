import { getPolarPoint, getSegmentAngle } from './wheelGeometry';

it.each([
  { index: 0, x: 0, y: -100 },
  { index: 1, x: 86.6, y: -50 },
  { index: 3, x: 0, y: 100 },
])(
  'centres segment $index at ($x, $y) on a radius of 100',
  ({ index, x, y }) => {
    expect(getPolarPoint(100, getSegmentAngle(index))).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  },
);
