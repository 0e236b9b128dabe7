import cors from 'cors';
import express, { type ErrorRequestHandler, type Express } from 'express';
import { z } from 'zod';

import { epochMsSchema } from 'domain/calendar';
import { CODE_LENGTH, emailSchema } from 'domain/signIn';

import type { SharedClock } from '../../functions/sharedClock';
import { hasRealAiService } from '../ai/aiSettings';
import type { BucketServer } from '../bucket/startBucketServer';
import { UPLOAD_FAILURES } from '../bucket/UploadConditions';
import type { ReceivedMessage, SmtpServer } from '../smtp/startSmtpServer';
import type { BackendStatus, SignInCode } from './controlClient';

const LOOPBACK_ORIGIN = /^http:\/\/(127\.0\.0\.1|localhost):\d+$/;
const CODE_PATTERN = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

const clockSchema = z.strictObject({ now: epochMsSchema.nullable() });
const uploadConditionsSchema = z.strictObject({
  failure: z.enum(UPLOAD_FAILURES).nullish(),
  bytesPerSecond: z.number().positive().nullish(),
});

interface ControlledServices {
  bucketServer: Pick<BucketServer, 'setUploadConditions'>;
  clock: SharedClock;
  smtpServer: Pick<SmtpServer, 'messages'>;
}

function listSignInCodes(messages: ReceivedMessage[]): SignInCode[] {
  return messages.flatMap(({ recipients, text }) => {
    const code = CODE_PATTERN.exec(text)?.[0];
    return code ? recipients.map(email => ({ email, code })) : [];
  });
}

const handleInvalidRequest: ErrorRequestHandler = (
  error,
  _request,
  response,
  next,
) => {
  if (error instanceof z.ZodError) {
    response.status(400).json({ error: z.prettifyError(error) });
  } else {
    next(error);
  }
};

/** Serves the requests of controlClient.ts. The caller can mount further routers. */
export function createControlApp({
  bucketServer,
  clock,
  smtpServer,
}: ControlledServices): Express {
  const app = express();
  app.use(cors({ origin: LOOPBACK_ORIGIN }), express.json());

  app.get('/status', (_request, response) => {
    const status: BackendStatus = {
      serverTime: clock.now(),
      hasRealAiService: hasRealAiService(process.env),
    };
    response.json(status);
  });

  app.get('/sign-in-code', (request, response) => {
    const email = emailSchema.optional().parse(request.query.email);
    const signInCode = listSignInCodes(smtpServer.messages).findLast(
      candidate => !email || candidate.email === email,
    );
    response.json(signInCode ?? null);
  });

  app.put('/clock', (request, response) => {
    clock.setNow(clockSchema.parse(request.body).now);
    response.sendStatus(204);
  });

  app.patch('/upload-conditions', (request, response) => {
    bucketServer.setUploadConditions(
      uploadConditionsSchema.parse(request.body),
    );
    response.sendStatus(204);
  });

  app.use(handleInvalidRequest);
  return app;
}
