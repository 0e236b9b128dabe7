import type { Alignment } from 'functions/src/analysis/speech/Alignment';
import { findCandidates } from 'functions/src/analysis/speech/candidates';
import {
  describeCandidates,
  type DescribedCandidate,
} from 'functions/src/analysis/speech/features';

import type { Example } from './fitLogisticModel';
import { matchIndexes } from './restorationScore';

/** A reference um or uh has no time, so it labels the most plausible candidate within the tolerance. */
export function labelCandidates(
  alignment: Alignment,
  expectedIndexes: readonly number[],
): Example[] {
  const getPlausibility = ({ features, insertionIndex }: DescribedCandidate) =>
    features.logSteadyDuration +
    features.filledPauseFraction +
    Number(expectedIndexes.includes(insertionIndex));
  const candidates = describeCandidates(
    findCandidates(alignment),
    alignment,
  ).sort((first, second) => getPlausibility(second) - getPlausibility(first));
  const matches = matchIndexes(
    candidates.map(candidate => candidate.insertionIndex),
    expectedIndexes,
  );
  return candidates.map(({ features }, index) => ({
    features,
    isPositive: matches[index] === true,
  }));
}
