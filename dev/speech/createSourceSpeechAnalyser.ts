import path from 'node:path';

import {
  createSpeechAnalyser,
  type PooledSpeechAnalyser,
} from 'functions/src/analysis/speech/createSpeechAnalyser';

/** Longer than in production, so that a result does not depend on the load of the machine. */
const TIMEOUT_MS = 120_000;

/** The production analyser with its worker loaded from source, for tests and scripts. */
export function createSourceSpeechAnalyser(): PooledSpeechAnalyser {
  return createSpeechAnalyser({
    workerPath: path.join(__dirname, 'speechWorker.js'),
    timeoutMs: TIMEOUT_MS,
  });
}
