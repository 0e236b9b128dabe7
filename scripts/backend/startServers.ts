import path from 'node:path';

import { createAdminApp } from 'dev/emulators/adminApp';
import { CLOCK_FILE_NAME, createSharedClock } from 'dev/functions/sharedClock';
import { PORTS } from 'dev/ports';
import { createSampleRouter } from 'dev/samples/createSampleRouter';
import { createAiControlRouter } from 'dev/servers/ai/createAiControlRouter';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { connectBucket } from 'dev/servers/bucket/connectBucket';
import { startBucketServer } from 'dev/servers/bucket/startBucketServer';
import { createControlApp } from 'dev/servers/control/createControlApp';
import { listenOnLoopback } from 'dev/servers/listen';
import { startSmtpServer } from 'dev/servers/smtp/startSmtpServer';
import { createTestLoginRouter } from 'dev/testLogins/createTestLoginRouter';

import { DEV_FUNCTIONS_DIRECTORY } from './directories';
import type { AddCleanup } from './runScript';

/** Starts the loopback servers that the functions use, and the control server that configures them. */
export async function startServers(
  addCleanup: AddCleanup,
  bucketDirectory?: string,
): Promise<void> {
  const smtpServer = await startSmtpServer({ port: PORTS.smtp });
  addCleanup(smtpServer.close);
  const bucketServer = await startBucketServer({
    port: PORTS.bucket,
    directory: bucketDirectory,
  });
  addCleanup(bucketServer.close);
  const aiServer = await startAiServer({ port: PORTS.ai });
  addCleanup(aiServer.close);
  const clock = createSharedClock(
    path.join(DEV_FUNCTIONS_DIRECTORY, CLOCK_FILE_NAME),
  );
  clock.setNow(null);

  const controlApp = createControlApp({ bucketServer, clock, smtpServer });
  controlApp.use('/ai', createAiControlRouter(aiServer));
  controlApp.use('/samples', createSampleRouter(aiServer));
  controlApp.use(
    '/test-logins',
    createTestLoginRouter(createAdminApp(), connectBucket(bucketServer.url)),
  );
  const controlServer = await listenOnLoopback(controlApp, PORTS.control);
  addCleanup(controlServer.close);
}
