import { readFileSync } from 'node:fs';
import path from 'node:path';

import { tokeniseTranscript } from 'domain/words';

import type { SampleId } from './catalogue';

export interface TimedTranscript {
  durationSec: number;
  transcript: string;
  /** One entry per word of `splitWords(transcript)`. */
  wordEndTimesSec: number[];
}

export interface Sample extends TimedTranscript {
  /** An Opus track in a WebM file. */
  audio: Buffer;
}

/** A silent clip that is looped as the picture of a video sample. */
export const PORTRAIT_PATH = path.join(__dirname, 'recordings/portrait.webm');

export function getSamplePaths(sampleId: SampleId) {
  return {
    scriptPath: path.join(__dirname, 'scripts', `${sampleId}.txt`),
    audioPath: path.join(__dirname, 'recordings', `${sampleId}.webm`),
    transcriptPath: path.join(__dirname, 'recordings', `${sampleId}.json`),
  };
}

export function loadSample(sampleId: SampleId): Sample {
  const { audioPath, transcriptPath } = getSamplePaths(sampleId);
  return {
    audio: readFileSync(audioPath),
    ...JSON.parse(readFileSync(transcriptPath, 'utf8')),
  };
}

/** Returns the part of the transcript that is spoken in the first `durationSec`. */
export function cutTranscript(
  { transcript, wordEndTimesSec }: TimedTranscript,
  durationSec: number,
): string {
  const wordCount = wordEndTimesSec.filter(
    endSec => endSec <= durationSec,
  ).length;
  const firstOmittedWord = tokeniseTranscript(transcript)[wordCount];
  return transcript.slice(0, firstOmittedWord?.offset).trim();
}
