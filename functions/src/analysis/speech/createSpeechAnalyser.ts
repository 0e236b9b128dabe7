import { availableParallelism } from 'node:os';

import { warn } from 'firebase-functions/logger';
import { Piscina } from 'piscina';

import type { Frame } from './frames';
import { findPauses } from './pauses';
import { calculatePitchSd } from './pitch';
import type { AlignedWord, SpeechAnalyser } from './SpeechAnalyser';
import type * as speechWorker from './speechWorker';
import { calculateWaveformPeaks } from './waveform';

/** Bounds memory: each thread holds its own acoustic model and search history. */
const MAX_THREAD_COUNT = 2;
/** A small heap is collected sooner, which also releases the audio buffers that it references. */
const THREAD_HEAP_LIMITS = {
  maxYoungGenerationSizeMb: 8,
  maxOldGenerationSizeMb: 128,
};
const DEFAULT_TIMEOUT_MS = 60_000;

export interface SpeechAnalyserSettings {
  /** The absolute path of the bundled speechWorker.ts. */
  workerPath: string;
  /** The limit for one recording, including its time in the queue. */
  timeoutMs?: number;
}

export interface PooledSpeechAnalyser extends SpeechAnalyser {
  /** Terminates the worker threads. */
  close(): Promise<void>;
}

export function createSpeechAnalyser({
  workerPath,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SpeechAnalyserSettings): PooledSpeechAnalyser {
  const pool = new Piscina({
    filename: workerPath,
    minThreads: 0,
    maxThreads: Math.min(MAX_THREAD_COUNT, availableParallelism()),
    // A new thread takes about 1 s to load the aligner. An idle one does not keep the process alive.
    idleTimeout: Infinity,
    resourceLimits: THREAD_HEAP_LIMITS,
  });
  // Without a listener, the failure of an idle thread would end the process.
  pool.on('error', error =>
    warn('Speech thread failed', { reason: String(error) }),
  );

  /** Returns null on failure. Piscina replaces a thread that crashed or was aborted. */
  async function runTask<Result>(
    name: keyof typeof speechWorker,
    input: unknown,
    signal: AbortSignal,
  ): Promise<Result | null> {
    try {
      return await pool.run(input, { name, signal });
    } catch (error) {
      warn(`Speech task ${name} failed`, { reason: String(error) });
      return null;
    }
  }

  return {
    async measureSpeech({ samples, words }) {
      const signal = AbortSignal.timeout(timeoutMs);
      // Separate tasks keep the frames when the alignment crashes or times out.
      const [frames, alignedWords] = await Promise.all([
        runTask<Frame[]>('measureFrames', samples, signal),
        runTask<AlignedWord[]>('alignWords', { samples, words }, signal),
      ]);
      return {
        alignedWords,
        pauses: findPauses(frames ?? [], alignedWords ?? []),
        pitchSdSemitones: calculatePitchSd(frames ?? []),
        waveformPeaks: calculateWaveformPeaks(samples),
      };
    },
    close: () => pool.destroy(),
  };
}
