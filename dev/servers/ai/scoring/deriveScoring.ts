import { splitWords } from 'domain/words';
import type {
  ScoringRequest,
  ScoringSentence,
} from 'functions/src/analysis/ai/ScoringRequest';
import type { Scoring } from 'functions/src/analysis/ai/scoringResponse';

import { deriveConfidenceNote } from './deriveConfidenceNote';
import { deriveScores } from './deriveScores';
import { deriveStructure } from './deriveStructure';
import { deriveTip } from './deriveTip';

const IDEAL_LINE_WORDS = 13;
const SENTENCES_PER_STRONGEST_LINE = 8;

/** A "like" is a filler after a conjunction, "was", "just", um or uh, or at the start of a clause. */
const FILLER_LIKE_CONTEXT = /(^|[,.!?…—]|\b(and|but|so|was|just|um|uh))$/i;

function calculateLinePenalty(sentence: ScoringSentence): number {
  const { text, fillerCount, hedges } = sentence;
  const penaltyCount =
    fillerCount + hedges.length + Number(!/[.!?]/.test(text));
  return (
    Math.abs(splitWords(text).length - IDEAL_LINE_WORDS) + 10 * penaltyCount
  );
}

/** Selects the complete sentences without fillers or hedges that are nearest to 13 words. */
function selectStrongestIndexes({ sentences }: ScoringRequest): number[] {
  const lineCount = Math.ceil(sentences.length / SENTENCES_PER_STRONGEST_LINE);
  return sentences
    .toSorted(
      (first, second) =>
        calculateLinePenalty(first) - calculateLinePenalty(second),
    )
    .slice(0, Math.min(lineCount, 3))
    .map(sentence => sentence.index);
}

/** Replaces the scoring model with fixed rules, which do not judge meaning. */
export function deriveScoring(request: ScoringRequest): Scoring {
  const structure = deriveStructure(request);
  return {
    fillerLikeIndexes: request.likeOccurrences
      .filter(({ before }) => FILLER_LIKE_CONTEXT.test(before))
      .map(({ index }) => index),
    structure,
    strongestSentenceIndexes: selectStrongestIndexes(request),
    confidenceNote: deriveConfidenceNote(request),
    scores: deriveScores(request, structure),
    tip: deriveTip(request, structure),
  };
}
