import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import {
  AI_FAILURES,
  type Endpoint,
  type SimulatedFailure,
} from 'dev/servers/ai/configuration';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import type { AiService } from 'functions/src/analysis/ai/AiService';
import { createAiService } from 'functions/src/analysis/ai/createAiService';

import type { DrawFault } from './createFaultSource';

/** Applies only to the server that never responds, so a slow machine causes no timeout. */
const SHORT_TIMEOUT_MS = 300;

async function startServerWithClient(failure: SimulatedFailure | null) {
  const server = await startAiServer();
  server.configure({ transcription: { failure }, scoring: { failure } });
  const settings = {
    ...getDevAiSettings({}, server.baseUrl),
    requestTimeoutMs: failure === 'timeout' ? SHORT_TIMEOUT_MS : undefined,
  };
  return { ...server, client: createAiService(settings, { warn() {} }) };
}

/** Starts one server per failure, so that the fault of a request cannot reach a concurrent one. */
export async function startFaultyAiServers() {
  const servers = {
    healthy: await startServerWithClient(null),
    rate_limit: await startServerWithClient('rate_limit'),
    server_error: await startServerWithClient('server_error'),
    timeout: await startServerWithClient('timeout'),
    refusal: await startServerWithClient('refusal'),
    invalid_json: await startServerWithClient('invalid_json'),
  };

  function connectAiService(drawFault: DrawFault): AiService {
    const selectClient = (endpoint: Endpoint) =>
      servers[drawFault(endpoint, AI_FAILURES) ?? 'healthy'].client;
    return {
      transcribeAudio: (flac, signal) =>
        selectClient('transcription').transcribeAudio(flac, signal),
      scoreAnswer: (request, signal) =>
        selectClient('scoring').scoreAnswer(request, signal),
    };
  }

  return {
    servers,
    connectAiService,
    close: () =>
      Promise.all(Object.values(servers).map(server => server.close())),
  };
}
