import { createTestClient } from 'dev/testing/server/createTestClient';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { requestSchemas } from 'domain/api';

import { cleanUpDeletedData } from './account/cleanUpDeletedData';
import { createLease } from './analysis/lease';
import { ANALYSIS_TIMEOUT_SEC } from './analysis/RecordingAnalyser';
import * as deployedFunctions from './index';

const SECRETS_BY_SERVICE = {
  hashKey: 'SIGN_IN_HASH_KEY',
  mailer: 'SMTP_URL',
  recordingAnalyser: 'AI_API_KEY',
};
const email = 'sam@example.com';

it('exports every callable of the API', () => {
  expect(Object.keys(deployedFunctions)).toEqual(
    expect.arrayContaining(Object.keys(requestSchemas)),
  );
});

it('sets the timeout of analyseSession between those of the analysis and the lease', () => {
  const { timeoutSeconds } = deployedFunctions.analyseSession.__endpoint;

  expect(timeoutSeconds).toBeGreaterThan(ANALYSIS_TIMEOUT_SEC);
  expect(timeoutSeconds * 1000).toBeLessThan(createLease(0).expiresAt);
});

describe('secrets', () => {
  let server;
  let services;
  let client;
  let usedSecrets;

  beforeEach(async () => {
    server = await startTestServer();
    await server.addAccount();
    usedSecrets = new Set();
    services = new Proxy(server.services, {
      get(target, serviceName) {
        if (serviceName in SECRETS_BY_SERVICE) {
          usedSecrets.add(SECRETS_BY_SERVICE[serviceName]);
        }
        return target[serviceName];
      },
    });
    client = createTestClient(services, { uid: 'user-1' });
  });
  afterEach(() => server.close());

  async function cleanUpDeletedAccount() {
    await createTestClient(server.services, { uid: 'user-1' }).call(
      'deleteAccount',
      {},
    );
    await cleanUpDeletedData(services);
  }

  it.each([
    ['requestCode', name => client.call(name, { email })],
    ['verifyCode', name => client.call(name, { email, code: '123456' })],
    ['syncAccount', () => client.syncAccount()],
    ['createUploadUrl', () => client.createUploadUrl('a')],
    ['createDownloadUrl', name => client.call(name, { sessionId: 'a' })],
    ['analyseSession', () => client.submitSession()],
    ['getFeedback', name => client.call(name, { sessionId: 'a' })],
    ['deleteSession', name => client.call(name, { sessionId: 'a' })],
    ['deleteAccount', name => client.call(name, {})],
    ['cleanUpDeletedData', cleanUpDeletedAccount],
  ])('gives %s exactly the secrets that it uses', async (name, runFunction) => {
    await runFunction(name);

    const { secretEnvironmentVariables } = deployedFunctions[name].__endpoint;
    expect(new Set(secretEnvironmentVariables.map(({ key }) => key))).toEqual(
      usedSecrets,
    );
  });
});
