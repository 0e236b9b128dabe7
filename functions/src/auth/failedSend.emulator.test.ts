import { logger } from 'firebase-functions/logger';

import { createTestClient } from 'dev/testing/server/createTestClient';
import { requestSignInCode } from 'dev/testing/server/requestSignInCode';
import { startTestServer } from 'dev/testing/server/startTestServer';
import { MS_PER_MINUTE } from 'domain/calendar';

const email = 'sam@example.com';

let server;
let client;

beforeEach(async () => {
  jest.spyOn(logger, 'error').mockImplementation();
  server = await startTestServer();
  client = createTestClient(server.services);
});
afterEach(() => server.close());

async function requestCodeDuringOutage() {
  server.smtpServer.setRefusing(true);
  const [result] = await Promise.allSettled([
    client.call('requestCode', { email }),
  ]);
  server.smtpServer.setRefusing(false);
  return result;
}

it('reports a failed send as unreachable', async () => {
  expect(await requestCodeDuringOutage()).toMatchObject({
    reason: { kind: 'unreachable' },
  });
});

it('sends a code immediately after five failed sends', async () => {
  for (let index = 0; index < 5; index += 1) {
    await requestCodeDuringOutage();
  }

  expect(await client.call('requestCode', { email })).toEqual({
    status: 'sent',
  });
});

it('refuses an IP address after 30 failed sends', async () => {
  client = createTestClient(server.services, {
    uid: null,
    forwardedFor: '203.0.113.7',
  });
  for (let index = 0; index < 30; index += 1) {
    await requestCodeDuringOutage();
  }

  expect(await client.call('requestCode', { email })).toEqual({
    status: 'rate_limited',
    retryAfterSec: 3600,
  });
});

it('keeps the previous code valid after a failed resend', async () => {
  const code = await requestSignInCode(server, email);
  server.clock.advanceBy(MS_PER_MINUTE);
  await requestCodeDuringOutage();

  const response = await client.call('verifyCode', { email, code });

  expect(response.status).toBe('verified');
});

it('does not accept a code before the mail server has accepted its message', async () => {
  let response;
  server.services.mailer = {
    async sendMail({ subject }) {
      response = await client.call('verifyCode', {
        email,
        code: subject.slice(0, 6),
      });
    },
  };

  await client.call('requestCode', { email });

  expect(response).toEqual({ status: 'expired' });
});
