import { calculatePercentile } from './percentile';

it.each([
  [0, 1],
  [40, 16],
  [55, 50],
  [70, 84],
  [72, 87],
  [100, 99],
])(
  'maps an overall score of %i to percentile %i',
  (score, expectedPercentile) => {
    expect(calculatePercentile(score)).toBe(expectedPercentile);
  },
);
