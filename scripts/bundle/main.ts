import { statSync } from 'node:fs';
import path from 'node:path';

import { parseReleaseConfig } from 'services/config/parseReleaseConfig';

import { releaseConfig } from '../../releaseConfig';
import { runScript } from '../backend/runScript';
import { formatMegabytes } from '../bench/format';
import {
  buildFunctions,
  PRODUCTION_FUNCTIONS,
} from '../functions/functionsBundle';
import { buildAppBundle } from './buildAppBundle';
import { checkSources } from './checkSources';

function printSize(label: string, filePath: string): void {
  const size = formatMegabytes(statSync(filePath).size);
  console.log(`${label.padEnd(24)} ${size.padStart(9)}`);
}

/** A fresh clone has no settings and must still bundle, so this is only a warning. */
function warnAboutConfig(): void {
  try {
    parseReleaseConfig(releaseConfig);
  } catch (error) {
    const reason = error instanceof Error ? error.message : error;
    console.warn(
      `\nWarning: a release build will not start, because ${reason}`,
    );
  }
}

void runScript(async () => {
  const { entryPath, outputDirectory } = PRODUCTION_FUNCTIONS;
  const { inputs } = await buildFunctions(PRODUCTION_FUNCTIONS);
  checkSources(entryPath, Object.keys(inputs));
  printSize('functions', path.join(outputDirectory, 'index.js'));

  for (const platform of ['ios', 'android'] as const) {
    const { bundlePath, bytecodePath, sourcePaths } = buildAppBundle(platform);
    checkSources('index.js', sourcePaths);
    printSize(`${platform} JavaScript`, bundlePath);
    printSize(`${platform} Hermes bytecode`, bytecodePath);
  }
  warnAboutConfig();
});
