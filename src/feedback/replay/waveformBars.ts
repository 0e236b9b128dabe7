import { calculateMean } from 'domain/scores';

export const BAR_COUNT = 50;

/** Returns `BAR_COUNT` values from 0 to 1. `peaks` must not be empty. */
export function calculateBarAmplitudes(peaks: number[]): number[] {
  const peaksPerBar = peaks.length / BAR_COUNT;
  const levels = Array.from({ length: BAR_COUNT }, (_, index) =>
    calculateMean(
      peaks.slice(
        Math.floor(index * peaksPerBar),
        Math.ceil((index + 1) * peaksPerBar),
      ),
    ),
  );
  const maxLevel = Math.max(...levels);
  return levels.map(level => (maxLevel > 0 ? level / maxLevel : 0));
}
