import { loadSample } from 'dev/samples/sample';
import { createSourceSpeechAnalyser } from 'dev/speech/createSourceSpeechAnalyser';
import { loadSampleSpeech } from 'dev/speech/loadSampleSpeech';
import { concatenateSignals, createSilence } from 'dev/speech/signals';

// The aligner is an ES module with WebAssembly, so it runs on its worker thread, outside Jest.
const analyser = createSourceSpeechAnalyser();
afterAll(() => analyser.close());

async function alignWords(input) {
  return (await analyser.measureSpeech(input)).alignedWords;
}

function formatWords(alignedWords) {
  return alignedWords
    .map(({ text, isRestored }) => (isRestored ? `[${text}]` : text))
    .join(' ');
}

describe('alignWords', () => {
  let hesitant;
  let steady;

  beforeAll(async () => {
    hesitant = await loadSampleSpeech('hesitant', 12);
    steady = await loadSampleSpeech('steady', 20);
  });

  it('ends each word within 0.2 s of its synthesised time', async () => {
    const { wordEndTimesSec } = loadSample('steady');

    const alignedWords = await alignWords(steady);

    expect(
      alignedWords.filter(
        (word, index) => Math.abs(word.endSec - wordEndTimesSec[index]) > 0.2,
      ),
    ).toEqual([]);
  });

  it.each([1, 0.01])(
    'restores only the um that the transcript lacks at gain %d',
    async gain => {
      const samples = hesitant.samples.map(sample => sample * gain);

      const alignedWords = await alignWords({ ...hesitant, samples });

      expect(formatWords(alignedWords)).toMatch(
        /^Um, so, I guess the thing I wanted to talk about is \[um\] my garden/,
      );
    },
  );

  it('adds nothing to fast speech without filled pauses', async () => {
    const rushed = await loadSampleSpeech('rushed', 180);

    expect(formatWords(await alignWords(rushed))).toBe(rushed.words.join(' '));
  });

  it('does not report words that the transcript lacks as filled pauses', async () => {
    const words = steady.words.filter((_, index) => index % 10 !== 5);

    expect(formatWords(await alignWords({ ...steady, words }))).toBe(
      words.join(' '),
    );
  });

  it('times a word after 30 s of silence', async () => {
    const samples = concatenateSignals(createSilence(30), steady.samples);

    const [firstWord] = await alignWords({ ...steady, samples });

    expect(firstWord.startSec).toBeCloseTo(30, 0);
  });

  it.each([
    '£1,250.50',
    '15%',
    '1999',
    'Nguyễn',
    'KPIs',
    '你好',
    'great🎉',
    '<s>(2)',
  ])('keeps the spelling of %s', async word => {
    const words = steady.words.with(5, word);

    expect(formatWords(await alignWords({ ...steady, words }))).toBe(
      words.join(' '),
    );
  });

  it('returns null for the transcript of another recording', async () => {
    const { words } = await loadSampleSpeech('confident', 20);

    expect(await alignWords({ ...steady, words })).toBeNull();
  });

  it.each([0, 3, 50_000])(
    'returns null for %d words in 20 s of speech',
    async wordCount => {
      const words = Array(wordCount).fill('thanks');

      expect(await alignWords({ ...steady, words })).toBeNull();
    },
  );

  it.each([0, 20])('returns null for %d s of silence', async durationSec => {
    expect(
      await alignWords({ ...steady, samples: createSilence(durationSec) }),
    ).toBeNull();
  });
});
