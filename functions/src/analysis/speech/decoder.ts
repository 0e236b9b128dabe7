import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import createModule, {
  type Config,
  type Decoder,
  type SoundSwallowerModule,
} from 'soundswallower';

import type { TimeRange } from 'domain/feedback';
import { roundToHundredths } from 'domain/rounding';

import { withTemporaryDirectory } from '../../withTemporaryDirectory';
import {
  buildGrammar,
  parseLabel,
  type GrammarFiles,
  type Label,
} from './grammar';
import type { PronunciationLookup } from './pronunciation';
import { SAMPLE_RATE_HZ } from './SpeechAnalyser';

export type Segment = Label &
  TimeRange & {
    /** The log likelihood per second, relative to the best state of each frame; at most 0. */
    score: number;
  };

export interface Decoding {
  /** The best path through the grammar, which can end before the last word. */
  segments: Segment[];
  /** The log mel band energies of each 10 ms. */
  spectrogram: number[][];
}

const MODEL_DIRECTORY = path.join(
  path.dirname(require.resolve('soundswallower')),
  'model/en-us',
);

const SEARCH_CONFIG: Config = {
  // Narrower beams prune the correct path at a wrong or missing word.
  beam: 1e-100,
  pbeam: 1e-100,
  wbeam: 1e-75,
  silprob: 0.02,
  fillprob: 0.002,
  // Selects Gaussians on every second frame. A higher value loses alignments.
  ds: 2,
};

/** The decoder rounds a likelihood to three decimals, so a smaller one arrives as 0. */
const MIN_LIKELIHOOD = 0.0005;

/** WebAssembly memory never shrinks and a decoder leaks some, so each recording loads its own module. */
export async function loadModule(): Promise<SoundSwallowerModule> {
  const soundswallower = await createModule();
  // Each module registers a listener on this thread that only rethrows, but retains the module.
  process.removeAllListeners('uncaughtException');
  return soundswallower;
}

function createDecoder(
  soundswallower: SoundSwallowerModule,
  config: Config,
): Decoder {
  return new soundswallower.Decoder({
    hmm: MODEL_DIRECTORY,
    samprate: SAMPLE_RATE_HZ,
    loglevel: 'FATAL',
    ...config,
  });
}

export async function loadDictionary(): Promise<PronunciationLookup> {
  const decoder = createDecoder(await loadModule(), {});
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

/** The decoder reads a weighted finite-state grammar only from a file. */
function initialiseWithGrammar(
  decoder: Decoder,
  grammar: GrammarFiles,
): Promise<void> {
  return withTemporaryDirectory(async directory => {
    for (const [parameter, content] of Object.entries(grammar)) {
      const filePath = path.join(directory, parameter);
      await writeFile(filePath, padFileContent(content));
      decoder.set_config(parameter, filePath);
    }
    await decoder.initialize();
  });
}

export async function decodeSpeech(
  soundswallower: SoundSwallowerModule,
  samples: Float32Array,
  pronunciations: string[][],
): Promise<Decoding> {
  const decoder = createDecoder(soundswallower, SEARCH_CONFIG);
  await initialiseWithGrammar(decoder, buildGrammar(pronunciations));
  decoder.start();
  decoder.process_audio(samples, false, true);
  // After stop() the decoder returns only a path that reaches the final state.
  const { w: entries = [] } = decoder.get_alignment();
  decoder.stop();
  const {
    data,
    nfr: rowCount,
    nfeat: bandCount,
  } = decoder.spectrogram(samples);
  decoder.delete();
  return {
    segments: entries.map(
      ({ t: symbol, b: startSec, d: durationSec, p: likelihood }) => ({
        ...parseLabel(symbol),
        startSec,
        endSec: roundToHundredths(startSec + durationSec),
        score: Math.log(Math.max(likelihood, MIN_LIKELIHOOD)) / durationSec,
      }),
    ),
    spectrogram: Array.from({ length: rowCount }, (_, row) =>
      Array.from(data.subarray(row * bandCount, (row + 1) * bandCount)),
    ),
  };
}
