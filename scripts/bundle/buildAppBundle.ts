import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/directories';

// Resolved from react-native, which pins the compiler that matches its Hermes runtime.
const HERMES_MANIFEST_PATH = require.resolve('hermes-compiler/package.json', {
  paths: [require.resolve('react-native')],
});
const HERMES_COMPILER_PATH = path.join(
  path.dirname(HERMES_MANIFEST_PATH),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

interface AppBundle {
  bundlePath: string;
  bytecodePath: string;
  sourcePaths: string[];
}

function runCommand(command: string, ...argumentGroups: string[][]): void {
  execFileSync(command, argumentGroups.flat(), {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Bundles and compiles index.js with the options of a release build in Xcode or Gradle. */
export function buildAppBundle(platform: 'ios' | 'android'): AppBundle {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build/bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(outputDirectory, { recursive: true });

  runCommand(
    'react-native',
    ['bundle', '--entry-file', 'index.js', '--platform', platform],
    ['--dev', 'false', '--minify', 'false'],
    ['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
    ['--assets-dest', outputDirectory],
  );
  runCommand(
    HERMES_COMPILER_PATH,
    ['-emit-binary', '-O', '-w', '-output-source-map'],
    ['-out', bytecodePath, bundlePath],
  );

  const sourceMap: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return { bundlePath, bytecodePath, sourcePaths: sourceMap.sources };
}
