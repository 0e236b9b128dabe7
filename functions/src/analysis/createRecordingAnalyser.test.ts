import { logger } from 'firebase-functions/logger';

import { cutSample } from 'dev/samples/cutSample';
import { cutTranscript, getSamplePaths, loadSample } from 'dev/samples/sample';
import { getDevAiSettings } from 'dev/servers/ai/aiSettings';
import { startAiServer } from 'dev/servers/ai/startAiServer';
import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';
import { CHALLENGE, DAILY_WORD } from 'dev/testing/analysis/answers';
import {
  getGeneratorInput,
  getSpeechInput,
  setUpMediaFiles,
} from 'dev/testing/analysis/setUpMediaFiles';
import { getPaceBand } from 'domain/pace';

import { createAiService } from './ai/createAiService';
import { createRecordingAnalyser } from './createRecordingAnalyser';

const SAMPLE = loadSample('steady');
const UNALIGNED_SPEECH = {
  alignedWords: null,
  pauses: [],
  pitchSdSemitones: null,
  waveformPeaks: [],
};

const { encodeFile, saveFile } = setUpMediaFiles();
const speechAnalyser = createSourceSpeechAnalyser();
let aiServer;
let speechPath;

beforeAll(async () => {
  aiServer = await startAiServer();
  speechPath = await encodeFile('speech.m4a', getSpeechInput(20));
});
beforeEach(async () => {
  jest.spyOn(logger, 'warn').mockImplementation();
  aiServer.reset();
  await aiServer.registerTranscript(speechPath, cutTranscript(SAMPLE, 20));
});
afterEach(() => {
  jest.useRealTimers();
});
afterAll(() => Promise.all([aiServer.close(), speechAnalyser.close()]));

function createAnalyser(overrides) {
  const settings = getDevAiSettings({}, aiServer.baseUrl);
  return createRecordingAnalyser({
    aiService: createAiService(settings, { warn: jest.fn() }),
    speechAnalyser: { measureSpeech: async () => UNALIGNED_SPEECH },
    ...overrides,
  });
}

function analyseFile(filePath, analyser = createAnalyser()) {
  return analyser.analyseRecording({
    sessionId: 'session-1',
    filePath,
    challenge: CHALLENGE,
    dailyWord: DAILY_WORD,
  });
}

describe('analyseRecording', () => {
  it('acceptance check 6: 240 words in 120 s with 3 um and 2 you know give 120 wpm, band good and 5 fillers', async () => {
    const { audioPath } = getSamplePaths('steady');
    await aiServer.registerTranscript(audioPath, SAMPLE.transcript);

    const { feedback } = await analyseFile(
      audioPath,
      createAnalyser({ speechAnalyser }),
    );

    expect(feedback).toMatchObject({
      wordCount: 240,
      wpm: 120,
      fillerTotal: 5,
      fillers: [
        { word: 'um', count: 3 },
        { word: 'you know', count: 2 },
      ],
    });
    expect(getPaceBand(feedback.wpm)).toBe('good');
    expect(feedback.wordTimings).toHaveLength(240);
  }, 150_000);

  it('counts an um that is in the audio and not in the transcription', async () => {
    const options = { durationSec: 20, kind: 'audio' };
    const { bytes } = await cutSample(
      loadSample('hesitant'),
      options,
      aiServer,
    );
    const filePath = await saveFile('hesitant.webm', bytes);

    const { feedback } = await analyseFile(
      filePath,
      createAnalyser({ speechAnalyser }),
    );

    expect(feedback.transcript).toContain('talk about is um my garden');
    expect(feedback.fillers).toContainEqual({ word: 'um', count: 2 });
  });

  it('returns feedback without times when alignment fails', async () => {
    expect((await analyseFile(speechPath)).feedback).toMatchObject({
      wordCount: 43,
      wordTimings: [],
      paceSamples: [],
      tip: { startSec: null },
    });
  });

  it('rejects silence without a request to the AI service', async () => {
    const input = getGeneratorInput('anullsrc', 20);

    const result = await analyseFile(await encodeFile('silence.m4a', input));

    expect(result).toMatchObject({
      reason: 'no_speech',
      wasTranscribed: false,
    });
    expect(aiServer.getRequestCounts().transcription).toBe(0);
  });

  it('rejects a transcription of nine words', async () => {
    const transcription = `[Music] ${'word '.repeat(9)}`;
    await aiServer.registerTranscript(speechPath, transcription);

    expect(await analyseFile(speechPath)).toEqual({
      status: 'failed',
      reason: 'no_speech',
      wasTranscribed: true,
    });
  });

  it('scores a transcription of ten words', async () => {
    await aiServer.registerTranscript(speechPath, 'word '.repeat(10));

    expect((await analyseFile(speechPath)).status).toBe('scored');
  });

  it('rejects a file that is not media', async () => {
    expect(await analyseFile(await saveFile('notes.m4a', 'Notes'))).toEqual({
      status: 'failed',
      reason: 'invalid_media',
      wasTranscribed: false,
    });
  });

  it('gives no score to a repetition loop of 300 words in 20 s', async () => {
    await aiServer.registerTranscript(speechPath, 'again '.repeat(300));

    expect((await analyseFile(speechPath)).reason).toBe('scoring_failed');
  });

  it('counts a repetition loop as a transcription', async () => {
    await aiServer.registerTranscript(speechPath, 'again '.repeat(5000));

    expect((await analyseFile(speechPath)).wasTranscribed).toBe(true);
  });

  it('scores speech at 450 wpm', async () => {
    await aiServer.registerTranscript(speechPath, 'faster '.repeat(150));

    expect((await analyseFile(speechPath)).status).toBe('scored');
  });

  it.each([
    ['transcription', 'server_error', 'ai_unavailable', false],
    ['scoring', 'invalid_json', 'scoring_failed', true],
  ])(
    'returns no score when %s fails with %s',
    async (endpoint, failure, reason, wasTranscribed) => {
      aiServer.configure({ [endpoint]: { failure } });

      expect(await analyseFile(speechPath)).toEqual({
        status: 'failed',
        reason,
        wasTranscribed,
      });
    },
  );

  it('returns ai_unavailable after 150 s although the AI client is still waiting', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick'] });
    const aiService = {
      transcribeAudio: () =>
        new Promise(() => jest.advanceTimersByTime(150_000)),
    };

    const result = await analyseFile(speechPath, createAnalyser({ aiService }));

    expect(result.reason).toBe('ai_unavailable');
  });

  it('scores more concurrent recordings than it decodes at once', async () => {
    const analyser = createAnalyser();

    const results = await Promise.all(
      Array.from({ length: 10 }, () => analyseFile(speechPath, analyser)),
    );

    expect(results.map(({ status }) => status)).toEqual(
      Array(10).fill('scored'),
    );
  });
});
