import { sum } from 'simple-statistics';

export interface LogisticModel {
  intercept: number;
  /** Keyed by feature name. */
  weights: Record<string, number>;
}

export function predictProbability(
  { intercept, weights }: LogisticModel,
  features: Record<string, number>,
): number {
  const logOdds =
    intercept +
    sum(
      Object.entries(weights).map(
        ([name, weight]) => weight * (features[name] ?? 0),
      ),
    );
  return 1 / (1 + Math.exp(-logOdds));
}
