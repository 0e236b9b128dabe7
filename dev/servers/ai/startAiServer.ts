import { setTimeout } from 'node:timers/promises';

import express, { type Request, type RequestHandler } from 'express';
import multer from 'multer';

import { listenOnLoopback } from '../listen';
import {
  type AiConfiguration,
  type AiConfigurationChanges,
  createDefaultConfiguration,
  type Endpoint,
} from './configuration';
import { createTranscriber } from './createTranscriber';
import { handleChatCompletion } from './handleChatCompletion';
import { createErrorReply, createFailureReply, type Reply } from './replies';

export interface AiServer {
  /** Ends in `/v1`. */
  baseUrl: string;
  /** Sets the transcription that is returned for the recording at `filePath`. */
  registerTranscript(filePath: string, transcript: string): Promise<void>;
  configure(changes: AiConfigurationChanges): void;
  getConfiguration(): AiConfiguration;
  getRequestCounts(): Record<Endpoint, number>;
  /** Clears the delays, failures and request counts, and keeps the transcripts. */
  reset(): void;
  close(): Promise<void>;
}

const requireApiKey: RequestHandler = (request, response, next) => {
  if (/^Bearer \S+$/.test(request.get('authorization') ?? '')) {
    next();
    return;
  }
  const reply = createErrorReply(401, 'invalid_api_key', 'Missing API key');
  response.status(reply.status).json(reply.body);
};

/** Starts a fake of the OpenAI-compatible HTTP API. `port` 0 selects an ephemeral port. */
export async function startAiServer({ port = 0 } = {}): Promise<AiServer> {
  const { registerTranscript, handleTranscription } = createTranscriber();
  let configuration = createDefaultConfiguration();
  let requestCounts = { transcription: 0, scoring: 0 };

  function createHandler(
    endpoint: Endpoint,
    createReply: (request: Request) => Reply | Promise<Reply>,
  ): RequestHandler {
    return async (request, response) => {
      requestCounts[endpoint]++;
      const settings = configuration[endpoint];
      const [failure = settings.failure, ...rest] = settings.queuedFailures;
      settings.queuedFailures = rest;
      if (failure === 'timeout') {
        // No response is sent.
        return;
      }
      const [{ status, body }] = await Promise.all([
        failure ? createFailureReply(failure, endpoint) : createReply(request),
        setTimeout(settings.delayMs),
      ]);
      response.status(status).set('retry-after-ms', '10').json(body);
    };
  }

  const app = express().use(requireApiKey);
  app.post(
    '/v1/audio/transcriptions',
    multer().single('file'),
    createHandler('transcription', ({ body, file }) =>
      handleTranscription({ ...body, file }),
    ),
  );
  app.post(
    '/v1/chat/completions',
    express.json({ limit: '1mb' }),
    createHandler('scoring', request => handleChatCompletion(request.body)),
  );
  const server = await listenOnLoopback(app, port);

  return {
    baseUrl: `${server.url}/v1`,
    registerTranscript,
    configure(changes) {
      Object.assign(configuration.transcription, changes.transcription);
      Object.assign(configuration.scoring, changes.scoring);
    },
    getConfiguration: () => structuredClone(configuration),
    getRequestCounts: () => ({ ...requestCounts }),
    reset() {
      configuration = createDefaultConfiguration();
      requestCounts = { transcription: 0, scoring: 0 };
    },
    close: server.close,
  };
}
