import { logger } from 'firebase-functions/logger';

import { cutSample } from 'dev/samples/cutSample';
import { loadSample } from 'dev/samples/sample';
import { createSubscription } from 'dev/seed/createSeedAccount';
import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';
import { putObject } from 'dev/testing/server/createTestClient';
import { startTestServer } from 'dev/testing/server/startTestServer';

import { createAiService } from './ai/createAiService';
import { createRecordingAnalyser } from './createRecordingAnalyser';

const speechAnalyser = createSourceSpeechAnalyser();

let aiServer;
let recording;
let server;
let client;

beforeAll(async () => {
  aiServer = await startAiServer();
  recording = await cutSample(
    loadSample('confident'),
    { durationSec: 25, kind: 'audio' },
    aiServer,
  );
});
afterAll(() => Promise.all([aiServer.close(), speechAnalyser.close()]));

beforeEach(async () => {
  aiServer.reset();
  const aiService = createAiService(
    getDevAiSettings({}, aiServer.baseUrl),
    logger,
  );
  server = await startTestServer({
    recordingAnalyser: createRecordingAnalyser({ aiService, speechAnalyser }),
  });
  client = await server.addAccount({ user: createSubscription('active') });
});
afterEach(() => server.close());

async function submitFile(content) {
  await putObject(await client.createUploadUrl('a'), content);
  return client.analyseSession({ id: 'a' });
}

it('stores the feedback of a recording without loss', async () => {
  const { feedback } = await submitFile(recording.bytes);

  expect(await client.call('getFeedback', { sessionId: 'a' })).toEqual({
    status: 'found',
    feedback,
  });
});

it('rejects an upload that is not media', async () => {
  const { session } = await submitFile('plain text');

  expect(session.failureReason).toBe('invalid_media');
});

it('logs only the endpoint and status when scoring fails after the transcription', async () => {
  const logWarning = jest.spyOn(logger, 'warn').mockImplementation();
  aiServer.configure({ scoring: { failure: 'server_error' } });

  await submitFile(recording.bytes);

  expect(logWarning.mock.calls).toEqual([
    [
      'AI request failed',
      { endpoint: 'scoring', status: 500, code: 'server_error' },
    ],
  ]);
});
