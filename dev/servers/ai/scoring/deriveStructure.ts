import type { StructurePart } from 'domain/feedback';
import type { ScoringRequest } from 'functions/src/analysis/ai/ScoringRequest';
import type { Scoring } from 'functions/src/analysis/ai/scoringResponse';

import { selectWording } from './selectWording';

const MIN_BODY_SENTENCES = 4;
const CLOSING_PHRASE =
  /\b(taught me|lesson|learn(t|ed)|that is why|since then|in the end|thanks|thank you)\b/i;

const NOTES = {
  opening: {
    present: [
      'You set the scene in your first sentence.',
      'No warm-up: you went straight to the point.',
      'Your first line told us where this was going.',
    ],
    missing: [
      'You warmed up aloud. Lead with your point.',
      'The start was tentative. Open with what happened.',
    ],
  },
  body: {
    present: [
      'One thread, told in order.',
      'Each sentence added a new detail.',
      'You gave enough detail to follow along.',
    ],
    missing: [
      'It was over quickly. Add one real example.',
      'Give one reason, then show it happening.',
    ],
  },
  close: {
    present: [
      'Your ending was clearly an ending.',
      'You rounded it off before you stopped.',
      'The last lines brought it together.',
    ],
    missing: [
      'It trailed off. End on the lesson.',
      'You stopped mid-thought. Finish with your main point.',
      'Add one last line on why it mattered.',
    ],
  },
} as const;

/**
 * An opening is a first sentence without a filler or hedge, a body is four sentences,
 * and a close is a closing phrase in the last three sentences.
 */
export function deriveStructure(request: ScoringRequest): Scoring['structure'] {
  const { sentences } = request;
  const [first] = sentences;

  function describePart(part: StructurePart, isPresent: boolean) {
    const notes = NOTES[part][isPresent ? 'present' : 'missing'];
    return { isPresent, note: selectWording(request, notes) };
  }

  return {
    opening: describePart(
      'opening',
      first?.fillerCount === 0 && first.hedges.length === 0,
    ),
    body: describePart('body', sentences.length >= MIN_BODY_SENTENCES),
    close: describePart(
      'close',
      sentences.slice(-3).some(({ text }) => CLOSING_PHRASE.test(text)),
    ),
  };
}
