import { MOMENT_KINDS, type MomentKind, type Moments } from 'domain/moments';
import { calculateMean } from 'domain/scores';

export const BAR_COUNT = 50;

export interface WaveformBar {
  /** From 0 to 1. */
  amplitude: number;
  momentKind: MomentKind | undefined;
}

/** Without `peaks`, every amplitude is 0. */
export function createWaveformBars(
  peaks: number[] = [],
  moments: Moments | null,
  durationSec: number,
): WaveformBar[] {
  const barSec = durationSec / BAR_COUNT;
  const peaksPerBar = peaks.length / BAR_COUNT;
  const levels = Array.from({ length: BAR_COUNT }, (_, index) =>
    peaks.length > 0
      ? calculateMean(
          peaks.slice(
            Math.floor(index * peaksPerBar),
            Math.ceil((index + 1) * peaksPerBar),
          ),
        )
      : 0,
  );
  const maxLevel = Math.max(...levels);

  return levels.map((level, index) => ({
    amplitude: maxLevel > 0 ? level / maxLevel : 0,
    momentKind: MOMENT_KINDS.find(kind =>
      moments?.[kind].some(
        ({ startSec, endSec }) =>
          startSec < (index + 1) * barSec && endSec > index * barSec,
      ),
    ),
  }));
}
