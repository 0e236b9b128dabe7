import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import createModule, { type Config, type Decoder } from 'soundswallower';

import type { TimeRange } from 'domain/feedback';

import { parseLabel, type GrammarFiles, type Label } from './grammar';
import type { PronunciationLookup } from './pronunciation';
import { SAMPLE_RATE_HZ } from './SpeechAnalyser';
import { roundTime } from './timeRange';

export type Segment = Label & TimeRange;

const MODEL_DIRECTORY = path.join(
  path.dirname(require.resolve('soundswallower')),
  'model/en-us',
);

const SEARCH_CONFIG: Config = {
  beam: 1e-80,
  wbeam: 1e-60,
  pbeam: 1e-80,
  fillprob: 0.05,
  topn: 2,
  ds: 2,
};

/** WebAssembly memory never shrinks, so each decoder has its own module, which is collected with it. */
async function createDecoder(config: Config): Promise<Decoder> {
  const { Decoder: ModuleDecoder } = await createModule();
  // Each module registers a listener on this thread that only rethrows, but retains the module.
  process.removeAllListeners('uncaughtException');
  return new ModuleDecoder({
    hmm: MODEL_DIRECTORY,
    samprate: SAMPLE_RATE_HZ,
    loglevel: 'FATAL',
    ...config,
  });
}

export async function loadDictionary(): Promise<PronunciationLookup> {
  const decoder = await createDecoder({});
  await decoder.initialize();
  return word =>
    ['', '(2)', '(3)', '(4)'].flatMap(
      variant => decoder.lookup_word(word + variant) ?? [],
    );
}

/**
 * soundswallower 0.6.3 writes one byte past its copy of a file. At a length that is a
 * multiple of 8 the byte is in the allocator's padding; at others it can corrupt the heap.
 */
function padFileContent(content: string): string {
  return content.padEnd(Math.ceil(content.length / 8) * 8, '\n');
}

/** The decoder reads a weighted finite-state grammar and its dictionaries only from files. */
async function initialiseWithGrammar(
  decoder: Decoder,
  grammar: GrammarFiles,
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'spoke-grammar-'));
  try {
    for (const [parameter, content] of Object.entries(grammar)) {
      const filePath = path.join(directory, parameter);
      await writeFile(filePath, padFileContent(content));
      decoder.set_config(parameter, filePath);
    }
    await decoder.initialize();
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Returns the best path through `grammar`, which can end before its final state. */
export async function decodeSegments(
  samples: Float32Array,
  grammar: GrammarFiles,
): Promise<Segment[]> {
  const decoder = await createDecoder(SEARCH_CONFIG);
  await initialiseWithGrammar(decoder, grammar);
  decoder.start();
  decoder.process_audio(samples, false, true);
  // After stop() the decoder would return only a path that reaches the final state.
  return (decoder.get_alignment().w ?? []).map(({ t, b, d }) => ({
    ...parseLabel(t),
    startSec: roundTime(b),
    endSec: roundTime(b + d),
  }));
}
