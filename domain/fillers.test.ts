import {
  calculateFillersPerMinute,
  countFillers,
  findFillers,
} from './fillers';
import { tokeniseTranscript } from './words';

function findFillerWords(transcript, fillerLikeIndexes = []) {
  return findFillers(tokeniseTranscript(transcript), fillerLikeIndexes).map(
    occurrence => occurrence.word,
  );
}

describe('findFillers', () => {
  it.each([
    'um',
    'uh',
    'you know',
    'so',
    'basically',
    'actually',
    'I mean',
    'kind of',
    'sort of',
  ])('finds "%s"', filler => {
    expect(findFillerWords(`It was, ${filler}, fine.`)).toEqual([filler]);
  });

  it('returns the word indexes of each filler', () => {
    const tokens = tokeniseTranscript('Umm, it was, you know, fine.');

    expect(findFillers(tokens, [])).toEqual([
      { word: 'um', startIndex: 0, endIndex: 1 },
      { word: 'you know', startIndex: 3, endIndex: 5 },
    ]);
  });

  it.each([
    ['umm', 'um'],
    ['ummm', 'um'],
    ['uhm', 'um'],
    ['erm', 'um'],
    ['uhh', 'uh'],
    ['er', 'uh'],
    ['ER', 'uh'],
  ])('counts "%s" as "%s"', (spelling, expectedWord) => {
    expect(findFillerWords(`and ${spelling} then`)).toEqual([expectedWord]);
  });

  it.each([
    'uh-huh',
    'uh huh',
    'the so-called expert',
    'the so called expert',
    'an umbrella is also sober',
    'to err is human',
    'a nurse in the ER.',
    'I meant that you knew',
    'mankind of old',
  ])('finds nothing in "%s"', transcript => {
    expect(findFillerWords(transcript)).toEqual([]);
  });

  it('does not match a phrase across a sentence end', () => {
    expect(findFillerWords('I thank you. Know that.')).toEqual([]);
  });

  it('counts only the occurrences of "like" that are flagged', () => {
    const tokens = tokeniseTranscript('I like it, like, a lot');

    expect(findFillers(tokens, [3])).toEqual([
      { word: 'like', startIndex: 3, endIndex: 4 },
    ]);
  });

  it('ignores a flagged index whose word is not "like"', () => {
    expect(findFillerWords('I like it', [0, 7])).toEqual([]);
  });

  it('counts each repetition', () => {
    expect(findFillerWords('um um, um')).toEqual(['um', 'um', 'um']);
  });

  it.each([
    ['clean text', "Um, it's 3.5, you know, so I mean it."],
    ['curly quotes', '“Um,” it’s 3.5, ‘you know’, so I mean it.'],
    ['CRLF and a BOM', "\uFEFFUm, it's 3.5, you\r\nknow, so I\r\nmean it.\r\n"],
    ['capitals', "UM, IT'S 3.5, YOU KNOW, SO I MEAN IT."],
    ['ellipses', "Um…it's 3.5...you know... so I mean it…"],
    ['dashes', "Um—it's 3.5 – you know--so I mean it."],
    ['no punctuation', 'um its 3.5 you know so i mean it'],
    [
      'annotations',
      "[um, music] Um, it's 3.5, you [cough] know, so I mean it.",
    ],
  ])('finds the same fillers with %s', (_, transcript) => {
    expect(findFillers(tokeniseTranscript(transcript), [])).toEqual([
      { word: 'um', startIndex: 0, endIndex: 1 },
      { word: 'you know', startIndex: 3, endIndex: 5 },
      { word: 'so', startIndex: 5, endIndex: 6 },
      { word: 'I mean', startIndex: 6, endIndex: 8 },
    ]);
  });
});

describe('countFillers', () => {
  it('orders by count, then by the filler list', () => {
    const tokens = tokeniseTranscript('actually so uh so');

    expect(countFillers(findFillers(tokens, []))).toEqual([
      { word: 'so', count: 2 },
      { word: 'uh', count: 1 },
      { word: 'actually', count: 1 },
    ]);
  });
});

describe('calculateFillersPerMinute', () => {
  it('returns 3.2 for 5 fillers in 94 s', () => {
    expect(calculateFillersPerMinute(5, 94)).toBe(3.2);
  });
});
