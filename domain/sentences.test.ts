import { splitSentences } from './sentences';
import { splitWords, tokeniseTranscript } from './words';

function getSentenceTexts(transcript, wordTimings = []) {
  const words = splitWords(transcript);
  return splitSentences(tokeniseTranscript(transcript), wordTimings).map(
    ({ startIndex, endIndex }) => words.slice(startIndex, endIndex).join(' '),
  );
}

/** `pausesSec` maps a word index to the silence before that word. */
function createWordTimings(wordCount, pausesSec) {
  let endSec = 0;
  return Array.from({ length: wordCount }, (_, index) => {
    const startSec = endSec + (pausesSec[index] ?? 0);
    endSec = startSec + 0.3;
    return { startSec, endSec };
  });
}

describe('splitSentences', () => {
  it('splits at full stops, question marks and exclamation marks', () => {
    expect(getSentenceTexts('Why? She said “go.” We did! The end')).toEqual([
      'Why?',
      'She said “go.”',
      'We did!',
      'The end',
    ]);
  });

  it('splits after a number at the end of a sentence', () => {
    expect(getSentenceTexts('It rose to 3.5. We won.')).toEqual([
      'It rose to 3.5.',
      'We won.',
    ]);
  });

  it.each([
    ['a decimal', 'It grew 3.5 times.'],
    ['a title', 'I met Dr. Shah and MRS. LEE.'],
    ['an initial', 'I read J. K. Rowling.'],
    ['an abbreviation', 'At 9 a.m. the U.S. Army left, e.g. by bus.'],
    ['an ellipsis', 'I was... Well… I was . . . late.'],
    ['a line break', 'I was\r\nlate.'],
  ])('does not split at %s', (_, transcript) => {
    expect(getSentenceTexts(transcript)).toHaveLength(1);
  });

  it('does not split a punctuated sentence at a pause', () => {
    const transcript = 'I rang all of them and said that I was sorry.';

    expect(
      getSentenceTexts(transcript, createWordTimings(11, { 5: 2 })),
    ).toEqual([transcript]);
  });

  it('splits unpunctuated text at pauses of 0.5 s', () => {
    const wordTimings = createWordTimings(14, { 5: 0.5, 9: 0.4 });

    expect(
      getSentenceTexts(
        'i sent the wrong list then i rang them all to say sorry myself',
        wordTimings,
      ),
    ).toEqual([
      'i sent the wrong list',
      'then i rang them all to say sorry myself',
    ]);
  });

  it('does not split off fewer than four words', () => {
    const wordTimings = createWordTimings(9, { 1: 2 });

    expect(
      getSentenceTexts('well i sent the wrong list to them all', wordTimings),
    ).toHaveLength(1);
  });

  it('splits a sentence of more than 45 words at its longest pause', () => {
    const tokens = tokeniseTranscript(`${'and '.repeat(45)}stop.`);

    expect(splitSentences(tokens, createWordTimings(46, { 22: 0.2 }))).toEqual([
      { startIndex: 0, endIndex: 22 },
      { startIndex: 22, endIndex: 46 },
    ]);
  });

  it('splits unpunctuated text by length without word timings', () => {
    expect(splitSentences(tokeniseTranscript('word '.repeat(40)), [])).toEqual([
      { startIndex: 0, endIndex: 20 },
      { startIndex: 20, endIndex: 40 },
    ]);
  });

  it('returns no sentences for no words', () => {
    expect(splitSentences([], [])).toEqual([]);
  });
});
