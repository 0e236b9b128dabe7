/** The fixed baseline distribution that defines the average speaker. */
export const BASELINE_MEAN = 55;
export const BASELINE_STANDARD_DEVIATION = 15;

/** Abramowitz and Stegun, formula 26.2.17; the absolute error is below 7.5e-8. */
function calculateNormalCdf(zScore: number): number {
  const t = 1 / (1 + 0.2316419 * Math.abs(zScore));
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  const polynomial =
    t *
    (0.31938153 +
      t *
        (-0.356563782 +
          t * (1.781477937 + t * (-1.821255978 + t * 1.330274429))));
  const tailProbability = density * polynomial;
  return zScore < 0 ? tailProbability : 1 - tailProbability;
}

/** Returns the percentile of `overallScore` in the baseline, from 1 to 99. */
export function calculatePercentile(overallScore: number): number {
  const zScore = (overallScore - BASELINE_MEAN) / BASELINE_STANDARD_DEVIATION;
  return Math.min(
    99,
    Math.max(1, Math.round(100 * calculateNormalCdf(zScore))),
  );
}
