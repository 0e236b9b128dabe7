import type { Challenge } from 'domain/challenge';
import type { Feedback } from 'domain/feedback';
import type { PaceBand } from 'domain/pace';

export interface ScoringSentence {
  index: number;
  text: string;
  /** Without "like", which the model has yet to classify. */
  fillerCount: number;
  hedges: string[];
  /** Null when alignment failed. */
  timing: {
    wpm: number;
    pauseBeforeSec: number;
    longestInnerPauseSec: number;
  } | null;
}

/** The user message of the scoring model, sent as JSON. scoringPrompt.ts describes its fields. */
export interface ScoringRequest {
  challenge: Pick<
    Challenge,
    'scenario' | 'skill' | 'prompt' | 'targetSeconds' | 'hints'
  >;
  dailyWord: { word: string; wasUsed: boolean };
  delivery: {
    durationSec: number;
    wpm: number;
    paceBand: PaceBand;
    wpmOverTime: number[];
    fillers: Feedback['fillers'];
    fillersPerMinute: number;
    hedgeCount: number;
    pauseCount: number;
    longPauseCount: number;
    pitchSdSemitones: number | null;
  };
  sentences: ScoringSentence[];
  likeOccurrences: { index: number; before: string; after: string }[];
}
