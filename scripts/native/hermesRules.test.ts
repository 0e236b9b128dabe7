import { ESLint } from 'eslint';

import { ROOT_DIRECTORY } from 'dev/testing/native/projectFiles';

const eslint = new ESLint({ cwd: ROOT_DIRECTORY });

async function countHermesErrors(expression, filePath) {
  const [{ messages }] = await eslint.lintText(
    `export const value = ${expression};\n`,
    { filePath },
  );
  return messages.filter(({ message }) => message.includes('Hermes')).length;
}

describe.each([
  '[2, 1].toSorted()',
  'structuredClone({})',
  'crypto.randomUUID()',
  'new Intl.RelativeTimeFormat()',
  'new Intl.Segmenter()',
])('%s', expression => {
  it.each(['domain/example.ts', 'src/home/Example.tsx'])(
    'is rejected in %s',
    async filePath => {
      expect(await countHermesErrors(expression, filePath)).toBe(1);
    },
  );

  it('is allowed on the server', async () => {
    expect(
      await countHermesErrors(expression, 'functions/src/example.ts'),
    ).toBe(0);
  });
});
