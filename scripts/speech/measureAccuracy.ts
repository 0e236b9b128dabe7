import { mean, sum } from 'simple-statistics';

import type { SpeechAnalyser } from 'functions/src/analysis/speech/SpeechAnalyser';

import { readClips } from './corpus';
import { countRestorations, formatRestorationScore } from './restorationScore';
import {
  createCleanedTranscript,
  createCorruptedTranscript,
  type TestTranscript,
} from './transcriptConditions';

/** Analyses each clip with three transcripts and returns the lines of the report. */
export async function measureAccuracy(
  analyser: SpeechAnalyser,
  directory: string,
): Promise<string[]> {
  async function evaluateTranscript(
    samples: Float32Array,
    { words, expectedIndexes }: TestTranscript,
  ) {
    const { alignedWords, pitchSdSemitones } = await analyser.measureSpeech({
      samples,
      words,
    });
    return {
      ...countRestorations(alignedWords ?? [], expectedIndexes),
      isAligned: alignedWords !== null,
      pitchSdSemitones,
    };
  }

  const results = [];
  for await (const { samples, words, ...clip } of readClips(directory)) {
    results.push({
      ...clip,
      cleaned: await evaluateTranscript(
        samples,
        createCleanedTranscript(words),
      ),
      corrupted: await evaluateTranscript(
        samples,
        createCorruptedTranscript(words, clip.id),
      ),
      verbatim: await evaluateTranscript(samples, {
        words,
        expectedIndexes: [],
      }),
    });
  }

  const durationMin = sum(results.map(result => result.durationSec)) / 60;
  const addedCount = sum(results.map(({ verbatim }) => verbatim.restoredCount));
  const alignedCount = results.filter(({ cleaned, corrupted, verbatim }) =>
    [cleaned, corrupted, verbatim].every(result => result.isAligned),
  ).length;
  const pitchErrors = results.flatMap(({ praatPitchSdSemitones, verbatim }) =>
    praatPitchSdSemitones === null
      ? []
      : Math.abs((verbatim.pitchSdSemitones ?? 0) - praatPitchSdSemitones),
  );
  const pitchError =
    pitchErrors.length > 0 ? mean(pitchErrors).toFixed(2) : 'n/a';
  return [
    `Clips: ${results.length}, ${durationMin.toFixed(1)} min`,
    `um/uh restored, cleaned transcript: ${formatRestorationScore(results.map(result => result.cleaned))}`,
    `um/uh restored, 8% word errors: ${formatRestorationScore(results.map(result => result.corrupted))}`,
    `um/uh added to a verbatim transcript: ${(addedCount / durationMin).toFixed(2)} a minute (${addedCount})`,
    `Clips aligned with all three transcripts: ${alignedCount}/${results.length}`,
    `Pitch standard deviation, mean error against Praat: ${pitchError} semitones (${pitchErrors.length} clips)`,
  ];
}
