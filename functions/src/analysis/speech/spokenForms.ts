import anyAscii from 'any-ascii';
import { toCardinal, toOrdinal } from 'n2words/en-US';

/** A longer number is an identifier, which is read digit by digit. */
const MAX_CARDINAL_DIGIT_COUNT = 12;
const MAX_COMBINATION_COUNT = 8;

const CURRENCY_NAMES: Record<string, string> = {
  $: 'dollars',
  '£': 'pounds',
  '€': 'euros',
  '¥': 'yen',
  '₹': 'rupees',
};

const SCALE_WORD_PATTERN = /^(thousand|million|billion|trillion)\b/i;
/** A whole amount and a fraction other than .00, without a suffix such as the m of "1.25m". */
const PRICE_PATTERN = /^\W*(\d{1,12})\.(?!00)(\d\d)\W*$/;

const ABBREVIATION_READINGS = new Map([
  ['%', ['percent']],
  ['&', ['and']],
  ['+', ['plus']],
  ['@', ['at']],
  ['bn', ['billion']],
  ['deg', ['degrees']],
  ['k', ['k', 'thousand']],
  ['kg', ['kilograms', 'kilos']],
  ['km', ['kilometers', 'k']],
  ['m', ['m', 'million', 'meters']],
  ['vs', ['versus']],
]);

/** An ordinal or a decade, a number, a run of letters or a symbol that is spoken. */
const PART_PATTERN =
  /\d+(?:st|nd|rd|th|'?s)\b|\d+(?:\.\d+)?|[a-z]+(?:'[a-z]+)*|[%&+@]/g;

/** Joins one alternative of each part, in the first MAX_COMBINATION_COUNT possible ways. */
export function combineAlternatives(parts: readonly string[][]): string[] {
  let combinations = [''];
  for (const alternatives of parts) {
    combinations = combinations
      .flatMap(prefix => alternatives.map(text => `${prefix} ${text}`.trim()))
      .slice(0, MAX_COMBINATION_COUNT);
  }
  return combinations.filter(text => text !== '');
}

function spellDigits(digits: string): string {
  return Array.from(digits, digit => toCardinal(digit)).join(' ');
}

function spellInteger(digits: string): string[] {
  if (/^0\d/.test(digits) || digits.length > MAX_CARDINAL_DIGIT_COUNT) {
    return [spellDigits(digits).replaceAll('zero', 'oh'), spellDigits(digits)];
  }
  const readings = [
    toCardinal(digits),
    toCardinal(digits, { and: true }).replace(/^one /, 'a '),
  ];
  if (digits.endsWith('00')) {
    readings.push(toCardinal(digits, { hundredPairing: true }));
  }
  // Years and prices: "nineteen ninety-nine", "two fifty".
  if (/^\d{1,2}(?!00)\d\d$/.test(digits)) {
    readings.push(
      `${toCardinal(digits.slice(0, -2))} ${spellInteger(digits.slice(-2))[0]}`,
    );
  }
  return [...new Set([...readings, spellDigits(digits)])];
}

function spellPart(part: string): string[] {
  const [, digits, suffix = ''] = /^(\d+)(.*)$/.exec(part) ?? [];
  if (digits === undefined) {
    return ABBREVIATION_READINGS.get(part) ?? [part];
  }
  const readings = spellInteger(digits);
  if (suffix.startsWith('.')) {
    const decimals = suffix.slice(1);
    const cents =
      Number(decimals) === 0 ? [''] : spellInteger(decimals).slice(0, 1);
    return combineAlternatives([
      readings,
      [`point ${spellDigits(decimals)}`, ...cents],
    ]);
  }
  if (suffix.endsWith('s')) {
    return readings.map(reading => `${reading.replace(/y$/, 'ie')}s`);
  }
  const isOrdinal =
    suffix !== '' &&
    Number(digits) > 0 &&
    digits.length <= MAX_CARDINAL_DIGIT_COUNT;
  return isOrdinal ? [toOrdinal(digits)] : readings;
}

function findCurrencySymbol(word: string): string {
  return /\p{Sc}/u.exec(word)?.[0] ?? '';
}

/** Returns the readings of a price that name the currency before the fraction, or the fraction's unit. */
function spellPrice(text: string, currencyName: string): string[] {
  const [, wholeDigits, fractionDigits] = PRICE_PATTERN.exec(text) ?? [];
  if (!wholeDigits || !fractionDigits) {
    return [];
  }
  const whole = `${toCardinal(Number(wholeDigits))} ${currencyName}`;
  const fraction = toCardinal(Number(fractionDigits));
  const fractionUnit = currencyName === 'pounds' ? 'pence' : 'cents';
  return Number(wholeDigits) === 0
    ? [`${fraction} ${fractionUnit}`]
    : [`${whole} ${fraction}`, `${whole} and ${fraction} ${fractionUnit}`];
}

/** The currency of "$5 million" is said after the scale word, so that word becomes "$million". */
export function copyCurrencyToScaleWords(words: readonly string[]): string[] {
  return words.map((word, index) =>
    SCALE_WORD_PATTERN.test(word)
      ? findCurrencySymbol(words[index - 1] ?? '') + word
      : word,
  );
}

/**
 * Returns the ways to say a transcript word, each as lower-case ASCII words separated by
 * spaces: "$5" gives "five dollars" and "five". A word with nothing to say gives none.
 */
export function getSpokenForms(word: string): string[] {
  const currencyName = CURRENCY_NAMES[findCurrencySymbol(word)];
  const text = anyAscii(
    word.replace(/[\p{Sc}\p{Sk}\p{So}]/gu, symbol =>
      symbol === '°' ? ' deg ' : '',
    ),
  )
    .toLowerCase()
    // Thousands separators and the minutes of "9:00" are not spoken.
    .replace(/(?<=\d)(,(?=\d{3})|:00)/g, '');
  const parts = (text.match(PART_PATTERN) ?? []).map(spellPart);
  const forms = currencyName
    ? [
        ...combineAlternatives([...parts, [currencyName, '']]),
        ...spellPrice(text, currencyName),
      ]
    : combineAlternatives(parts);
  return forms.map(form => form.replaceAll('-', ' '));
}
