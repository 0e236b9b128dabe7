import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from 'dev/samples/runFfmpeg';
import { cutTranscript, getSamplePaths, loadSample } from 'dev/samples/sample';
import type { AiServer } from 'dev/servers/ai/startAiServer';
import { type MediaFile, MIN_RECORDING_SEC } from 'domain/media';
import { withTemporaryDirectory } from 'functions/src/withTemporaryDirectory';

export type GetFileBytes = (file: MediaFile) => Buffer<ArrayBuffer>;

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Every file has the same speech, and a title that makes its bytes unique. */
export function createMediaFactory(aiServer: AiServer): Promise<GetFileBytes> {
  return withTemporaryDirectory(async directory => {
    const templatePath = path.join(directory, 'template.m4a');
    const templateTitle = hashText('template');
    await runFfmpeg(
      ['-i', getSamplePaths('confident').audioPath],
      ['-t', String(MIN_RECORDING_SEC), '-ar', '16000', '-b:a', '16k'],
      ['-metadata', `title=${templateTitle}`, templatePath],
    );
    await aiServer.registerTranscript(
      templatePath,
      cutTranscript(loadSample('confident'), MIN_RECORDING_SEC),
    );
    const template = await readFile(templatePath);

    return file => {
      const bytes = Buffer.from(template);
      bytes.write(hashText(file.path), template.indexOf(templateTitle));
      return bytes;
    };
  });
}
