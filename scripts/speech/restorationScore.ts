import { sum } from 'simple-statistics';

import type { AlignedWord } from 'functions/src/analysis/speech/SpeechAnalyser';

const TOLERANCE_WORD_COUNT = 1;

export interface RestorationCounts {
  expectedCount: number;
  restoredCount: number;
  correctCount: number;
}

/** Returns whether each of `indexes`, in order, is within the tolerance of an expected index that is still unmatched. */
export function matchIndexes(
  indexes: readonly number[],
  expectedIndexes: readonly number[],
): boolean[] {
  const unmatchedIndexes = [...expectedIndexes];
  return indexes.map(index => {
    const matchPosition = unmatchedIndexes.findIndex(
      expectedIndex => Math.abs(expectedIndex - index) <= TOLERANCE_WORD_COUNT,
    );
    if (matchPosition === -1) {
      return false;
    }
    unmatchedIndexes.splice(matchPosition, 1);
    return true;
  });
}

export function countRestorations(
  alignedWords: readonly AlignedWord[],
  expectedIndexes: readonly number[],
): RestorationCounts {
  const restoredIndexes = alignedWords
    .flatMap((word, index) => (word.isRestored ? index : []))
    // Expected indexes count transcript words only.
    .map((index, earlierRestoredCount) => index - earlierRestoredCount);
  return {
    expectedCount: expectedIndexes.length,
    restoredCount: restoredIndexes.length,
    correctCount: matchIndexes(restoredIndexes, expectedIndexes).filter(Boolean)
      .length,
  };
}

/** Formats precision, recall and F1 over the summed counts of all clips. */
export function formatRestorationScore(
  clipCounts: readonly RestorationCounts[],
): string {
  const expectedCount = sum(clipCounts.map(counts => counts.expectedCount));
  const restoredCount = sum(clipCounts.map(counts => counts.restoredCount));
  const correctCount = sum(clipCounts.map(counts => counts.correctCount));
  const formatRatio = (total: number) =>
    total === 0 ? 'n/a' : (correctCount / total).toFixed(3);
  return [
    `precision ${formatRatio(restoredCount)} (${correctCount}/${restoredCount})`,
    `recall ${formatRatio(expectedCount)} (${correctCount}/${expectedCount})`,
    `F1 ${formatRatio((restoredCount + expectedCount) / 2)}`,
  ].join(', ');
}
