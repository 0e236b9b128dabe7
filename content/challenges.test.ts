import challenges from 'content/challenges.json';
import { challengeSchema } from 'domain/challenge';
import { SCENARIOS, SKILLS } from 'domain/goal';

type CatalogueEntry = (typeof challenges)[number];

const DIFFICULTIES = [1, 2, 3, 4, 5];
const VARIANTS = ['a', 'b', 'c'];
const MAX_TITLE_LENGTH = 20;
const MAX_TITLE_LINE_LENGTH = 12;
const MAX_PROMPT_LENGTH = 190;
const MAX_HINT_LENGTH = 60;
const GENDERED_WORD_PATTERN =
  /\b(he|she|him|his|hers?|m[ae]n|wom[ae]n|boyfriend|girlfriend|husband|wife)\b/i;
const SLOW_DELIVERY_PATTERN = /slowly|slow right down|long(er)? pauses?/i;

/** Returns the ids of matching entries, so that a failed assertion lists them. */
function findIds(predicate: (entry: CatalogueEntry) => boolean): string[] {
  return challenges.filter(predicate).map(({ id }) => id);
}

function findDuplicates(texts: string[]): string[] {
  return texts
    .map(text => text.toLowerCase())
    .filter((text, index, allTexts) => allTexts.indexOf(text) !== index);
}

function getHints({ hints }: CatalogueEntry): string[] {
  return [hints.opening, hints.body, hints.close];
}

function getTexts(entry: CatalogueEntry): string[] {
  return [entry.title, entry.prompt, ...getHints(entry)];
}

function fitsTwoLines(title: string): boolean {
  const words = title.split(' ');

  return words.some((_word, breakIndex) => {
    const lines = [words.slice(0, breakIndex), words.slice(breakIndex)];
    return lines.every(line => line.join(' ').length <= MAX_TITLE_LINE_LENGTH);
  });
}

describe('schema', () => {
  test('every entry matches challengeSchema', () => {
    expect(findIds(entry => !challengeSchema.safeParse(entry).success)).toEqual(
      [],
    );
  });

  test('every id starts with the scenario, skill and difficulty of its entry', () => {
    const mismatchedIds = findIds(
      ({ id, scenario, skill, difficulty }) =>
        !id.startsWith(`${scenario}-${skill}-${difficulty}-`),
    );

    expect(mismatchedIds).toEqual([]);
  });
});

describe('coverage', () => {
  test('the catalogue has 375 entries', () => {
    expect(challenges).toHaveLength(375);
  });

  test.each(SCENARIOS)(
    '%s has variants a, b and c for every skill and difficulty',
    scenario => {
      const expectedIds = SKILLS.flatMap(skill =>
        DIFFICULTIES.flatMap(difficulty =>
          VARIANTS.map(
            variant => `${scenario}-${skill}-${difficulty}-${variant}`,
          ),
        ),
      );

      const actualIds = findIds(entry => entry.scenario === scenario);

      expect(actualIds.sort()).toEqual(expectedIds.sort());
    },
  );

  test('exactly the c variants are proOnly', () => {
    expect(findIds(({ proOnly }) => proOnly)).toEqual(
      findIds(({ id }) => id.endsWith('-c')),
    );
  });

  test.each([
    'About yourself',
    'Why this role?',
    'Greatest strength',
    'Greatest weakness',
    'So, what do you do?',
    'Ask them out',
    'Your channel intro',
    'An honest review',
    'The lift pitch',
    'Sell a pencil',
    'You and the host',
    'Raise a toast',
  ])('the classic challenge "%s" is free', title => {
    expect(challenges.find(entry => entry.title === title)).toMatchObject({
      proOnly: false,
    });
  });
});

describe('lengths', () => {
  test(`titles have at most ${MAX_TITLE_LENGTH} characters`, () => {
    expect(findIds(({ title }) => title.length > MAX_TITLE_LENGTH)).toEqual([]);
  });

  test(`titles wrap into at most two lines of ${MAX_TITLE_LINE_LENGTH} characters`, () => {
    expect(findIds(({ title }) => !fitsTwoLines(title))).toEqual([]);
  });

  test(`prompts have at most ${MAX_PROMPT_LENGTH} characters`, () => {
    expect(findIds(({ prompt }) => prompt.length > MAX_PROMPT_LENGTH)).toEqual(
      [],
    );
  });

  test(`hints have at most ${MAX_HINT_LENGTH} characters`, () => {
    const hints = challenges.flatMap(getHints);

    expect(hints.filter(hint => hint.length > MAX_HINT_LENGTH)).toEqual([]);
  });
});

describe('uniqueness', () => {
  test.each(['id', 'title', 'prompt'] as const)('every %s is unique', field => {
    expect(findDuplicates(challenges.map(entry => entry[field]))).toEqual([]);
  });

  test('every hint is unique', () => {
    expect(findDuplicates(challenges.flatMap(getHints))).toEqual([]);
  });
});

describe('wording', () => {
  const texts = challenges.flatMap(getTexts);

  test('no text contains an ASCII apostrophe or quotation mark', () => {
    expect(texts.filter(text => /['"]/.test(text))).toEqual([]);
  });

  test('no pace challenge asks for a delivery that lowers the pace score', () => {
    const slowIds = findIds(
      ({ skill, prompt }) =>
        skill === 'pace' && SLOW_DELIVERY_PATTERN.test(prompt),
    );

    expect(slowIds).toEqual([]);
  });

  test('no text contains a gendered pronoun or noun', () => {
    expect(texts.filter(text => GENDERED_WORD_PATTERN.test(text))).toEqual([]);
  });
});
