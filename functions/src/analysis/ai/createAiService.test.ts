import { getSamplePaths } from 'dev/samples/sample';
import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { listenOnLoopback } from 'dev/servers/listen';
import { createScoringRequest } from 'dev/testing/analysis/answers';

import { decodeAudio } from '../audio/decodeAudio';
import { createAiService } from './createAiService';

const logger = { warn: jest.fn() };
let aiServer;
let flac;

beforeAll(async () => {
  const { audioPath } = getSamplePaths('steady');
  aiServer = await startAiServer();
  await aiServer.registerTranscript(audioPath, 'I learnt to swim.');
  ({ flac } = await decodeAudio(audioPath));
});
afterEach(() => {
  aiServer.reset();
  logger.warn.mockClear();
});
afterAll(() => aiServer.close());

function createService(overrides) {
  const settings = getDevAiSettings({}, aiServer.baseUrl);
  return createAiService({ ...settings, ...overrides }, logger);
}

function transcribeAudio(settings) {
  const { signal } = new AbortController();
  return createService(settings).transcribeAudio(flac, signal);
}

function scoreAnswer(settings, signal = new AbortController().signal) {
  return createService(settings).scoreAnswer(createScoringRequest(), signal);
}

describe('createAiService', () => {
  it('throws for an empty baseUrl instead of using a default host', () => {
    expect(() => createService({ baseUrl: '' })).toThrow('baseUrl');
  });
});

describe('transcribeAudio', () => {
  it.each(['gpt-transcribe', 'whisper-1'])(
    'returns the text from %s',
    async transcriptionModel => {
      expect(await transcribeAudio({ transcriptionModel })).toEqual({
        status: 'transcribed',
        text: 'I learnt to swim.',
      });
    },
  );

  it('uploads the audio again after one HTTP 500', async () => {
    aiServer.configure({ transcription: { queuedFailures: ['server_error'] } });

    expect((await transcribeAudio()).text).toBe('I learnt to swim.');
  });

  it.each([
    ['ai_unavailable', 'rate_limit'],
    ['ai_unavailable', 'server_error'],
    ['scoring_failed', 'refusal'],
    ['scoring_failed', 'invalid_json'],
  ])('returns %s for a persistent %s', async (reason, failure) => {
    aiServer.configure({ transcription: { failure } });

    expect(await transcribeAudio()).toEqual({ status: 'failed', reason });
  });
});

describe('scoreAnswer', () => {
  it('sends a request that passes the strict schema rules', async () => {
    expect((await scoreAnswer()).status).toBe('scored');
  });

  it('recovers from one invalid JSON response', async () => {
    aiServer.configure({ scoring: { queuedFailures: ['invalid_json'] } });

    expect((await scoreAnswer()).status).toBe('scored');
  });

  it.each([
    ['scoring_failed', 2, 'invalid_json'],
    ['scoring_failed', 1, 'refusal'],
    ['ai_unavailable', 2, 'rate_limit'],
    ['ai_unavailable', 2, 'server_error'],
  ])('returns %s after %d × %s', async (reason, requestCount, failure) => {
    aiServer.configure({ scoring: { failure } });

    expect(await scoreAnswer()).toEqual({ status: 'failed', reason });
    expect(aiServer.getRequestCounts().scoring).toBe(requestCount);
  });

  it('returns ai_unavailable when the requests time out', async () => {
    aiServer.configure({ scoring: { failure: 'timeout' } });

    const result = await scoreAnswer({ requestTimeoutMs: 50 });

    expect(result.reason).toBe('ai_unavailable');
  });

  it('returns ai_unavailable when the signal is aborted', async () => {
    const result = await scoreAnswer({}, AbortSignal.abort());

    expect(result.reason).toBe('ai_unavailable');
  });

  it('logs no transcript when an error response quotes the request', async () => {
    const echoServer = await listenOnLoopback((request, response) =>
      request.pipe(response.writeHead(400)),
    );

    await scoreAnswer({ baseUrl: echoServer.url }).finally(echoServer.close);

    expect(logger.warn.mock.calls).toEqual([
      ['AI request failed', { endpoint: 'scoring', status: 400 }],
    ]);
  });
});
