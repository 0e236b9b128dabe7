import { type Feedback, MIN_PAUSE_SEC, type WordTiming } from 'domain/feedback';

import type { Random } from './createRandom';

const EDGE_SILENCE_SEC = 0.6;
const PEAK_COUNT = 200;

function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

function createGapSec(word: string, random: Random): number {
  if (/[.?]$/.test(word)) {
    return random.pickItem([0.4, 0.5, 0.5, 0.6, 0.7, 1.3, 2.5]);
  }
  return word.endsWith(',') ? 0.25 : 0.02;
}

function createWordTimings(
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

/** Spreads `words` over the recording, with pauses and a waveform that agree with them. */
export function createSpeechTimings(
  words: string[],
  durationSec: number,
  random: Random,
): Pick<Feedback, 'wordTimings' | 'pauses' | 'waveformPeaks'> {
  const wordTimings = createWordTimings(words, durationSec, random);
  const pauses = wordTimings
    .map(({ endSec }, index) => ({
      startSec: endSec,
      endSec: wordTimings[index + 1]?.startSec ?? endSec,
    }))
    .filter(({ startSec, endSec }) => endSec - startSec >= MIN_PAUSE_SEC);
  const waveformPeaks = Array.from({ length: PEAK_COUNT }, (_, index) => {
    const timeSec = ((index + 0.5) * durationSec) / PEAK_COUNT;
    const isSilent = pauses.some(
      ({ startSec, endSec }) => startSec < timeSec && timeSec < endSec,
    );
    return isSilent
      ? 0.03
      : roundToHundredths(0.15 + 0.85 * random.getNumber(0, 1) ** 2);
  });
  return { wordTimings, pauses, waveformPeaks };
}
