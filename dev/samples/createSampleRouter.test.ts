import { readFile } from 'node:fs/promises';

import express from 'express';

import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { listenOnLoopback } from 'dev/servers/listen';
import {
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';
import { createAiService } from 'functions/src/analysis/ai/createAiService';
import { decodeAudio } from 'functions/src/analysis/audio/decodeAudio';

import { createSampleRouter } from './createSampleRouter';
import { fetchSampleRecording } from './sampleClient';

const FIRST_SENTENCE = 'I learnt to swim at the age of thirty four.';
const TRANSCRIPT = `${FIRST_SENTENCE} Until then I had spent every holiday guarding the towels.`;

const { encodeFile, saveFile } = setUpMediaFiles();
let aiServer;
let controlServer;
let recording;

beforeAll(async () => {
  aiServer = await startAiServer();
  const app = express().use('/samples', createSampleRouter(aiServer));
  controlServer = await listenOnLoopback(app);
  const filePath = await encodeFile('upload.wav', getSpeechInput(10));
  recording = new Blob([await readFile(filePath)]);
});
afterAll(() => Promise.all([aiServer.close(), controlServer.close()]));

function fetchRecording(source, durationSec, kind = 'audio') {
  return fetchSampleRecording(controlServer.url, { source, durationSec, kind });
}

async function decodeBlob(blob) {
  const bytes = Buffer.from(await blob.arrayBuffer());
  return decodeAudio(await saveFile('response.webm', bytes));
}

async function transcribeBlob(blob) {
  const settings = getDevAiSettings({}, aiServer.baseUrl);
  const { flac } = await decodeBlob(blob);
  return (await createAiService(settings, console).transcribeAudio(flac)).text;
}

describe('createSampleRouter', () => {
  it.each(['audio', 'video'])(
    'cuts %s to the requested duration',
    async kind => {
      const { blob } = await fetchRecording({ sampleId: 'rushed' }, 25.3, kind);

      expect((await decodeBlob(blob)).durationSec).toBeCloseTo(25.3, 1);
    },
  );

  it.each(['audio', 'video'])(
    'registers the cut transcript of %s',
    async kind => {
      const { blob } = await fetchRecording({ sampleId: 'steady' }, 4, kind);

      expect(await transcribeBlob(blob)).toBe(FIRST_SENTENCE);
    },
  );

  it('cuts an uploaded transcript at the last spoken word', async () => {
    const source = { recording, transcript: TRANSCRIPT };

    const { blob } = await fetchRecording(source, 4);

    expect(await transcribeBlob(blob)).toBe(FIRST_SENTENCE);
  });

  it('keeps two transcripts of one uploaded recording apart', async () => {
    const first = await fetchRecording({ recording, transcript: 'one' }, 60);
    await fetchRecording({ recording, transcript: 'two' }, 60);

    expect(await transcribeBlob(first.blob)).toBe('one');
  });

  it('reports the duration of a source that is shorter than requested', async () => {
    const { durationSec } = await fetchRecording({ sampleId: 'steady' }, 180);

    expect(durationSec).toBe(120);
  });

  it('rejects an upload that is not media', async () => {
    const source = { recording: new Blob(['Notes']), transcript: 'Notes' };

    await expect(fetchRecording(source, 20)).rejects.toThrow(
      'The recording is damaged or has no audio track.',
    );
  });

  it('rejects an unknown sampleId', async () => {
    await expect(fetchRecording({ sampleId: 'other' }, 20)).rejects.toThrow(
      'Expected a known sampleId',
    );
  });
});
