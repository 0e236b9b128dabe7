import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runFfmpeg } from 'dev/samples/runFfmpeg';
import { getSamplePaths } from 'dev/samples/sample';
import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';

/** The ffmpeg input arguments for `durationSec` of synthesised speech. */
export function getSpeechInput(durationSec: number): string[] {
  const { audioPath } = getSamplePaths('steady');
  return ['-t', String(durationSec), '-i', audioPath];
}

/** The ffmpeg input arguments for a generator such as `anullsrc`. */
export function getGeneratorInput(
  generator: string,
  durationSec: number,
): string[] {
  return ['-f', 'lavfi', '-t', String(durationSec), '-i', generator];
}

/** Creates files in a directory that is removed after the test file. Each function returns the path. */
export function setUpMediaFiles() {
  const directory = createTempDirectory('media');
  afterAll(() => removeDirectory(directory));

  return {
    async encodeFile(fileName: string, ...argumentGroups: string[][]) {
      const filePath = path.join(directory, fileName);
      await runFfmpeg(...argumentGroups, [filePath]);
      return filePath;
    },
    async saveFile(fileName: string, content: Buffer | string) {
      const filePath = path.join(directory, fileName);
      await writeFile(filePath, content);
      return filePath;
    },
  };
}
