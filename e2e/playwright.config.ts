import { defineConfig } from '@playwright/test';

import { getLoopbackUrl, PORT_OFFSET, PORTS } from 'dev/ports';

import { browserOptions } from './harness/browserOptions';
import { createPreviewServer } from './harness/createPreviewServer';

const baseURL = getLoopbackUrl(PORTS.preview);

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `../test-results/offset-${PORT_OFFSET}`,
  reporter: 'list',
  // The server's clock and simulated failures are shared by every test.
  workers: 1,
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 300_000,
  expect: { timeout: 60_000 },
  use: {
    ...browserOptions,
    baseURL,
    actionTimeout: 60_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  webServer: createPreviewServer('e2e', baseURL),
});
