import { createRequire } from 'node:module';
import path from 'node:path';

import { transformFileAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type DepOptimizationOptions } from 'vite';

import { LOOPBACK_HOST, PORT_OFFSET, PORTS } from '../ports';

const PREVIEW_DIRECTORY = import.meta.dirname;
const ROOT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');
const sourceDirectories: string[] = createRequire(import.meta.url)(
  '../../sourceDirectories',
);

// The `.web` extensions select the browser files of libraries. The app has none.
const EXTENSIONS = [
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const GLOBALS = { __DEV__: 'true', global: 'globalThis' };
const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

const esbuildOptions: DepOptimizationOptions['esbuildOptions'] = {
  define: GLOBALS,
  jsx: 'automatic',
  loader: { '.js': 'jsx' },
  resolveExtensions: EXTENSIONS,
  plugins: [
    {
      // These libraries ship worklets that the app's Babel configuration must compile.
      name: 'worklets',
      setup(build) {
        const filter =
          /react-native-(reanimated|gesture-handler|keyboard-controller)[\\/].*\.js$/;
        build.onLoad({ filter }, async file => {
          const result = await transformFileAsync(file.path, {
            configFile: false,
            parserOpts: { plugins: ['jsx'] },
            plugins: [WORKLETS_PLUGIN],
          });
          return { contents: result?.code ?? '', loader: 'jsx' };
        });
      },
    },
  ],
};

export default defineConfig(({ mode }) => {
  const port = mode === 'screenshots' ? PORTS.screenshots : PORTS.preview;
  return {
    root: PREVIEW_DIRECTORY,
    cacheDir: path.join(ROOT_DIRECTORY, `node_modules/.cache/vite/${port}`),
    clearScreen: false,
    define: {
      ...GLOBALS,
      'process.env.SPOKE_PORT_OFFSET': JSON.stringify(String(PORT_OFFSET)),
    },
    plugins: [react({ babel: { plugins: [WORKLETS_PLUGIN] } })],
    resolve: {
      extensions: EXTENSIONS,
      alias: [
        { find: /^react-native$/, replacement: 'react-native-web' },
        {
          find: new RegExp(`^(${sourceDirectories.join('|')})/`),
          replacement: `${ROOT_DIRECTORY}/$1/`,
        },
      ],
    },
    // Each icon is an entry point, and a newly imported one would bundle every dependency again.
    optimizeDeps: { esbuildOptions, exclude: ['lucide-react-native'] },
    server: {
      host: LOOPBACK_HOST,
      port,
      strictPort: true,
      hmr: mode === 'development',
    },
  };
});
