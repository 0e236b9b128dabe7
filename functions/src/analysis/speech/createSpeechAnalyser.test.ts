import { loadSampleSpeech } from 'dev/speech/loadSampleSpeech';

import { createSpeechAnalyser } from './createSpeechAnalyser';

const workerPath = require.resolve('dev/speech/faultySpeechWorker');

describe('createSpeechAnalyser', () => {
  let speech;
  let analyser;

  beforeAll(async () => {
    speech = await loadSampleSpeech('steady', 10);
  });
  afterEach(() => analyser.close());

  it('returns pitch without word timings when the alignment thread crashes', async () => {
    analyser = createSpeechAnalyser({ workerPath });

    const measures = await analyser.measureSpeech({
      ...speech,
      words: ['crash'],
    });

    expect(measures).toMatchObject({
      alignedWords: null,
      pitchSdSemitones: expect.any(Number),
    });
  });

  it('aligns the next recording after a crash', async () => {
    analyser = createSpeechAnalyser({ workerPath });
    await analyser.measureSpeech({ ...speech, words: ['crash'] });

    const { alignedWords } = await analyser.measureSpeech(speech);

    expect(alignedWords.map(word => word.text)).toEqual(speech.words);
  });

  it('returns no word timings when timeoutMs elapses', async () => {
    analyser = createSpeechAnalyser({ workerPath, timeoutMs: 2000 });

    const { alignedWords } = await analyser.measureSpeech({
      ...speech,
      words: ['hang'],
    });

    expect(alignedWords).toBeNull();
  });
});
