import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { createTempDirectory } from 'dev/tempDirectory';

import { SCREENSHOT_DIRECTORY } from '../e2e/harness/captureVariants';
import { writeContactSheets } from '../e2e/harness/writeContactSheets';

/** Usage: `npm run screenshots -- [<name prefix>…] [--sheets] [--workers <count>]`. */
async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      sheets: { type: 'boolean' },
      workers: { type: 'string', default: '1' },
    },
  });
  const prefixPattern = `(${positionals.join('|')})`;
  mkdirSync(SCREENSHOT_DIRECTORY, { recursive: true });

  const { status } = spawnSync(
    'playwright',
    [
      'test',
      '--config=e2e/screenshots.config.ts',
      // Playwright matches against "<file name> <state name>".
      `--grep=\\.ts ${prefixPattern}`,
      // Playwright empties its output directory, so concurrent runs need one each.
      `--output=${createTempDirectory('screenshots')}`,
      `--workers=${values.workers}`,
    ],
    { stdio: 'inherit' },
  );
  process.exitCode = status ?? 1;

  if (values.sheets) {
    const sheetPaths = await writeContactSheets(
      new RegExp(`^${prefixPattern}`),
    );
    console.log(sheetPaths.join('\n'));
  }
}

void captureScreenshots();
