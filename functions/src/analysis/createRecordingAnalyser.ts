import { logger } from 'firebase-functions/logger';
import pLimit from 'p-limit';

import { MS_PER_SECOND } from 'domain/calendar';
import { splitWords } from 'domain/words';

import type { AiService } from './ai/AiService';
import { loadRecording } from './audio/loadRecording';
import { buildFeedback } from './buildFeedback';
import { buildScoringRequest } from './buildScoringRequest';
import { measureAnswer, type TranscribedRecording } from './measureAnswer';
import {
  ANALYSIS_TIMEOUT_SEC,
  type AnalysisInput,
  type AnalysisResult,
  type RecordingAnalyser,
} from './RecordingAnalyser';
import type { SpeechAnalyser } from './speech/SpeechAnalyser';

const MIN_WORD_COUNT = 10;
/** About 650 wpm. A longer transcription is a repetition loop of the model. */
const MAX_CHARACTERS_PER_SEC = 60;
/** A decoded recording of 180 s occupies about 15 MB until it is aligned. */
const MAX_DECODED_RECORDINGS = 8;

type AnalysisFailure = Extract<AnalysisResult, { status: 'failed' }>;

interface AnalysisState {
  /** Aborted at ANALYSIS_TIMEOUT_SEC. */
  signal: AbortSignal;
  wasTranscribed: boolean;
}

function createFailure(
  reason: AnalysisFailure['reason'],
  { wasTranscribed }: AnalysisState,
): AnalysisFailure {
  return { status: 'failed', reason, wasTranscribed };
}

export function createRecordingAnalyser({
  aiService,
  speechAnalyser,
}: {
  aiService: AiService;
  speechAnalyser: SpeechAnalyser;
}): RecordingAnalyser {
  const limitConcurrency = pLimit(MAX_DECODED_RECORDINGS);

  async function transcribeRecording(
    filePath: string,
    state: AnalysisState,
  ): Promise<
    ({ status: 'transcribed' } & TranscribedRecording) | AnalysisFailure
  > {
    const recording = await loadRecording(filePath);
    if (recording.status === 'failed') {
      return createFailure(recording.reason, state);
    }
    const { samples, flac, durationSec } = recording.audio;

    const result = await aiService.transcribeAudio(flac, state.signal);
    if (result.status === 'failed') {
      return createFailure(result.reason, state);
    }
    state.wasTranscribed = true;

    const transcription = result.text;
    if (transcription.length > MAX_CHARACTERS_PER_SEC * durationSec) {
      logger.warn('AI output is unusable', { cause: 'repetition_loop' });
      return createFailure('scoring_failed', state);
    }
    const words = splitWords(transcription);
    if (words.length < MIN_WORD_COUNT) {
      return createFailure('no_speech', state);
    }
    const speech = await speechAnalyser.measureSpeech({ samples, words });
    return { status: 'transcribed', durationSec, transcription, speech };
  }

  async function runAnalysis(
    { sessionId, filePath, challenge, dailyWord }: AnalysisInput,
    state: AnalysisState,
  ): Promise<AnalysisResult> {
    const recording = await limitConcurrency(() =>
      transcribeRecording(filePath, state),
    );
    if (recording.status === 'failed') {
      return recording;
    }

    const answer = measureAnswer(recording, dailyWord);
    const request = buildScoringRequest(answer, challenge, dailyWord);
    const result = await aiService.scoreAnswer(request, state.signal);
    if (result.status === 'failed') {
      return createFailure(result.reason, state);
    }
    const feedback = buildFeedback(sessionId, answer, result.scoring);
    return { status: 'scored', feedback };
  }

  return {
    analyseRecording: input =>
      new Promise((resolve, reject) => {
        const controller = new AbortController();
        const state = { signal: controller.signal, wasTranscribed: false };
        // The AI client ignores the abort signal during a Retry-After delay of any length.
        const timer = setTimeout(() => {
          controller.abort();
          resolve(createFailure('ai_unavailable', state));
        }, ANALYSIS_TIMEOUT_SEC * MS_PER_SECOND);
        runAnalysis(input, state)
          .finally(() => clearTimeout(timer))
          .then(resolve, reject);
      }),
  };
}
