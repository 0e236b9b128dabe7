import { sum } from 'simple-statistics';

import { getDurationSec } from 'domain/feedback';

import type { Alignment } from './Alignment';
import { getSpectrumIndex, type Spectrum } from './spectrum';
import { SAMPLE_RATE_HZ, type SpeechInput } from './SpeechAnalyser';

const MAX_WORDS_PER_SEC = 8;
const MIN_ALIGNED_WORD_FRACTION = 0.8;
const MIN_EXPLAINED_SOUND_FRACTION = 0.4;
const MIN_MEAN_WORD_SCORE = -0.52;
/** Below this the times are approximate, and too uncertain to restore a word from. */
const MIN_RELIABLE_WORD_FRACTION = 0.88;

function getAlignedWordFraction({
  segments,
  pronunciations,
}: Alignment): number {
  return (
    segments.filter(segment => segment.kind === 'word').length /
    pronunciations.length
  );
}

function countLoudSpectra(spectra: readonly Spectrum[]): number {
  return spectra.filter(spectrum => spectrum.isLoud).length;
}

/** Bounds the size of the grammar when a transcription has looped. */
export function isPlausibleWordRate({ samples, words }: SpeechInput): boolean {
  return (
    words.length > 0 &&
    words.length <= (MAX_WORDS_PER_SEC * samples.length) / SAMPLE_RATE_HZ
  );
}

/** The search finds a path for any transcript; a wrong one skips words, fits badly or leaves sound unexplained. */
export function matchesTranscript(alignment: Alignment): boolean {
  const { segments, spectra } = alignment;
  const words = segments.filter(segment => segment.kind === 'word');
  const meanScore =
    sum(words.map(word => word.score * getDurationSec(word))) /
    sum(words.map(getDurationSec));
  const wordSpectra = words.flatMap(word =>
    spectra.slice(
      getSpectrumIndex(word.startSec),
      getSpectrumIndex(word.endSec),
    ),
  );
  return (
    getAlignedWordFraction(alignment) >= MIN_ALIGNED_WORD_FRACTION &&
    meanScore >= MIN_MEAN_WORD_SCORE &&
    countLoudSpectra(wordSpectra) / countLoudSpectra(spectra) >=
      MIN_EXPLAINED_SOUND_FRACTION
  );
}

export function isReliableAlignment(alignment: Alignment): boolean {
  return getAlignedWordFraction(alignment) >= MIN_RELIABLE_WORD_FRACTION;
}
