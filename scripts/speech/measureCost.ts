import { concatenateSignals } from 'dev/speech/signals';
import {
  SAMPLE_RATE_HZ,
  type SpeechAnalyser,
  type SpeechInput,
} from 'functions/src/analysis/speech/SpeechAnalyser';

import { readClips } from './corpus';
import { createCleanedTranscript } from './transcriptConditions';

const DURATIONS_SEC = [60, 120, 180];

/** Repeats `clip`, which keeps one speaker, to the length nearest to `durationSec`. */
function repeatClip(clip: SpeechInput, durationSec: number): SpeechInput {
  const repeatCount = Math.max(
    1,
    Math.round((durationSec * SAMPLE_RATE_HZ) / clip.samples.length),
  );
  const copies = Array<SpeechInput>(repeatCount).fill(clip);
  return {
    samples: concatenateSignals(...copies.map(copy => copy.samples)),
    words: copies.flatMap(copy => createCleanedTranscript(copy.words).words),
  };
}

async function timeAnalysis(
  analyser: SpeechAnalyser,
  input: SpeechInput,
): Promise<string> {
  const startUsage = process.cpuUsage();
  const startMs = performance.now();
  const { alignedWords } = await analyser.measureSpeech(input);
  const wallSec = (performance.now() - startMs) / 1000;
  const { user, system } = process.cpuUsage(startUsage);
  return [
    `${Math.round(input.samples.length / SAMPLE_RATE_HZ)} s of audio: ${wallSec.toFixed(2)} s wall`,
    `${((user + system) / 1e6).toFixed(2)} s CPU`,
    `${Math.round(process.resourceUsage().maxRSS / 1024)} MB peak RSS of the process`,
    alignedWords ? 'aligned' : 'not aligned',
  ].join(', ');
}

/** Times the first clip of the corpus at several lengths and returns the lines of the report. */
export async function measureCost(
  analyser: SpeechAnalyser,
  directory: string,
): Promise<string[]> {
  const { value: clip } = await readClips(directory).next();
  const lines = [`Cold start, ${await timeAnalysis(analyser, clip)}`];
  for (const durationSec of DURATIONS_SEC) {
    lines.push(await timeAnalysis(analyser, repeatClip(clip, durationSec)));
  }
  return lines;
}
