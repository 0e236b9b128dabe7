import dailyInsights from 'content/dailyInsights.json';
import { dailyInsightSchema } from 'domain/dailyContent';

const MAX_TEXT_LENGTH = 140;
const MAX_JACCARD_SIMILARITY = 0.5;

const texts = dailyInsights.map(({ text }) => text);

function getWordSet(text: string): Set<string> {
  return new Set(text.toLowerCase().match(/[\p{Letter}’]+/gu));
}

/** Returns the size of the intersection of `first` and `second` divided by the size of their union. */
function getJaccardSimilarity(first: Set<string>, second: Set<string>): number {
  const intersectionSize = [...first].filter(word => second.has(word)).length;
  return intersectionSize / (first.size + second.size - intersectionSize);
}

describe('schema', () => {
  test('every entry matches dailyInsightSchema', () => {
    const invalidEntries = dailyInsights.filter(
      entry => !dailyInsightSchema.safeParse(entry).success,
    );

    expect(invalidEntries).toEqual([]);
  });
});

describe('lengths', () => {
  test(`texts have at most ${MAX_TEXT_LENGTH} characters`, () => {
    expect(texts.filter(text => text.length > MAX_TEXT_LENGTH)).toEqual([]);
  });
});

describe('uniqueness', () => {
  test('every text is unique', () => {
    const duplicates = texts.filter(
      (text, index) => texts.indexOf(text) !== index,
    );

    expect(duplicates).toEqual([]);
  });

  test(`no two texts have a Jaccard similarity above ${MAX_JACCARD_SIMILARITY}`, () => {
    const entries = texts.map(text => ({ text, words: getWordSet(text) }));

    const similarPairs = entries.flatMap((first, index) =>
      entries
        .slice(index + 1)
        .filter(
          second =>
            getJaccardSimilarity(first.words, second.words) >
            MAX_JACCARD_SIMILARITY,
        )
        .map(second => [first.text, second.text]),
    );

    expect(similarPairs).toEqual([]);
  });
});

describe('wording', () => {
  test('no text contains an ASCII apostrophe or quotation mark', () => {
    expect(texts.filter(text => /['"]/.test(text))).toEqual([]);
  });
});
