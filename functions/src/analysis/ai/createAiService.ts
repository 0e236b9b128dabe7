import { APIError, OpenAI, toFile } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import { z } from 'zod';

import type { AiFailure, AiService } from './AiService';
import { SCORING_PROMPT } from './scoringPrompt';
import { parseScoringResponse, scoringSchema } from './scoringResponse';

const MAX_SCORING_ATTEMPTS = 2;
/** Includes reasoning tokens; the output itself takes about 300. */
const MAX_COMPLETION_TOKENS = 8000;
const TEMPORARY_CLIENT_ERRORS = [408, 409, 429];

/**
 * Fillers in the prompt make a model keep them. It has fewer than 10 words, so a
 * model that repeats it for audio without speech still yields `no_speech`.
 */
const TRANSCRIPTION_PROMPT = 'Um, so, I mean, uh, like, you know.';

const transcriptionSchema = z.object({ text: z.string() });

const settingsSchema = z.object({
  // The SDK would replace an empty URL with OpenAI's.
  baseUrl: z.url({ protocol: /^https?$/ }),
  apiKey: z.string().min(1),
  transcriptionModel: z.string().min(1),
  scoringModel: z.string().min(1),
  requestTimeoutMs: z.int().positive().default(45_000),
});
export type AiSettings = z.input<typeof settingsSchema>;

interface Logger {
  warn(message: string, details: object): void;
}

/** `gpt-transcribe` takes `languages`, and every other model `language`. */
function getLanguageParameter(model: string) {
  return model.startsWith('gpt-transcribe')
    ? { languages: ['en'] }
    : { language: 'en' };
}

/** Creates a client of an OpenAI-compatible HTTP API. */
export function createAiService(
  settings: AiSettings,
  logger: Logger,
): AiService {
  const {
    baseUrl,
    apiKey,
    requestTimeoutMs,
    transcriptionModel,
    scoringModel,
  } = settingsSchema.parse(settings);
  const client = new OpenAI({
    baseURL: baseUrl,
    apiKey,
    timeout: requestTimeoutMs,
    // The upload queue of the app retries a longer outage.
    maxRetries: 1,
    logLevel: 'off',
  });
  const responseFormat = zodResponseFormat(scoringSchema, 'scoring');

  function reportUnusableOutput(cause: string): AiFailure {
    logger.warn('AI output is unusable', { cause });
    return { status: 'failed', reason: 'scoring_failed' };
  }

  function reportRequestError(endpoint: string, error: unknown): AiFailure {
    const { status, code }: Partial<APIError> =
      error instanceof APIError ? error : {};
    // The error message can quote the request or response, so it is not logged.
    logger.warn('AI request failed', { endpoint, status, code });
    // A timeout or connection error has no status.
    const isOutage =
      !status || status >= 500 || TEMPORARY_CLIENT_ERRORS.includes(status);
    return {
      status: 'failed',
      reason: isOutage ? 'ai_unavailable' : 'scoring_failed',
    };
  }

  return {
    async transcribeAudio(flac, signal) {
      try {
        const response = await client.audio.transcriptions.create(
          {
            file: await toFile(flac, 'answer.flac', { type: 'audio/flac' }),
            model: transcriptionModel,
            prompt: TRANSCRIPTION_PROMPT,
            response_format: 'json',
            ...getLanguageParameter(transcriptionModel),
          },
          { signal },
        );
        const { data } = transcriptionSchema.safeParse(response);
        return data
          ? { status: 'transcribed', text: data.text }
          : reportUnusableOutput('invalid_transcription');
      } catch (error) {
        return reportRequestError('transcription', error);
      }
    },

    async scoreAnswer(request, signal) {
      try {
        for (let attempt = 1; attempt <= MAX_SCORING_ATTEMPTS; attempt++) {
          const { choices } = await client.chat.completions.create(
            {
              model: scoringModel,
              messages: [
                { role: 'system', content: SCORING_PROMPT },
                { role: 'user', content: JSON.stringify(request) },
              ],
              response_format: responseFormat,
              max_completion_tokens: MAX_COMPLETION_TOKENS,
            },
            { signal },
          );
          const message = choices[0]?.message;
          if (message?.refusal) {
            return reportUnusableOutput('refusal');
          }
          const scoring = parseScoringResponse(message?.content ?? '', request);
          if (scoring) {
            return { status: 'scored', scoring };
          }
        }
        return reportUnusableOutput('invalid_scoring');
      } catch (error) {
        return reportRequestError('scoring', error);
      }
    },
  };
}
