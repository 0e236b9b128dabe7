import type { WordRange, WordTiming } from 'domain/feedback';
import { findFillers, getFilledPause } from 'domain/fillers';
import { splitSentences } from 'domain/sentences';
import { type Token, tokeniseTranscript } from 'domain/words';

import type { AlignedWord } from './speech/SpeechAnalyser';

export interface Sentence extends WordRange {
  /** An exact substring of the transcription, without an um or uh at either end. */
  quotation: string;
  quotationRange: WordRange;
}

/** A transcription with its restored words. Every word index refers to `tokens`. */
export interface Transcript {
  text: string;
  tokens: Token[];
  /** Empty when alignment failed. */
  wordTimings: WordTiming[];
  sentences: Sentence[];
}

/** A token of the transcription, with its index after the restored words are inserted. */
interface TranscribedWord extends Token {
  wordIndex: number;
}

function insertRestoredWords(
  transcription: string,
  transcribedWords: TranscribedWord[],
  alignedWords: AlignedWord[],
): string {
  // Inserting from the end keeps the earlier offsets valid.
  return alignedWords.reduceRight((text, word, index) => {
    if (!word.isRestored) {
      return text;
    }
    const offset =
      transcribedWords.find(({ wordIndex }) => wordIndex > index)?.offset ??
      transcription.length;
    const before = text.slice(0, offset).replace(/\S$/, '$& ');
    return `${before}${word.text} ${text.slice(offset).trimStart()}`;
  }, transcription);
}

function quoteWords(
  transcription: string,
  words: TranscribedWord[],
): Pick<Sentence, 'quotation' | 'quotationRange'> {
  const filledPauseIndexes = findFillers(words, [])
    .filter(filler => getFilledPause(filler.word))
    .map(filler => filler.startIndex);
  const isLexical = (_: Token, index: number) =>
    !filledPauseIndexes.includes(index);
  const first = words.find(isLexical) ?? words[0];
  const last = words.findLast(isLexical) ?? first;
  if (!first || !last) {
    throw new Error('words must not be empty');
  }
  return {
    quotation: transcription.slice(
      first.offset,
      last.offset + last.text.length,
    ),
    quotationRange: {
      startIndex: first.wordIndex,
      endIndex: last.wordIndex + 1,
    },
  };
}

/** `alignedWords` is the alignment of `splitWords(transcription)`, or empty if that failed. */
export function buildTranscript(
  transcription: string,
  alignedWords: AlignedWord[],
): Transcript {
  const wordIndexes = alignedWords.flatMap((word, index) =>
    word.isRestored ? [] : [index],
  );
  const words = tokeniseTranscript(transcription).map((token, index) => ({
    ...token,
    wordIndex: wordIndexes[index] ?? index,
  }));
  const text = insertRestoredWords(transcription, words, alignedWords).trim();
  const tokens = tokeniseTranscript(text);

  /** A word restored between two sentences belongs to the second. */
  function mapBoundary(index: number): number {
    const previousIndex = words[index - 1]?.wordIndex ?? -1;
    return index === words.length ? tokens.length : previousIndex + 1;
  }

  const sentenceRanges = splitSentences(
    words,
    alignedWords.filter(word => !word.isRestored),
  );
  return {
    text,
    tokens,
    wordTimings: alignedWords.map(word => ({
      text: word.text,
      startSec: word.startSec,
      endSec: word.endSec,
    })),
    sentences: sentenceRanges.map(({ startIndex, endIndex }) => ({
      startIndex: mapBoundary(startIndex),
      endIndex: mapBoundary(endIndex),
      ...quoteWords(transcription, words.slice(startIndex, endIndex)),
    })),
  };
}

/** Returns the word index of each "like". The scoring model refers to positions in this array. */
export function findLikeIndexes({ tokens }: Transcript): number[] {
  return tokens.flatMap(({ term }, index) => (term === 'like' ? [index] : []));
}
