import express from 'express';

import { listenOnLoopback } from 'dev/servers/listen';
import { startTestServer } from 'dev/testing/server/startTestServer';

import { getNetworkRateLimit } from './auth/signInRecords';
import { createFunctions } from './createFunctions';

let server;
let httpServer;

beforeEach(async () => {
  server = await startTestServer();
  const { requestCode, deleteAccount } = createFunctions(() => server.services);
  httpServer = await listenOnLoopback(
    express()
      .use(express.json())
      .post('/requestCode', requestCode)
      .post('/deleteAccount', deleteAccount),
  );
});
afterEach(() => Promise.all([httpServer.close(), server.close()]));

async function postCall(name, data, headers = {}) {
  const response = await fetch(`${httpServer.url}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ data }),
  });
  return response.json();
}

it('obtains no service while it defines the functions', () => {
  const getServices = jest.fn();

  createFunctions(getServices);

  expect(getServices).not.toHaveBeenCalled();
});

it('applies the IP limit to the last X-Forwarded-For entry of the HTTP request', async () => {
  const { reference } = getNetworkRateLimit(server.services, '203.0.113.7');
  await reference.set({ requestTimes: Array(30).fill(server.clock.now()) });

  const { result } = await postCall(
    'requestCode',
    { email: 'sam@example.com' },
    { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' },
  );

  expect(result.status).toBe('rate_limited');
});

it('takes no uid from the request data', async () => {
  const { error } = await postCall('deleteAccount', { uid: 'user-1' });

  expect(error.status).toBe('UNAUTHENTICATED');
});
