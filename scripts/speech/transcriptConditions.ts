import { createHash } from 'node:crypto';

import { getFilledPause } from 'domain/fillers';
import { normaliseWord } from 'domain/words';

const WORD_ERROR_RATE = 0.08;
const REPETITION_LENGTHS = [3, 2, 1];

/** A transcript as a transcription service might return it, with the um and uh that it lacks. */
export interface TestTranscript {
  words: string[];
  /** For each missing um or uh, the number of `words` that precede it. */
  expectedIndexes: number[];
}

interface IndexedWord {
  text: string;
  verbatimIndex: number;
}

function removeRepetitions(words: IndexedWord[]): IndexedWord[] {
  const terms = words.map(({ text }) => normaliseWord(text));
  const getPhrase = (index: number, length: number) =>
    terms.slice(index, index + length).join(' ');
  const keptWords = [];
  let index = 0;
  while (index < words.length) {
    const repeatedLength = REPETITION_LENGTHS.find(
      length => getPhrase(index, length) === getPhrase(index + length, length),
    );
    if (!repeatedLength) {
      keptWords.push(...words.slice(index, index + 1));
    }
    index += repeatedLength ?? 1;
  }
  return keptWords;
}

function removeDisfluencies(verbatimWords: string[]): IndexedWord[] {
  const isFragment = (text: string) => /[-~][,.?!]*$/.test(text);
  return removeRepetitions(
    verbatimWords
      .map((text, verbatimIndex) => ({ text, verbatimIndex }))
      .filter(({ text }) => !getFilledPause(text) && !isFragment(text)),
  );
}

function createTestTranscript(
  verbatimWords: string[],
  keptWords: IndexedWord[],
): TestTranscript {
  return {
    words: keptWords.map(({ text }) => text),
    expectedIndexes: verbatimWords.flatMap((text, index) =>
      getFilledPause(text)
        ? keptWords.filter(word => word.verbatimIndex < index).length
        : [],
    ),
  };
}

/** Returns a uniformly distributed number from 0 to 1 that depends only on `key`. */
function hashToFraction(key: string): number {
  return createHash('sha256').update(key).digest().readUInt32BE() / 2 ** 32;
}

/** Removes um, uh, word fragments and immediate repetitions. */
export function createCleanedTranscript(
  verbatimWords: string[],
): TestTranscript {
  return createTestTranscript(verbatimWords, removeDisfluencies(verbatimWords));
}

/** Also deletes or replaces each remaining word with probability WORD_ERROR_RATE. */
export function createCorruptedTranscript(
  verbatimWords: string[],
  seed: string,
): TestTranscript {
  const cleanedWords = removeDisfluencies(verbatimWords);
  const corruptedWords = cleanedWords.flatMap((word, index) => {
    const fraction = hashToFraction(`${seed} ${index}`);
    if (fraction >= WORD_ERROR_RATE) {
      return [word];
    }
    const replacement =
      cleanedWords[
        Math.floor(
          hashToFraction(`${seed} ${index} replacement`) * cleanedWords.length,
        )
      ];
    return replacement && fraction < WORD_ERROR_RATE / 2
      ? [{ ...word, text: replacement.text }]
      : [];
  });
  return createTestTranscript(verbatimWords, corruptedWords);
}
