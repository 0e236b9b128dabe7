import fc from 'fast-check';

import { normaliseWord, splitWords, tokeniseTranscript } from './words';

describe('splitWords', () => {
  it('keeps the spelling and punctuation of each word', () => {
    expect(splitWords('“Well,” she said. Don’t!')).toEqual([
      '“Well,”',
      'she',
      'said.',
      'Don’t!',
    ]);
  });

  it.each([
    ['a byte order mark', '\uFEFFone two three'],
    ['CRLF line endings', 'one\r\ntwo\r\n\r\nthree\r\n'],
    ['tabs and non-breaking spaces', ' one\ttwo\u00A0three '],
    ['punctuation between spaces', '- one — two ... three ♪'],
  ])('ignores %s', (_, transcript) => {
    expect(splitWords(transcript)).toEqual(['one', 'two', 'three']);
  });

  it.each([
    ['well—um', ['well—', 'um']],
    ['well–um', ['well–', 'um']],
    ['well--um', ['well--', 'um']],
    ['well…um', ['well…', 'um']],
    ['well...um', ['well...', 'um']],
    ['well..um', ['well..', 'um']],
    ['so,um', ['so,', 'um']],
    ['was—10', ['was—', '10']],
    ['done.Then', ['done.', 'Then']],
  ])('splits %s, which has no space', (transcript, expectedWords) => {
    expect(splitWords(transcript)).toEqual(expectedWords);
  });

  it.each([
    '3.5%',
    '£1,250.50',
    '9:30',
    '10–15',
    'p.m.',
    'U.S.A.',
    'Ph.D.',
    'Node.js',
    'R&D',
    'so-called',
    'uh\u2011huh',
    'o’clock',
    'Zoë',
    'cafe\u0301s',
    'basi\u00ADcally',
  ])('keeps %s as one word', word => {
    expect(splitWords(`say ${word} again`)).toEqual(['say', word, 'again']);
  });

  it('omits non-speech annotations', () => {
    expect(splitWords('[Music] Hello (laughs) there')).toEqual([
      'Hello',
      'there',
    ]);
  });

  it('returns no words for an empty transcript', () => {
    expect(splitWords('')).toEqual([]);
  });
});

describe('normaliseWord', () => {
  it.each([
    ['“Umm,”', 'umm'],
    ['DON’T', "don't"],
    ['cliché…', 'cliche'],
    ['uh\u2011huh', 'uh-huh'],
    ['basi\u00ADcally', 'basically'],
  ])('normalises %s to %s', (word, expectedTerm) => {
    expect(normaliseWord(word)).toBe(expectedTerm);
  });
});

describe('tokeniseTranscript', () => {
  it('includes punctuation between spaces in the separator', () => {
    expect(tokeniseTranscript('Yes . “No”')[0].separator).toBe(' . “');
  });

  it('returns the offset of each word in any transcript', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), transcript => {
        for (const { text, offset } of tokeniseTranscript(transcript)) {
          expect(transcript.slice(offset, offset + text.length)).toBe(text);
        }
      }),
      { seed: 1 },
    );
  });
});
