import type { AiSettings } from 'functions/src/analysis/ai/createAiService';

type Environment = Record<string, string | undefined>;

export function hasRealAiService(environment: Environment): boolean {
  return Boolean(environment.AI_BASE_URL && environment.AI_API_KEY);
}

/** Returns the settings of the service in `environment`, or else of the fake AI server. */
export function getDevAiSettings(
  environment: Environment,
  fakeBaseUrl: string,
): AiSettings {
  const { AI_BASE_URL: baseUrl, AI_API_KEY: apiKey } = environment;
  const models = {
    transcriptionModel: environment.AI_TRANSCRIPTION_MODEL || 'gpt-transcribe',
    scoringModel: environment.AI_SCORING_MODEL || 'gpt-5.4-mini',
  };
  if (baseUrl && apiKey) {
    return { ...models, baseUrl, apiKey };
  }
  return {
    ...models,
    baseUrl: fakeBaseUrl,
    apiKey: 'fake-api-key',
    requestTimeoutMs: 10_000,
  };
}
