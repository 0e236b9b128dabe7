import express from 'express';

import { listenOnLoopback } from '../listen';
import { createAiControlRouter } from './createAiControlRouter';
import { startAiServer } from './startAiServer';

let aiServer;
let controlServer;

beforeEach(async () => {
  aiServer = await startAiServer();
  const app = express().use(createAiControlRouter(aiServer));
  controlServer = await listenOnLoopback(app);
});
afterEach(() => Promise.all([aiServer.close(), controlServer.close()]));

function patchConfiguration(changes) {
  return fetch(controlServer.url, {
    method: 'PATCH',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
}

describe('createAiControlRouter', () => {
  it('merges each PATCH into the configuration', async () => {
    await patchConfiguration({ scoring: { delayMs: 3000 } });
    await patchConfiguration({ scoring: { failure: 'refusal' } });

    const { configuration } = await (await fetch(controlServer.url)).json();

    expect(configuration.scoring).toEqual({
      delayMs: 3000,
      failure: 'refusal',
      queuedFailures: [],
    });
  });

  it('returns 400 for an unknown failure', async () => {
    const response = await patchConfiguration({ scoring: { failure: 'x' } });

    expect(response.status).toBe(400);
  });

  it('resets the configuration on DELETE', async () => {
    aiServer.configure({ scoring: { failure: 'timeout' } });

    await fetch(controlServer.url, { method: 'DELETE' });

    expect(aiServer.getConfiguration().scoring.failure).toBeNull();
  });
});
