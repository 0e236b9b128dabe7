import { mean, median, sum } from 'simple-statistics';

import { getDurationSec } from 'domain/feedback';

import type { Alignment, WordSegment } from './Alignment';
import type { Candidate } from './candidates';
import type { Segment } from './decoder';
import { calculateDistance, getSpectrumIndex } from './spectrum';

const MAX_STEADY_CHANGE_RATE = 0.6;
/** The vowel of a sound is the part within this range of its peak level. */
const VOWEL_LEVEL_RANGE_DB = 6;
/** The speaker's average spectrum counts as a candidate with this many steady spectra. */
const PRIOR_STEADY_COUNT = 22;

const SONORANT_END = /(^| )[AEIOULMNR]\w*$/;
const VOWEL_START = /^[AEIOU]/;

function countSteadySpectra({ spectra }: Candidate): number {
  return spectra.filter(
    spectrum => spectrum.changeRate < MAX_STEADY_CHANGE_RATE,
  ).length;
}

function calculateVowelShape({ spectra }: Candidate): number[] {
  const peakLevelDb = Math.max(...spectra.map(spectrum => spectrum.levelDb));
  const vowelSpectra = spectra.filter(
    spectrum => spectrum.levelDb > peakLevelDb - VOWEL_LEVEL_RANGE_DB,
  );
  return (spectra[0]?.shape ?? []).map((_, index) =>
    mean(vowelSpectra.map(({ shape }) => shape[index] ?? 0)),
  );
}

function averageOverSegments(
  candidate: Candidate,
  getValue: (segment: Segment) => number,
): number {
  return (
    sum(
      candidate.segments.map(
        segment => getValue(segment) * getDurationSec(segment),
      ),
    ) / getDurationSec(candidate)
  );
}

interface Sound extends Candidate {
  steadyCount: number;
  vowelShape: number[];
}

/** A speaker's filled pauses resemble each other, and are the steadiest of `otherSounds`. */
function calculateVowelDistance(
  { vowelShape }: Sound,
  otherSounds: readonly Sound[],
): number {
  const totalWeight =
    PRIOR_STEADY_COUNT ** 2 +
    sum(otherSounds.map(other => other.steadyCount ** 2));
  const typicalShape = vowelShape.map(
    (_, index) =>
      sum(
        otherSounds.map(
          other => other.steadyCount ** 2 * (other.vowelShape[index] ?? 0),
        ),
      ) / totalWeight,
  );
  return calculateDistance(vowelShape, typicalShape);
}

/** Evidence that `sound` is a steady, central vowel. */
function extractSoundFeatures(sound: Sound, otherSounds: readonly Sound[]) {
  return {
    logSteadyDuration: Math.log1p(sound.steadyCount),
    filledPauseFraction: averageOverSegments(sound, ({ kind }) =>
      Number(kind === 'uh' || kind === 'um'),
    ),
    acousticScore: averageOverSegments(sound, segment => segment.score),
    cepstralCoefficient1: sound.vowelShape[0] ?? 0,
    cepstralCoefficient4: sound.vowelShape[3] ?? 0,
    vowelDistance: calculateVowelDistance(sound, otherSounds),
    hasSteadierNeighbour: Number(
      otherSounds.some(
        other =>
          other.insertionIndex === sound.insertionIndex &&
          other.steadyCount > sound.steadyCount,
      ),
    ),
  };
}

/** Evidence that `candidate` is part of an adjacent or a skipped word. */
function extractContextFeatures(
  candidate: Candidate,
  { segments, spectra, pronunciations }: Alignment,
) {
  const { previousWord, nextWord, startSec, endSec } = candidate;
  const getPhones = (word: WordSegment) =>
    pronunciations[word.wordIndex]?.[0] ?? '';
  const getPhoneDurationSec = (word: WordSegment) =>
    getDurationSec(word) / getPhones(word).split(' ').length;
  const medianPhoneDurationSec = median(
    segments
      .filter(segment => segment.kind === 'word')
      .map(getPhoneDurationSec),
  );
  const joinsPreviousWord =
    previousWord?.endSec === startSec &&
    spectra[getSpectrumIndex(startSec) - 1]?.isLoud === true;
  const joinsNextWord =
    nextWord?.startSec === endSec &&
    spectra[getSpectrumIndex(endSec)]?.isLoud === true;
  return {
    joinsPreviousSonorant: Number(
      joinsPreviousWord && SONORANT_END.test(getPhones(previousWord)),
    ),
    joinsNextVowel: Number(
      joinsNextWord && VOWEL_START.test(getPhones(nextWord)),
    ),
    previousWordCompression: previousWord
      ? Math.max(
          0,
          Math.log(medianPhoneDurationSec / getPhoneDurationSec(previousWord)),
        )
      : 0,
    nextWordScore: (nextWord ?? previousWord)?.score ?? 0,
    hasSkippedWord: Number(
      candidate.insertionIndex - (previousWord?.wordIndex ?? -1) > 1,
    ),
  };
}

export type Features = ReturnType<typeof extractSoundFeatures> &
  ReturnType<typeof extractContextFeatures>;

export interface DescribedCandidate extends Candidate {
  features: Features;
}

export function describeCandidates(
  candidates: readonly Candidate[],
  alignment: Alignment,
): DescribedCandidate[] {
  const sounds = candidates.map(candidate => ({
    ...candidate,
    steadyCount: countSteadySpectra(candidate),
    vowelShape: calculateVowelShape(candidate),
  }));
  return sounds.map(sound => ({
    ...sound,
    features: {
      ...extractSoundFeatures(
        sound,
        sounds.filter(other => other !== sound),
      ),
      ...extractContextFeatures(sound, alignment),
    },
  }));
}
