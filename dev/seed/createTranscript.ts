import type { WordRange } from 'domain/feedback';
import { type Scenario, SCENARIOS } from 'domain/goal';

import { ANSWERS, CLOSING_SENTENCES } from './answers';
import type { Random } from './createRandom';

/** Inserted in this order, so five fillers are "um" three times and "you know" twice. */
const FILLER_SEQUENCE = [
  'um',
  'you know',
  'um',
  'you know',
  'um',
  'uh',
  'basically',
  'um',
  'I mean',
  'uh',
  'actually',
];

interface Sentence {
  /** A filler of two words is one item. */
  items: string[];
  isStrong: boolean;
}

function parseSentences(text: string): Sentence[] {
  return text
    .trim()
    .split(/\n\s*/)
    .map(line => ({
      items: line.replace('*', '').split(' '),
      isStrong: line.startsWith('*'),
    }));
}

function selectSentences(scenario: Scenario, wordCount: number): Sentence[] {
  const scenarios = new Set([scenario, ...SCENARIOS]);
  const selected = [];
  let remainingCount = wordCount;
  for (const sentence of [...scenarios].flatMap(name =>
    parseSentences(ANSWERS[name]),
  )) {
    if (sentence.items.length > remainingCount) {
      break;
    }
    selected.push(sentence);
    remainingCount -= sentence.items.length;
  }
  for (const sentence of parseSentences(CLOSING_SENTENCES)) {
    if (sentence.items.length <= remainingCount) {
      selected.push(sentence);
      remainingCount -= sentence.items.length;
    }
  }
  // A short answer can end before its first strong sentence.
  const lastSentence = selected.at(-1);
  if (lastSentence && !selected.some(sentence => sentence.isStrong)) {
    lastSentence.isStrong = true;
  }
  return selected;
}

function countWords(items: string[]): number {
  return items.flatMap(item => item.split(' ')).length;
}

/** Returns a transcript of exactly `wordCount` words, with `fillerTotal` fillers outside its strong lines. */
export function createTranscript(
  {
    scenario,
    wordCount,
    fillerTotal,
  }: { scenario: Scenario; wordCount: number; fillerTotal: number },
  random: Random,
): { transcript: string; strongLineRanges: WordRange[] } {
  const fillers = Array.from({ length: fillerTotal }).flatMap(
    (_, index) => FILLER_SEQUENCE[index % FILLER_SEQUENCE.length] ?? [],
  );
  const sentences = selectSentences(scenario, wordCount - countWords(fillers));
  for (const filler of fillers) {
    const { items } = random.pickItem(
      sentences.filter(
        sentence => !sentence.isStrong && sentence.items.length > 3,
      ),
    );
    items.splice(random.getInteger(1, items.length - 1), 0, `${filler},`);
  }

  const strongLineRanges = [];
  let startIndex = 0;
  for (const { items, isStrong } of sentences) {
    const endIndex = startIndex + countWords(items);
    if (isStrong) {
      strongLineRanges.push({ startIndex, endIndex });
    }
    startIndex = endIndex;
  }
  return {
    transcript: sentences.flatMap(({ items }) => items).join(' '),
    strongLineRanges,
  };
}
