import { readFile } from 'node:fs/promises';

import {
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';

import { startAiServer } from './startAiServer';

const { encodeFile } = setUpMediaFiles();
let aiServer;
let audio;

beforeAll(async () => {
  aiServer = await startAiServer();
  audio = await readFile(await encodeFile('audio.m4a', getSpeechInput(5)));
});
afterEach(() => aiServer.reset());
afterAll(() => aiServer.close());

function postTranscription(overrides, authorization = 'Bearer key') {
  const body = new FormData();
  const file = new File([audio], 'audio.m4a');
  Object.entries({ file, model: 'gpt-transcribe', ...overrides }).forEach(
    ([name, value]) => body.append(name, value),
  );
  return fetch(`${aiServer.baseUrl}/audio/transcriptions`, {
    method: 'POST',
    headers: { authorization },
    body,
  });
}

describe('startAiServer', () => {
  it('transcribes unknown audio as a sample of the same duration', async () => {
    expect(await (await postTranscription()).json()).toEqual({
      text: 'Three years ago I locked two hundred wedding guests out of their own dinner.',
    });
  });

  it('returns 401 without an API key', async () => {
    expect((await postTranscription({}, '')).status).toBe(401);
  });

  it.each(['audio.mov', 'unknown_file'])(
    'returns 400 for the file name %s',
    async fileName => {
      const file = new File([audio], fileName);

      expect((await postTranscription({ file })).status).toBe(400);
    },
  );

  it.each([{ response_format: 'verbose_json' }, { language: 'en' }])(
    'returns 400 for gpt-transcribe with %j',
    async fields => {
      expect((await postTranscription(fields)).status).toBe(400);
    },
  );

  it('returns 413 for a file over 25 MB', async () => {
    const file = new File([Buffer.alloc(25 * 1024 * 1024 + 1)], 'audio.wav');

    expect((await postTranscription({ file })).status).toBe(413);
  });

  it('uses queued failures in order before the persistent failure', async () => {
    aiServer.configure({
      transcription: {
        queuedFailures: ['rate_limit', null],
        failure: 'server_error',
      },
    });

    const statuses = [
      (await postTranscription()).status,
      (await postTranscription()).status,
      (await postTranscription()).status,
    ];

    expect(statuses).toEqual([429, 200, 500]);
  });
});
