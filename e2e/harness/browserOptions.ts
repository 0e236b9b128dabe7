import { existsSync } from 'node:fs';
import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { DEFAULT_TIME_ZONE } from 'dev/fakes/createFakeDevice';
import { LOOPBACK_HOST } from 'dev/ports';
import { PHONE_SIZES } from 'dev/preview/phone/phoneSizes';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or a Chromium on PATH. Undefined selects Playwright's own. */
function findBrowserPath(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return (
    process.env.CHROMIUM_PATH ??
    BROWSER_COMMANDS.flatMap(command =>
      directories.map(directory => path.join(directory, command)),
    ).find(existsSync)
  );
}

export const browserOptions = {
  viewport: PHONE_SIZES.regular,
  locale: 'en-GB',
  timezoneId: DEFAULT_TIME_ZONE,
  launchOptions: {
    executablePath: findBrowserPath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-lcd-text',
      '--disable-quic',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
    ],
  },
} satisfies PlaywrightTestConfig['use'];
