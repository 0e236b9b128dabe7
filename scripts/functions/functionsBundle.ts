import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { build, type BuildOptions, type Metafile } from 'esbuild';

import functionsPackage from 'functions/package.json';

import firebaseConfig from '../../firebase.json';
import {
  DEV_FUNCTIONS_DIRECTORY,
  ROOT_DIRECTORY,
} from '../backend/directories';

interface FunctionsBundle {
  entryPath: string;
  /** Under functions/, so that the bundle resolves packages from functions/node_modules. */
  outputDirectory: string;
}

export const PRODUCTION_FUNCTIONS: FunctionsBundle = {
  entryPath: './functions/src/index.ts',
  outputDirectory: path.join(ROOT_DIRECTORY, firebaseConfig.functions.source),
};

export const DEV_FUNCTIONS: FunctionsBundle = {
  entryPath: './dev/functions/index.ts',
  outputDirectory: DEV_FUNCTIONS_DIRECTORY,
};

export function getBuildOptions({
  entryPath,
  outputDirectory,
}: FunctionsBundle): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: {
      index: entryPath,
      speechWorker: './functions/src/analysis/speech/speechWorker.ts',
    },
    outdir: outputDirectory,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
  };
}

/** Writes a directory that Firebase can deploy. The metafile lists the bundled source files. */
export async function buildFunctions(
  bundle: FunctionsBundle,
): Promise<Metafile> {
  const { name, version, dependencies } = functionsPackage;
  const manifest = {
    name,
    version,
    private: true,
    main: 'index.js',
    dependencies,
  };
  await mkdir(bundle.outputDirectory, { recursive: true });
  await writeFile(
    path.join(bundle.outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  const { metafile } = await build({
    ...getBuildOptions(bundle),
    metafile: true,
  });
  return metafile;
}
