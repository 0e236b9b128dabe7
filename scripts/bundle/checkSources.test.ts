import path from 'node:path';

import { ROOT_DIRECTORY } from '../backend/directories';
import { checkSources } from './checkSources';

it.each([
  ['relative', 'dev/fakeBilling.ts'],
  ['absolute', path.join(ROOT_DIRECTORY, 'dev/fakeBilling.ts')],
])('rejects the %s path of a file in dev/', (_kind, sourcePath) => {
  expect(() => checkSources('index.js', ['index.js', sourcePath])).toThrow(
    'The bundle of index.js contains development code: dev/fakeBilling.ts',
  );
});

it("accepts a library's own dev directory", () => {
  const sourcePaths = ['index.js', 'node_modules/library/dev/index.js'];

  expect(() => checkSources('index.js', sourcePaths)).not.toThrow();
});

it('rejects a source list that lacks the entry point', () => {
  expect(() => checkSources('index.js', ['/other-root/index.js'])).toThrow(
    'sourcePaths must include entryPath index.js',
  );
});
