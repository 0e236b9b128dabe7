import {
  MIN_PAUSE_SEC,
  type TimeRange,
  type WordTiming,
} from 'domain/feedback';
import { roundToHundredths } from 'domain/rounding';

import type { Random } from './createRandom';

const EDGE_SILENCE_SEC = 0.6;
const PEAK_COUNT = 200;

function createGapSec(word: string, random: Random): number {
  if (/[.?]$/.test(word)) {
    return random.pickItem([0.4, 0.5, 0.5, 0.6, 0.7, 1.3, 2.5]);
  }
  return word.endsWith(',') ? 0.25 : 0.02;
}

/** Spreads `words` over the recording, with pauses between sentences. */
export function createWordTimings(
  words: string[],
  durationSec: number,
  random: Random,
): WordTiming[] {
  const tempoPhase = random.getNumber(0, 2 * Math.PI);
  let positionSec = 0;
  const unscaledTimings = words.map((text, index) => {
    const tempo = 1 + 0.15 * Math.sin(tempoPhase + index / 25);
    const startSec = positionSec;
    const endSec = startSec + (0.14 + 0.04 * text.length) * tempo;
    positionSec = endSec + createGapSec(text, random);
    return { text, startSec, endSec };
  });

  const scale =
    (durationSec - 2 * EDGE_SILENCE_SEC) /
    (unscaledTimings.at(-1)?.endSec ?? 1);
  const scaleTime = (timeSec: number) =>
    roundToHundredths(EDGE_SILENCE_SEC + timeSec * scale);
  return unscaledTimings.map(({ text, startSec, endSec }) => ({
    text,
    startSec: scaleTime(startSec),
    endSec: scaleTime(endSec),
  }));
}

export function findPauses(wordTimings: WordTiming[]): TimeRange[] {
  return wordTimings
    .map(({ endSec }, index) => ({
      startSec: endSec,
      endSec: wordTimings[index + 1]?.startSec ?? endSec,
    }))
    .filter(({ startSec, endSec }) => endSec - startSec >= MIN_PAUSE_SEC);
}

export function createWaveformPeaks(
  pauses: TimeRange[],
  durationSec: number,
  random: Random,
): number[] {
  return Array.from({ length: PEAK_COUNT }, (_, index) => {
    const timeSec = ((index + 0.5) * durationSec) / PEAK_COUNT;
    const isSilent = pauses.some(
      ({ startSec, endSec }) => startSec < timeSec && timeSec < endSec,
    );
    return isSilent
      ? 0.03
      : roundToHundredths(0.15 + 0.85 * random.getNumber(0, 1) ** 2);
  });
}
