import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { removeDirectory } from 'dev/tempDirectory';
import { requestSchemas } from 'domain/api';

import rootLockfile from '../../package-lock.json';
import { buildFunctions, PRODUCTION_FUNCTIONS } from './functionsBundle';
import { writeLockfile } from './writeLockfile';

const outputDirectory = `${PRODUCTION_FUNCTIONS.outputDirectory}-test-${process.pid}`;

let metafile;

beforeAll(async () => {
  metafile = await buildFunctions({ ...PRODUCTION_FUNCTIONS, outputDirectory });
});

afterAll(() => removeDirectory(outputDirectory));

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(outputDirectory, fileName)));
}

function listExportNames(modulePath) {
  const expression = `JSON.stringify(Object.keys(require('${modulePath}')))`;
  const options = { cwd: outputDirectory, env: process.env };
  return JSON.parse(
    execFileSync(process.execPath, ['--print', expression], options),
  );
}

it('exports every callable without reading a parameter or secret', () => {
  expect(listExportNames('./')).toEqual(
    expect.arrayContaining(Object.keys(requestSchemas)),
  );
});

it('builds the speech worker beside the entry point', () => {
  expect(listExportNames('./speechWorker.js')).toContain('alignWords');
});

it('declares every imported package in its package.json', () => {
  const { dependencies } = readOutputJson('package.json');

  const undeclaredPackages = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .map(({ path: specifier }) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0])
    .filter(name => !name.startsWith('node:') && !(name in dependencies));

  expect(undeclaredPackages).toEqual([]);
});

describe('the lockfile', () => {
  let lockfile;

  beforeAll(() => {
    writeLockfile(outputDirectory);
    lockfile = readOutputJson('package-lock.json');
  });

  function listHashes({ packages }) {
    return Object.values(packages).map(({ integrity }) => integrity);
  }

  it('has only package versions of the root lockfile', () => {
    expect(listHashes(rootLockfile)).toEqual(
      expect.arrayContaining(listHashes(lockfile)),
    );
  });

  it('includes transitive dependencies', () => {
    expect(Object.keys(lockfile.packages)).toContain(
      'node_modules/@google-cloud/firestore',
    );
  });

  it('omits the dependencies of the app', () => {
    expect(Object.keys(lockfile.packages)).not.toContain(
      'node_modules/react-native',
    );
  });
});
