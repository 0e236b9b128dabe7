import { execFileSync } from 'node:child_process';

import { createTempDirectory, removeDirectory } from 'dev/tempDirectory';
import {
  listFiles,
  listMatches,
  readProjectFile,
  ROOT_DIRECTORY,
} from 'dev/testing/native/projectFiles';

import { codegenConfig } from '../../package.json';

const CODEGEN_TIMEOUT_MS = 180_000;
const KOTLIN_DIRECTORY = 'android/app/src/main/java';

/** `Billing` for specs/NativeBilling.ts. */
const moduleNames = listMatches(
  listFiles('specs', /\.ts$/).join(),
  /Native(\w+)\.ts/g,
);

let outputDirectory;

beforeAll(() => {
  outputDirectory = createTempDirectory('codegen');
  execFileSync(
    'node_modules/.bin/react-native',
    ['codegen', '--platform', 'all', '--outputPath', outputDirectory],
    { cwd: ROOT_DIRECTORY, stdio: 'pipe' },
  );
}, CODEGEN_TIMEOUT_MS);

afterAll(() => removeDirectory(outputDirectory));

function readNamedFile(directory, pathSuffix) {
  const [filePath] = listFiles(directory, new RegExp(`/${pathSuffix}$`));
  return readProjectFile(filePath);
}

/** Returns signatures such as `getProducts(ReadableArray,Promise)`. */
function listJvmMethods(source, methodPattern, parameterTypePattern) {
  return [...source.matchAll(methodPattern)].map(
    ([, name, parameters]) =>
      `${name}(${listMatches(parameters, parameterTypePattern)})`,
  );
}

function listObjectiveCMethods(source) {
  return listMatches(source, /^(- \([^;{]+)/gm).map(signature =>
    signature.replace(/\s+/g, ' ').trim(),
  );
}

describe.each(moduleNames)('Native%s', name => {
  const readKotlinModule = () =>
    readNamedFile(KOTLIN_DIRECTORY, `${name}Module.kt`);

  it('overrides every generated Java method in Kotlin', () => {
    const javaSpec = readNamedFile(outputDirectory, `Native${name}Spec.java`);
    const expectedMethods = listJvmMethods(
      javaSpec,
      /public abstract \w+ (\w+)\(([^)]*)\)/g,
      /(\w+) \w+(?:,|$)/g,
    );

    const methods = listJvmMethods(
      readKotlinModule(),
      /override fun (\w+)\(([^)]*)\)/g,
      /: (\w+)/g,
    );

    expect(expectedMethods).not.toEqual([]);
    expect(methods).toEqual(expect.arrayContaining(expectedMethods));
  });

  it('imports the Java class from the package that Gradle generates', () => {
    expect(readKotlinModule()).toContain(
      `import ${codegenConfig.android.javaPackageName}.Native${name}Spec`,
    );
  });

  it('is registered on Android', () => {
    expect(readNamedFile(KOTLIN_DIRECTORY, 'MainApplication.kt')).toContain(
      `add(${name}Package())`,
    );
  });

  it('implements every generated protocol method in Objective-C++', () => {
    const header = readNamedFile(outputDirectory, 'SpokeSpecs/SpokeSpecs.h');
    const [protocol] = header.match(
      new RegExp(`@protocol Native${name}Spec .*?@end`, 's'),
    );
    const expectedMethods = listObjectiveCMethods(protocol);

    const methods = listObjectiveCMethods(
      readNamedFile('ios/Spoke', `RCTNative${name}.mm`),
    );

    expect(expectedMethods).not.toEqual([]);
    expect(methods).toEqual(expect.arrayContaining(expectedMethods));
  });

  it('is registered on iOS', () => {
    expect(readNamedFile(outputDirectory, 'RCTModuleProviders.mm')).toContain(
      `@"Native${name}": @"RCTNative${name}"`,
    );
  });
});
