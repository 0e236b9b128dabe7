import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

/** Returns the `webServer` option that serves the preview without live reload. */
export function createPreviewServer(
  mode: 'e2e' | 'screenshots',
  baseUrl: string,
): PlaywrightTestConfig['webServer'] {
  return {
    command: `vite --config dev/preview/vite.config.mts --mode ${mode}`,
    cwd: path.resolve(__dirname, '../..'),
    url: `${baseUrl}/screenshot.html`,
    reuseExistingServer: mode === 'screenshots',
    timeout: 120_000,
  };
}
