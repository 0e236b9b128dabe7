import { SKILLS } from 'domain/goal';
import type { Scores } from 'domain/scores';

export const TREND_METRICS = ['overall', ...SKILLS] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

export function getMetricValue(
  { overall, scores }: { overall: number; scores: Scores },
  metric: TrendMetric,
): number {
  return metric === 'overall' ? overall : scores[metric];
}
