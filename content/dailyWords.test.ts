import dailyWords from 'content/dailyWords.json';
import { dailyWordSchema, type DailyWord } from 'domain/dailyContent';

const MAX_DEFINITION_LENGTH = 60;
const MAX_EXAMPLE_LENGTH = 90;

/** Returns the words of matching entries, so that a failed assertion lists them. */
function findWords(predicate: (entry: DailyWord) => boolean): string[] {
  return dailyWords.filter(predicate).map(({ word }) => word);
}

function splitIntoWords(text: string): string[] {
  return text.toLowerCase().split(/\P{Letter}+/u);
}

describe('schema', () => {
  test('every entry matches dailyWordSchema', () => {
    expect(
      findWords(entry => !dailyWordSchema.safeParse(entry).success),
    ).toEqual([]);
  });

  test('every word consists of lower-case letters only', () => {
    expect(
      findWords(({ word }) => !/^\p{Lowercase_Letter}+$/u.test(word)),
    ).toEqual([]);
  });
});

describe('lengths', () => {
  test(`definitions have at most ${MAX_DEFINITION_LENGTH} characters`, () => {
    expect(
      findWords(({ definition }) => definition.length > MAX_DEFINITION_LENGTH),
    ).toEqual([]);
  });

  test(`examples have at most ${MAX_EXAMPLE_LENGTH} characters`, () => {
    expect(
      findWords(({ example }) => example.length > MAX_EXAMPLE_LENGTH),
    ).toEqual([]);
  });
});

describe('uniqueness', () => {
  test.each(['word', 'definition', 'example'] as const)(
    'every %s is unique',
    field => {
      const values = dailyWords.map(entry => entry[field].toLowerCase());

      const duplicates = values.filter(
        (value, index) => values.indexOf(value) !== index,
      );

      expect(duplicates).toEqual([]);
    },
  );
});

describe('order', () => {
  test('words are not sorted alphabetically', () => {
    const words = dailyWords.map(({ word }) => word);

    expect(words).not.toEqual([...words].sort());
  });
});

describe('wording', () => {
  test('no definition contains its word', () => {
    expect(
      findWords(({ word, definition }) =>
        definition.toLowerCase().includes(word),
      ),
    ).toEqual([]);
  });

  test('every example contains its word, uninflected', () => {
    expect(
      findWords(({ word, example }) => !splitIntoWords(example).includes(word)),
    ).toEqual([]);
  });

  test('no example is enclosed in quotation marks', () => {
    expect(findWords(({ example }) => /^[“‘].*[”’]$/.test(example))).toEqual(
      [],
    );
  });

  test('no text contains an ASCII apostrophe or quotation mark', () => {
    expect(
      findWords(({ definition, example }) => /['"]/.test(definition + example)),
    ).toEqual([]);
  });
});
