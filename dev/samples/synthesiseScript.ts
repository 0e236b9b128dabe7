import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { normaliseWord, splitWords } from 'domain/words';

import type { TimedTranscript } from './sample';

export const FLITE_SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
const BYTES_PER_SEC = FLITE_SAMPLE_RATE_HZ * BYTES_PER_SAMPLE;
const WAV_HEADER_BYTES = 44;
const LONG_PAUSE_SEC = 2;
const FILLED_PAUSE_STRETCH = 1.8;

/** `[pause]` is a long pause. `[um]` and `[uh]` are spoken but not transcribed. */
const DIRECTIVE = / ?(\[(?:pause|um|uh)\])/g;

export interface Voice {
  name: 'awb' | 'rms' | 'slt';
  pitchSdHz: number;
  sentencePauseSec: number;
  /** The speech is stretched to this duration. */
  durationSec: number;
}

interface Segment {
  /** Signed 16-bit PCM. */
  pcm: Buffer;
  wordEndTimesSec: number[];
}

/** Returns the phonemes that flite prints, without its pauses. */
function runFlite(args: string[]): string[] {
  const output = execFileSync('flite', args, { encoding: 'utf8' });
  return output
    .trim()
    .split(' ')
    .filter(phoneme => !phoneme.startsWith('pau'));
}

const phonemeCounts = new Map<string, number>();

function countPhonemes(term: string): number {
  const count =
    phonemeCounts.get(term) ??
    runFlite(['-ps', '-t', term, '-o', 'none']).length;
  phonemeCounts.set(term, count);
  return count;
}

function createSilence(durationSec: number): Segment {
  const sampleCount = Math.round(durationSec * FLITE_SAMPLE_RATE_HZ);
  return {
    pcm: Buffer.alloc(sampleCount * BYTES_PER_SAMPLE),
    wordEndTimesSec: [],
  };
}

/** Synthesises `script`, using `wavPath` as a scratch file. */
export function synthesiseScript(
  script: string,
  voice: Voice,
  wavPath: string,
): TimedTranscript & { pcm: Buffer } {
  /** flite reports the end time of each phoneme, as in `ah:0.385`, but not of each word. */
  function synthesiseText(text: string, stretch: number): Segment {
    const phonemes = runFlite([
      ...['-voice', voice.name, '--setf', `duration_stretch=${stretch}`],
      ...['--setf', `int_f0_target_stddev=${voice.pitchSdHz}`],
      ...['-psdur', '-t', text, '-o', wavPath],
    ]);
    let phonemeCount = 0;
    const wordEndTimesSec = splitWords(text).map(word => {
      phonemeCount += countPhonemes(normaliseWord(word));
      const lastPhoneme = phonemes.slice(0, phonemeCount).at(-1);
      return Number(lastPhoneme?.split(':')[1]);
    });
    const pcm = readFileSync(wavPath).subarray(WAV_HEADER_BYTES);
    return { pcm, wordEndTimesSec };
  }

  function synthesisePart(part: string, stretch: number): Segment[] {
    if (part === '[pause]') {
      return [createSilence(LONG_PAUSE_SEC * stretch)];
    }
    if (part.startsWith('[')) {
      const word = part.slice(1, -1);
      const { pcm } = synthesiseText(word, FILLED_PAUSE_STRETCH * stretch);
      return [{ pcm, wordEndTimesSec: [] }];
    }
    const pauseSec = /[.?]$/.test(part) ? voice.sentencePauseSec : 0;
    return [synthesiseText(part, stretch), createSilence(pauseSec * stretch)];
  }

  function synthesiseAllParts(stretch: number): Segment {
    const segments = script
      .split(DIRECTIVE)
      .flatMap(part => part.trim().split(/(?<=[.?])\s+/))
      .flatMap(part => synthesisePart(part, stretch));
    let endSec = 0;
    const wordEndTimesSec = segments.flatMap(segment => {
      const startSec = endSec;
      endSec += segment.pcm.length / BYTES_PER_SEC;
      return segment.wordEndTimesSec.map(timeSec =>
        Number((startSec + timeSec).toFixed(2)),
      );
    });
    const pcm = Buffer.concat(segments.map(segment => segment.pcm));
    return { pcm, wordEndTimesSec };
  }

  // The final second is left silent, which absorbs the rounding of phoneme durations.
  const naturalDurationSec = synthesiseAllParts(1).pcm.length / BYTES_PER_SEC;
  return {
    durationSec: voice.durationSec,
    transcript: script.replace(DIRECTIVE, '').replace(/\s+/g, ' ').trim(),
    ...synthesiseAllParts((voice.durationSec - 1) / naturalDurationSec),
  };
}
