import type { ScoringRequest } from './ScoringRequest';
import type { Scoring } from './scoringResponse';

export interface AiFailure {
  status: 'failed';
  reason: 'ai_unavailable' | 'scoring_failed';
}

export type TranscriptionResult =
  { status: 'transcribed'; text: string } | AiFailure;

export type ScoringResult = { status: 'scored'; scoring: Scoring } | AiFailure;

export interface AiService {
  transcribeAudio(
    flac: Buffer,
    signal: AbortSignal,
  ): Promise<TranscriptionResult>;
  /** Every index in the returned `scoring` is valid for `request`. */
  scoreAnswer(
    request: ScoringRequest,
    signal: AbortSignal,
  ): Promise<ScoringResult>;
}
