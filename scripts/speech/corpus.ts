import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { z } from 'zod';

import { splitWords } from 'domain/words';
import { decodeAudio } from 'functions/src/analysis/audio/decodeAudio';
import type { SpeechInput } from 'functions/src/analysis/speech/SpeechAnalyser';

const manifestSchema = z
  .array(
    z.object({
      id: z.string(),
      /** Relative to the manifest. */
      file: z.string(),
      /** Verbatim: with every um, uh, repetition and fragment. */
      transcript: z.string(),
      praatPitchSdSemitones: z.number().nullable().default(null),
    }),
  )
  .min(1);

export interface Clip extends SpeechInput {
  id: string;
  durationSec: number;
  praatPitchSdSemitones: number | null;
}

/** Decodes the clips that `directory`/manifest.json lists, one at a time. */
export async function* readClips(directory: string): AsyncGenerator<Clip> {
  const manifest = await readFile(
    path.join(directory, 'manifest.json'),
    'utf8',
  );
  for (const { file, transcript, ...entry } of manifestSchema.parse(
    JSON.parse(manifest),
  )) {
    const audio = await decodeAudio(path.resolve(directory, file));
    if (!audio) {
      throw new Error(`file must be decodable audio, got ${file}`);
    }
    yield {
      ...entry,
      samples: audio.samples,
      durationSec: audio.durationSec,
      words: splitWords(transcript),
    };
  }
}
