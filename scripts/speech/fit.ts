import { writeFile } from 'node:fs/promises';

import { alignTranscript } from 'functions/src/analysis/speech/alignTranscript';
import { shortenSilences } from 'functions/src/analysis/speech/silences';
import { isReliableAlignment } from 'functions/src/analysis/speech/transcriptMatch';

import { readClips } from './corpus';
import { fitLogisticModel, type Example } from './fitLogisticModel';
import { labelCandidates } from './labelCandidates';
import { runCorpusCommand } from './runCorpusCommand';
import {
  createCleanedTranscript,
  createCorruptedTranscript,
} from './transcriptConditions';

const MODEL_PATH = 'functions/src/analysis/speech/filledPauseModel.json';

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === 'number' ? Number(value.toFixed(2)) : value;
}

runCorpusCommand('fit:speech', async directory => {
  const examples: Example[] = [];
  let clipCount = 0;
  for await (const clip of readClips(directory)) {
    const { words, expectedIndexes } =
      clipCount % 2 === 0
        ? createCleanedTranscript(clip.words)
        : createCorruptedTranscript(clip.words, clip.id);
    clipCount++;
    const { samples } = shortenSilences(clip.samples);
    const alignment = await alignTranscript({ samples, words });
    if (alignment && isReliableAlignment(alignment)) {
      examples.push(...labelCandidates(alignment, expectedIndexes));
    }
  }
  await writeFile(
    MODEL_PATH,
    `${JSON.stringify(fitLogisticModel(examples), roundNumber, 2)}\n`,
  );
  console.log(
    `Fitted ${MODEL_PATH} to ${examples.length} candidates from ${clipCount} clips`,
  );
});
