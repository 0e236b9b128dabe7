import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { AiServer } from 'dev/servers/ai/startAiServer';
import type { MediaKind } from 'domain/media';
import { withTemporaryDirectory } from 'functions/src/withTemporaryDirectory';

import { runFfmpeg } from './runFfmpeg';
import { cutTranscript, PORTRAIT_PATH, type Sample } from './sample';

/** Returns the first `durationSec` of `sample` as a WebM file, and registers its transcript. */
export function cutSample(
  sample: Sample,
  options: { durationSec: number; kind: MediaKind },
  aiServer: Pick<AiServer, 'registerTranscript'>,
): Promise<{ bytes: Buffer; durationSec: number }> {
  const durationSec = Math.min(options.durationSec, sample.durationSec);
  const videoInput = ['-stream_loop', '-1', '-i', PORTRAIT_PATH];
  return withTemporaryDirectory(async directory => {
    const inputPath = path.join(directory, 'sample.webm');
    const outputPath = path.join(directory, 'recording.webm');
    await writeFile(inputPath, sample.audio);
    await runFfmpeg(
      options.kind === 'video' ? videoInput : [],
      ['-i', inputPath],
      ['-t', durationSec.toFixed(3), '-codec', 'copy', outputPath],
    );
    await aiServer.registerTranscript(
      outputPath,
      cutTranscript(sample, durationSec),
    );
    return { bytes: await readFile(outputPath), durationSec };
  });
}
