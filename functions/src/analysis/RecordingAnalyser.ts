import type { Challenge } from 'domain/challenge';
import type { Feedback } from 'domain/feedback';
import type { RejectionReason } from 'domain/session';

/** Upper bound of one `analyseRecording` call, including every AI request and retry. */
export const ANALYSIS_TIMEOUT_SEC = 150;

export interface AnalysisInput {
  sessionId: string;
  /** A local audio or video file. */
  filePath: string;
  challenge: Challenge;
  dailyWord: string;
}

export type AnalysisResult =
  /** `feedback` includes the Pro fields. */
  | { status: 'scored'; feedback: Feedback }
  | {
      status: 'failed';
      reason: RejectionReason | 'ai_unavailable' | 'scoring_failed';
      /** The AI service returned a transcription, which counts towards the daily limit. */
      wasTranscribed: boolean;
    };

/** Decodes, transcribes, aligns, measures and scores one recording. */
export interface RecordingAnalyser {
  analyseRecording(input: AnalysisInput): Promise<AnalysisResult>;
}
