import express, { Router } from 'express';
import { z } from 'zod';

import { configurationChangesSchema } from './configuration';
import type { AiServer } from './startAiServer';

/** Lets another process read (GET), change (PATCH) and reset (DELETE) the fake AI server. */
export function createAiControlRouter(aiServer: AiServer): Router {
  return Router()
    .get('/', (_, response) => {
      response.json({
        configuration: aiServer.getConfiguration(),
        requestCounts: aiServer.getRequestCounts(),
      });
    })
    .patch('/', express.json(), (request, response) => {
      const changes = configurationChangesSchema.safeParse(request.body);
      if (changes.error) {
        response.status(400).json({ error: z.prettifyError(changes.error) });
        return;
      }
      aiServer.configure(changes.data);
      response.json(aiServer.getConfiguration());
    })
    .delete('/', (_, response) => {
      aiServer.reset();
      response.json(aiServer.getConfiguration());
    });
}
