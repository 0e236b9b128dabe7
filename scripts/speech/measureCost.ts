import { concatenateSignals } from 'dev/speech/signals';
import {
  SAMPLE_RATE_HZ,
  type SpeechAnalyser,
  type SpeechInput,
} from 'functions/src/analysis/speech/SpeechAnalyser';

import { readClips, type Clip } from './corpus';
import { createCleanedTranscript } from './transcriptConditions';

const DURATIONS_SEC = [60, 120, 180];

/** Loops `clip` to `durationSec`, which keeps one speaker. `wordEndTimesSec` has an entry per word. */
function loopClip(
  clip: Clip,
  wordEndTimesSec: number[],
  durationSec: number,
): SpeechInput {
  const copies = Array<Clip>(Math.floor(durationSec / clip.durationSec)).fill(
    clip,
  );
  const lastWordCount = wordEndTimesSec.filter(
    endSec => endSec <= durationSec % clip.durationSec,
  ).length;
  const samples = concatenateSignals(
    ...copies.map(copy => copy.samples),
    clip.samples,
  );
  const words = [
    ...copies.flatMap(copy => copy.words),
    ...clip.words.slice(0, lastWordCount),
  ];
  return {
    samples: samples.slice(0, durationSec * SAMPLE_RATE_HZ),
    words: createCleanedTranscript(words).words,
  };
}

async function timeAnalysis(analyser: SpeechAnalyser, input: SpeechInput) {
  const startUsage = process.cpuUsage();
  const startMs = performance.now();
  const { alignedWords } = await analyser.measureSpeech(input);
  const wallSec = (performance.now() - startMs) / 1000;
  const { user, system } = process.cpuUsage(startUsage);
  const summary = [
    `${Math.round(input.samples.length / SAMPLE_RATE_HZ)} s of audio: ${wallSec.toFixed(2)} s wall`,
    `${((user + system) / 1e6).toFixed(2)} s CPU`,
    `${Math.round(process.resourceUsage().maxRSS / 1024)} MB peak RSS of the process`,
    alignedWords ? 'aligned' : 'not aligned',
  ].join(', ');
  return { alignedWords, summary };
}

/** Times the first clip of the corpus at several lengths and returns the lines of the report. */
export async function measureCost(
  analyser: SpeechAnalyser,
  directory: string,
): Promise<string[]> {
  const { value: clip } = await readClips(directory).next();
  const { alignedWords, summary } = await timeAnalysis(analyser, clip);
  const wordEndTimesSec = (alignedWords ?? []).flatMap(word =>
    word.isRestored ? [] : word.endSec,
  );
  const lines = [`Cold start, ${summary}`];
  for (const durationSec of DURATIONS_SEC) {
    const result = await timeAnalysis(
      analyser,
      loopClip(clip, wordEndTimesSec, durationSec),
    );
    lines.push(result.summary);
  }
  return lines;
}
