import type { Feedback, Tip } from 'domain/feedback';
import { countFillers, findFillers } from 'domain/fillers';
import { calculatePaceScore } from 'domain/pace';

import type { Scoring } from './ai/scoringResponse';
import type { Answer } from './measureAnswer';
import { findLikeIndexes, type Transcript } from './transcript';

function buildTip(
  { action, evidence, sentenceIndex }: Scoring['tip'],
  { sentences, wordTimings }: Transcript,
): Tip {
  const sentence = sentenceIndex === null ? null : sentences[sentenceIndex];
  const firstWord = sentence && wordTimings[sentence.startIndex];
  return { action, evidence, startSec: firstWord?.startSec ?? null };
}

export function buildFeedback(
  sessionId: string,
  { transcript, measures }: Answer,
  scoring: Scoring,
): Feedback {
  const fillerOccurrences = findFillers(
    transcript.tokens,
    findLikeIndexes(transcript).filter((_, index) =>
      scoring.fillerLikeIndexes.includes(index),
    ),
  );
  const strongestSentences = [
    ...new Set(scoring.strongestSentenceIndexes),
  ].flatMap(index => transcript.sentences[index] ?? []);
  const { opening, body, close } = scoring.structure;

  return {
    sessionId,
    transcript: transcript.text,
    scores: { ...scoring.scores, pace: calculatePaceScore(measures.wpm) },
    confidenceNote: scoring.confidenceNote,
    tip: buildTip(scoring.tip, transcript),
    structure: {
      opening: opening.isPresent,
      body: body.isPresent,
      close: close.isPresent,
      notes: [opening.note, body.note, close.note],
    },
    strongestLineCount: strongestSentences.length,
    strongestLines: strongestSentences.map(({ quotation }) => quotation),
    strongestLineRanges: strongestSentences.map(
      ({ quotationRange }) => quotationRange,
    ),
    fillerTotal: fillerOccurrences.length,
    fillers: countFillers(fillerOccurrences),
    fillerOccurrences,
    ...measures,
    wordTimings: transcript.wordTimings,
  };
}
