import { Router } from 'express';
import multer from 'multer';
import { z } from 'zod';

import type { AiServer } from 'dev/servers/ai/startAiServer';
import { MEDIA_KINDS } from 'domain/media';

import { DURATION_HEADER, SAMPLES } from './catalogue';
import { cutSample } from './cutSample';
import { importSample } from './importSample';
import { loadSample } from './sample';

const optionsSchema = z.object({
  durationSec: z.coerce.number().min(0),
  kind: z.enum(MEDIA_KINDS),
});

const sourceSchema = z.union(
  [
    z.object({ sampleId: z.enum(SAMPLES.map(sample => sample.id)) }),
    z.object({ recording: z.instanceof(Buffer), transcript: z.string() }),
  ],
  'Expected a known sampleId, or a recording and a transcript',
);

/** Serves the requests of sampleClient.ts. */
export function createSampleRouter(aiServer: AiServer): Router {
  return Router().post(
    '/recordings',
    multer().single('recording'),
    async (request, response) => {
      const { data, error } = optionsSchema
        .and(sourceSchema)
        .safeParse({ ...request.body, recording: request.file?.buffer });
      if (error) {
        response.status(400).json({ error: z.prettifyError(error) });
        return;
      }
      const sample =
        'sampleId' in data
          ? loadSample(data.sampleId)
          : await importSample(data.recording, data.transcript);
      if (!sample) {
        response
          .status(400)
          .json({ error: 'The recording is damaged or has no audio track.' });
        return;
      }
      const { bytes, durationSec } = await cutSample(sample, data, aiServer);
      response
        .set('Access-Control-Expose-Headers', DURATION_HEADER)
        .set(DURATION_HEADER, String(durationSec))
        .type(`${data.kind}/webm`)
        .send(bytes);
    },
  );
}
