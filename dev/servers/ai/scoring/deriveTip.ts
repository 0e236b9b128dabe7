import { LONG_PAUSE_SEC } from 'domain/feedback';
import type {
  ScoringRequest,
  ScoringSentence,
} from 'functions/src/analysis/ai/ScoringRequest';
import type { Scoring } from 'functions/src/analysis/ai/scoringResponse';

import { selectWording } from './selectWording';

const MAX_FILLERS_PER_MINUTE = 6;
const MAX_HEDGE_COUNT = 2;

interface TipRule {
  appliesTo(request: ScoringRequest, structure: Scoring['structure']): boolean;
  /** The tip refers to the sentence with the highest rank. */
  rankSentence(sentence: ScoringSentence): number;
  evidence: string;
  actions: string[];
}

/** In order of priority. */
const TIP_RULES: TipRule[] = [
  {
    appliesTo: ({ delivery }) => delivery.paceBand === 'rushing',
    rankSentence: ({ timing }) => timing?.wpm ?? 0,
    evidence: 'Your ideas ran into each other as you sped up.',
    actions: [
      'Take one breath at the end of each sentence.',
      'Say your first sentence at half speed.',
    ],
  },
  {
    appliesTo: ({ delivery }) =>
      delivery.fillersPerMinute > MAX_FILLERS_PER_MINUTE,
    rankSentence: ({ fillerCount }) => fillerCount,
    evidence: 'Fillers crept in while you looked for the next thought.',
    actions: [
      'Close your lips while you think.',
      'Swap each filler for a second of silence.',
    ],
  },
  {
    appliesTo: ({ delivery }) => delivery.hedgeCount > MAX_HEDGE_COUNT,
    rankSentence: ({ hedges }) => hedges.length,
    evidence: 'You softened several points that were strong enough already.',
    actions: [
      'State your main point as a fact.',
      'Drop “I think” and “maybe”, and say the rest.',
    ],
  },
  {
    appliesTo: ({ delivery }) => delivery.longPauseCount > 1,
    rankSentence: ({ timing }) =>
      timing ? Math.max(timing.pauseBeforeSec, timing.longestInnerPauseSec) : 0,
    evidence: `More than once, you stopped for over ${LONG_PAUSE_SEC} seconds.`,
    actions: [
      'Choose three points before you press record.',
      'When you lose the thread, repeat your last point.',
    ],
  },
  {
    appliesTo: (_, structure) => !structure.close.isPresent,
    rankSentence: ({ index }) => index,
    evidence: 'Your answer stopped before it reached a conclusion.',
    actions: [
      'Decide on your last line before you start.',
      'End with one sentence on what you learnt.',
      'Finish by returning to your first sentence.',
    ],
  },
];

const DEFAULT_RULE: Omit<TipRule, 'appliesTo'> = {
  rankSentence: ({ text }) => text.length,
  evidence: 'Your longest sentence carried a lot in one breath.',
  actions: [
    'Give each idea a sentence of its own.',
    'Follow a long sentence with a very short one.',
    'Pause just before the line that matters most.',
  ],
};

export function deriveTip(
  request: ScoringRequest,
  structure: Scoring['structure'],
): Scoring['tip'] {
  const { rankSentence, evidence, actions } =
    TIP_RULES.find(rule => rule.appliesTo(request, structure)) ?? DEFAULT_RULE;
  const [sentence] = request.sentences.toSorted(
    (first, second) => rankSentence(second) - rankSentence(first),
  );
  return {
    sentenceIndex: sentence?.index ?? null,
    evidence,
    action: selectWording(request, actions),
  };
}
