import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createRandom } from 'dev/seed/createRandom';
import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';
import { splitWords } from 'domain/words';
import {
  decodeAudio,
  type DecodedAudio,
} from 'functions/src/analysis/audio/decodeAudio';
import { withTemporaryDirectory } from 'functions/src/withTemporaryDirectory';

import { runFfmpeg } from './runFfmpeg';
import type { Sample } from './sample';

/** Spaces the words evenly when they cannot be aligned. */
async function findWordEndTimes(
  { samples, durationSec }: DecodedAudio,
  words: string[],
): Promise<number[]> {
  const speechAnalyser = createSourceSpeechAnalyser();
  const { alignedWords } = await speechAnalyser
    .measureSpeech({ samples, words })
    .finally(() => speechAnalyser.close());
  return (
    alignedWords
      ?.filter(word => !word.isRestored)
      .map(word => Math.min(word.endSec, durationSec)) ??
    words.map((_, index) => ((index + 1) / words.length) * durationSec)
  );
}

/** Converts any recording and its transcript to a sample; null if it cannot be decoded. */
export function importSample(
  recording: Buffer,
  transcript: string,
): Promise<Sample | null> {
  return withTemporaryDirectory(async directory => {
    const inputPath = path.join(directory, 'upload');
    const outputPath = path.join(directory, 'sample.webm');
    await writeFile(inputPath, recording);
    const audio = await decodeAudio(inputPath);
    if (!audio) {
      return null;
    }
    // The inaudible gain gives one recording a different hash for each transcript.
    const gain = createRandom(transcript).getNumber(0.95, 1);
    const [wordEndTimesSec] = await Promise.all([
      findWordEndTimes(audio, splitWords(transcript)),
      runFfmpeg(
        ['-i', inputPath, '-map', '0:a:0', '-t', String(audio.durationSec)],
        ['-af', `volume=${gain}`, '-ac', '1'],
        ['-c:a', 'libopus', '-compression_level', '0', outputPath],
      ),
    ]);
    return {
      audio: await readFile(outputPath),
      durationSec: audio.durationSec,
      transcript,
      wordEndTimesSec,
    };
  });
}
