import { defineConfig } from '@playwright/test';

import { getLoopbackUrl, PORTS } from 'dev/ports';

import { browserOptions } from './harness/browserOptions';
import { createPreviewServer } from './harness/createPreviewServer';

const baseURL = getLoopbackUrl(PORTS.screenshots);

export default defineConfig({
  testDir: 'screenshots',
  testMatch: '*.ts',
  reporter: 'list',
  workers: 1,
  // The first page load waits for Vite to bundle the dependencies.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  use: {
    ...browserOptions,
    baseURL,
    actionTimeout: 20_000,
    deviceScaleFactor: 2,
    screenshot: 'only-on-failure',
  },
  webServer: createPreviewServer('screenshots', baseURL),
});
