import { createSilence } from 'dev/speech/signals';

import { decodeInChunks } from './chunks';

/** The transcript has `durationSec` words, and the decoder aligns `wordsPerSec` of them a second. */
async function decodeSteadySpeech(durationSec, wordsPerSec = 1) {
  const chunkDurationsSec = [];
  const decoding = await decodeInChunks(
    createSilence(durationSec),
    Array(durationSec).fill(['AY']),
    async (samples, pronunciations) => {
      const chunkSec = samples.length / 16_000;
      chunkDurationsSec.push(chunkSec);
      return {
        segments: pronunciations
          .slice(0, chunkSec * wordsPerSec)
          .map((_, wordIndex) => ({
            kind: 'word',
            wordIndex,
            startSec: wordIndex / wordsPerSec,
            endSec: (wordIndex + 1) / wordsPerSec,
          })),
        spectrogram: Array(chunkSec * 100).fill([]),
      };
    },
  );
  return { ...decoding, chunkDurationsSec };
}

describe('decodeInChunks', () => {
  it('decodes a short recording at once', async () => {
    const { chunkDurationsSec } = await decodeSteadySpeech(40);

    expect(chunkDurationsSec).toEqual([40]);
  });

  it('decodes a long recording in overlapping chunks', async () => {
    const { chunkDurationsSec } = await decodeSteadySpeech(120);

    expect(chunkDurationsSec).toEqual([20, 20, 20, 20, 44]);
  });

  it('returns each word once, at its time in the recording', async () => {
    const { segments } = await decodeSteadySpeech(120);

    expect(
      segments.map(({ wordIndex, startSec }) => [wordIndex, startSec]),
    ).toEqual(Array.from({ length: 120 }, (_, index) => [index, index]));
  });

  it('returns one spectrogram row for each 10 ms', async () => {
    const { spectrogram } = await decodeSteadySpeech(120);

    expect(spectrogram).toHaveLength(12_000);
  });

  it('decodes at once when a chunk exhausts the words of its grammar', async () => {
    const { chunkDurationsSec } = await decodeSteadySpeech(120, 4);

    expect(chunkDurationsSec).toEqual([20, 120]);
  });
});
