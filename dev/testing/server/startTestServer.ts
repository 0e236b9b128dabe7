import { randomUUID } from 'node:crypto';

import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import type {
  AnalysisInput,
  AnalysisResult,
} from 'functions/src/analysis/RecordingAnalyser';
import { createSmtpMailer } from 'functions/src/auth/createSmtpMailer';
import type { ServerServices } from 'functions/src/ServerServices';

import { createAdminApp } from '../../emulators/adminApp';
import { saveSeedAccount } from '../../emulators/saveSeedAccount';
import { fakeStoreVerifier } from '../../fakes/billing/fakeStoreVerifier';
import { createFakeClock, type FakeClock } from '../../fakes/createFakeClock';
import {
  createFakeEndpoint,
  type FakeEndpoint,
} from '../../fakes/createFakeEndpoint';
import { createFeedback } from '../../seed/createFeedback';
import {
  createSeedAccount,
  type SeedAccountOptions,
} from '../../seed/createSeedAccount';
import { createScoredSession } from '../../seed/sessions';
import { connectBucket } from '../../servers/bucket/connectBucket';
import {
  type BucketServer,
  startBucketServer,
} from '../../servers/bucket/startBucketServer';
import {
  type SmtpServer,
  startSmtpServer,
} from '../../servers/smtp/startSmtpServer';
import { createTestClient, type TestClient } from './createTestClient';

export interface TestServer {
  services: ServerServices;
  clock: FakeClock;
  bucketServer: BucketServer;
  smtpServer: SmtpServer;
  /** The default `recordingAnalyser`, which scores any file with the seed feedback. */
  analyser: FakeEndpoint<AnalysisInput, AnalysisResult>;
  /** Stores `createSeedAccount(options)` and returns a client that is signed in to it. */
  addAccount(options?: SeedAccountOptions): Promise<TestClient>;
  close(): Promise<void>;
}

/**
 * Builds the server's services on an empty project of the Auth and Firestore emulators,
 * with the production mail and bucket adapters pointed at loopback servers.
 */
export async function startTestServer({
  clock = createFakeClock(),
  ...serviceOverrides
}: Partial<ServerServices & { clock: FakeClock }> = {}): Promise<TestServer> {
  const app = createAdminApp(`demo-${randomUUID()}`);
  const bucketServer = await startBucketServer();
  const smtpServer = await startSmtpServer();
  const analyser = createFakeEndpoint<AnalysisInput, AnalysisResult>(
    ({ sessionId }) =>
      async () => ({
        status: 'scored',
        feedback: createFeedback(createScoredSession({ id: sessionId })),
      }),
  );
  const services: ServerServices = {
    auth: getAuth(app),
    bucket: connectBucket(bucketServer.url),
    clock,
    firestore: getFirestore(app),
    hashKey: randomUUID(),
    mailer: createSmtpMailer({
      url: smtpServer.url,
      from: 'Spoke <hello@example.com>',
    }),
    recordingAnalyser: { analyseRecording: analyser.call },
    storeVerifier: fakeStoreVerifier,
    ...serviceOverrides,
  };

  return {
    services,
    clock,
    bucketServer,
    smtpServer,
    analyser,
    async addAccount(options) {
      const account = createSeedAccount(options);
      await saveSeedAccount(services.firestore, account);
      return createTestClient(services, { uid: account.user.id });
    },
    async close() {
      await services.firestore.terminate();
      await Promise.all([
        deleteApp(app),
        bucketServer.close(),
        smtpServer.close(),
      ]);
    },
  };
}
