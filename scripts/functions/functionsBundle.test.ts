import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { removeDirectory } from 'dev/tempDirectory';
import { requestSchemas } from 'domain/api';

import { buildFunctions, PRODUCTION_FUNCTIONS } from './functionsBundle';

const outputDirectory = `${PRODUCTION_FUNCTIONS.outputDirectory}-test-${process.pid}`;

let metafile;

beforeAll(async () => {
  metafile = await buildFunctions({ ...PRODUCTION_FUNCTIONS, outputDirectory });
});

afterAll(() => removeDirectory(outputDirectory));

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
  const { dependencies } = JSON.parse(
    readFileSync(path.join(outputDirectory, 'package.json')),
  );

  const undeclaredPackages = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .map(({ path: specifier }) => /^(@[^/]+\/)?[^/]+/.exec(specifier)[0])
    .filter(name => !name.startsWith('node:') && !(name in dependencies));

  expect(undeclaredPackages).toEqual([]);
});
